import { Animated, StyleSheet, View } from 'react-native';

import { formatCount } from '@i18n/formatters';

import { type ThemeColor, useTheme } from '../theme';
import { fonts, radii, sizes } from '../tokens';
import { useLayoutWidth } from '../useLayoutWidth';
import { Badge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

// A longer number does not fit beside the title on a narrow screen.
const MAX_BADGE_COUNT = 999;

/** The part of the argument of `TopTabs`' `tabBar` prop that the bar reads. */
export interface TabNavigatorProps {
  state: { index: number; routes: { key: string; name: string }[] };
  descriptors: Record<string, { options: { title?: string } }>;
  position: Animated.AnimatedInterpolation<number>;
  jumpTo: (key: string) => void;
}

interface TopTabBarProps extends TabNavigatorProps {
  /** Badge values by route name. A count of 0 shows no badge. */
  counts?: Record<string, number>;
  backgroundColor?: ThemeColor;
}

export function TopTabBar({
  state,
  descriptors,
  position,
  jumpTo,
  counts,
  backgroundColor = 'surface',
}: TopTabBarProps) {
  const { colors, resolveColor } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const tabWidth = width / state.routes.length;
  const colorStyle = {
    backgroundColor: resolveColor(backgroundColor),
    borderColor: colors.outlineVariant,
  };

  return (
    <View role="tablist" collapsable={false} onLayout={onLayout} style={[styles.bar, colorStyle]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          title={descriptors[key]?.options.title ?? name}
          count={counts?.[name] ?? 0}
          isSelected={index === state.index}
          onPress={() => jumpTo(key)}
        />
      ))}
      <Animated.View
        style={[
          styles.indicatorTrack,
          { width: tabWidth, transform: [{ translateX: Animated.multiply(position, tabWidth) }] },
        ]}
      >
        <View style={[styles.indicator, { backgroundColor: colors.primary }]} />
      </Animated.View>
    </View>
  );
}

interface TabProps {
  title: string;
  count: number;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ title, count, isSelected, onPress }: TabProps) {
  const countText = count > 0 ? formatCount(count) : undefined;
  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      aria-valuetext={countText}
      onPress={onPress}
      style={styles.tab}
    >
      <Text
        color={isSelected ? 'primary' : 'textSecondary'}
        maxFontSizeMultiplier={1.4}
        numberOfLines={1}
        style={[styles.title, isSelected && styles.selectedTitle]}
      >
        {title}
      </Text>
      {countText && (
        <Badge
          label={count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : countText}
          tone={isSelected ? 'primary' : 'neutral'}
          style={styles.badge}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: 1 },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.tabs,
  },
  title: { flexShrink: 1, fontFamily: fonts.medium },
  selectedTitle: { fontFamily: fonts.bold },
  badge: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: radii.full },
  indicatorTrack: { position: 'absolute', bottom: -1, left: 0, alignItems: 'center' },
  indicator: { width: '63%', height: 3, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});
