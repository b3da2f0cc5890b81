import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '@features/common/useFormatters';
import { useSearchStore } from '@state/stores';
import { Button, Icon, Text, Touchable } from '@ui/components';
import { useTheme } from '@ui/theme';
import { radii, sizes, spacing } from '@ui/tokens';
import { useIsNarrowScreen } from '@ui/useIsNarrowScreen';

import { useStartSearch } from './useStartSearch';

// Outside these limits, the full label leaves no room for the place count beside compact controls.
const FULL_LABEL_MIN_WIDTH = 385;
const FULL_LABEL_MAX_PLACE_COUNT = 999;

interface SearchControlsProps {
  /** Small buttons, for the header of the results. */
  isCompact?: boolean;
  /** Also called instead of a search when no category is selected. */
  onOpenOptions: () => void;
}

export function SearchControls({ isCompact = false, onOpenOptions }: SearchControlsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isNarrowScreen = useIsNarrowScreen();
  const { formatRoundedDistance } = useFormatters();
  const hasCategory = useSearchStore((state) => state.categories.length > 0);
  const corridorM = useSearchStore((state) => state.corridorM);
  const placeCount = useSearchStore((state) => state.places.length);
  const startSearch = useStartSearch();

  const corridorWidth = formatRoundedDistance(corridorM);
  const optionsLabel = t('places.search.openOptions', { distance: corridorWidth });
  const searchLabel = t('places.search.action');
  const onSearch = hasCategory ? startSearch : onOpenOptions;

  if (isCompact) {
    const fitsFullLabel =
      width / fontScale >= FULL_LABEL_MIN_WIDTH && placeCount <= FULL_LABEL_MAX_PLACE_COUNT;
    return (
      <View style={styles.row}>
        <Button
          size="small"
          variant="neutral"
          icon="tune-variant"
          label={corridorWidth}
          aria-label={optionsLabel}
          onPress={onOpenOptions}
        />
        <Button
          size="small"
          variant="tonal"
          icon="magnify"
          label={fitsFullLabel ? searchLabel : t('places.search.shortAction')}
          aria-label={searchLabel}
          onPress={onSearch}
        />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={optionsLabel}
        onPress={() => onOpenOptions()}
        style={[styles.corridorButton, { borderColor: colors.outline }]}
      >
        <View>
          <Text variant="caption" color="textSecondary">
            {t('places.search.corridor')}
          </Text>
          <Text variant="label">{corridorWidth}</Text>
        </View>
        <Icon name="menu-down" size={22} />
      </Touchable>
      <Button
        icon={isNarrowScreen ? undefined : 'magnify'}
        label={searchLabel}
        onPress={onSearch}
        style={styles.searchButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  corridorButton: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  searchButton: { flex: 1, paddingHorizontal: spacing.xs },
});
