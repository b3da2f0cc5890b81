import { type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { truncateText } from '@core/models';

import { applyOpacity } from '../color';
import { useTheme } from '../theme';
import { radii, sizes, spacing, typography } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** In code points. */
  maxLength?: number;
  /** Shows "34 / 500". It requires `maxLength`. */
  showCounter?: boolean;
  /** Shown below the field, and below `error` when both are set. */
  helper?: string;
  error?: string | null;
  /** An icon or a small button inside the field. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/**
 * Copies `value` into local state. Through a portal the prop arrives one commit after the
 * keystroke, and a TextInput that renders the stale value moves its cursor.
 */
function useLocalText(value: string) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return [text, setText] as const;
}

/** An outlined field for use on `surface`. */
export function TextField({
  label,
  value,
  onChangeText,
  maxLength = Infinity,
  showCounter = false,
  helper,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const [text, setText] = useLocalText(value);
  const [isFocused, setIsFocused] = useState(false);
  const isHighlighted = isFocused || Boolean(error);
  const highlightColor = error ? colors.error : colors.primary;
  const borderStyle = isHighlighted
    ? { borderWidth: 2, borderColor: highlightColor }
    : { borderWidth: 1, borderColor: colors.outline };
  useAnnouncement(error);

  function handleChangeText(typedText: string) {
    const acceptedText = truncateText(typedText, maxLength);
    setText(acceptedText);
    onChangeText(acceptedText);
  }

  return (
    <View style={[styles.container, style]}>
      <View style={styles.field}>
        <View style={[styles.border, borderStyle]} />
        <Text
          aria-hidden
          variant="caption"
          color={isHighlighted ? highlightColor : 'textSecondary'}
          maxFontSizeMultiplier={1.3}
          style={[styles.label, { backgroundColor: colors.surface }]}
        >
          {label}
        </Text>
        <TextInput
          aria-label={label}
          value={text}
          onChangeText={handleChangeText}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          cursorColor={colors.primary}
          selectionColor={applyOpacity(colors.primary, 0.5)}
          placeholderTextColor={colors.textSecondary}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.textPrimary },
          ]}
          {...inputProps}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {error ? (
        <View style={styles.error}>
          <Icon name="alert-circle" size={18} color="error" />
          <Text role="alert" variant="label" color="error" style={styles.fill}>
            {error}
          </Text>
        </View>
      ) : null}
      {helper || showCounter ? (
        <View style={[styles.footer, Boolean(error) && styles.footerBelowError]}>
          <Text
            variant={showCounter ? 'caption' : 'bodySmall'}
            color="textSecondary"
            style={styles.fill}
          >
            {helper}
          </Text>
          {showCounter && (
            <Text
              variant="caption"
              color="textSecondary"
            >{`${Array.from(text).length} / ${maxLength}`}</Text>
          )}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.sm },
  field: { flexDirection: 'row', alignItems: 'center' },
  border: { position: 'absolute', inset: 0, borderRadius: radii.tile, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    top: -spacing.sm,
    left: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field,
    padding: spacing.lg,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, maxHeight: 160, textAlignVertical: 'top' },
  trailing: { minWidth: 40, alignItems: 'center', marginLeft: -spacing.sm, marginRight: 10 },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  footer: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  footerBelowError: { marginTop: -spacing.sm, paddingLeft: spacing.xl, paddingRight: 0 },
  fill: { flex: 1 },
});
