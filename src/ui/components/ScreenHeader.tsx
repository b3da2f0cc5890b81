import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme';
import { spacing } from '../tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  /** An element below the title. */
  subtitle?: ReactNode;
  /** The leading button: "Back" with an arrow, or "Close" with a cross. */
  navigation?: 'back' | 'close';
  onNavigate: () => void;
  /** Buttons at the end of the row. */
  trailing?: ReactNode;
  /** Turn it off when a TopTabBar follows. */
  showDivider?: boolean;
}

/** A `surface` header that includes the top safe area. */
export function ScreenHeader({
  title,
  subtitle,
  navigation = 'back',
  onNavigate,
  trailing,
  showDivider = true,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <View style={[styles.header, colorStyle, { paddingTop }, showDivider && styles.divider]}>
      <IconButton
        icon={navigation === 'back' ? 'arrow-left' : 'close'}
        label={t(`common.${navigation}`)}
        onPress={onNavigate}
      />
      <View style={styles.text}>
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
        {subtitle}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  divider: { paddingBottom: spacing.xs, borderBottomWidth: 1 },
  text: { flex: 1 },
});
