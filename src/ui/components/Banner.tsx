import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme';
import { FLOATING_SHADOW, radii, sizes, spacing } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONE_COLORS } from './tones';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

export interface BannerProps {
  message: string;
  detail?: string;
  /** `map` is the dark banner that floats over a map or a list. */
  tone?: Tone;
  /** Null omits the icon. */
  icon?: IconName | null;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

/** An inline message. The screen reader speaks it when it appears. */
export function Banner({
  message,
  detail,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const { background, content } = TONE_COLORS[tone];
  const isFloating = tone === 'map';
  useAnnouncement(message);

  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: colors[background] },
        isFloating && styles.floating,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={20} color={isFloating ? 'mapControlWarning' : content} />}
      <View accessible role="alert" style={styles.text}>
        <Text variant="label" color={content}>
          {message}
        </Text>
        {detail ? (
          <Text variant="bodySmall" color={content}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color={isFloating ? 'mapControlAccent' : 'textPrimary'}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
  },
  floating: { boxShadow: FLOATING_SHADOW },
  text: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
