import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Category, FREE_CATEGORIES, PRO_CATEGORIES } from '@core/models';
import { useFormatters } from '@features/common/useFormatters';
import { useSearchStore } from '@state/stores';
import {
  Badge,
  BottomSheet,
  Button,
  CategoryTile,
  CorridorSlider,
  SheetHeader,
  Text,
} from '@ui/components';
import { spacing } from '@ui/tokens';

import { useCategoryToggles } from './useCategoryToggles';
import { useStartSearch } from './useStartSearch';

const COLUMN_COUNT = 3;

interface SearchOptionsSheetProps {
  visible: boolean;
  onClose: () => void;
}

/** Each option applies at once and can change the search phase, so mount this in every phase. */
export function SearchOptionsSheet({ visible, onClose }: SearchOptionsSheetProps) {
  const { t } = useTranslation();
  const hasCategory = useSearchStore((state) => state.categories.length > 0);
  const startSearch = useStartSearch();

  function closeAndSearch() {
    onClose();
    void startSearch();
  }

  const footer = (
    <>
      <CorridorField />
      <Button
        icon="magnify"
        label={t('places.search.action')}
        disabled={!hasCategory}
        onPress={closeAndSearch}
      />
    </>
  );

  return (
    <BottomSheet visible={visible} onClose={onClose} footer={footer}>
      <View style={styles.section}>
        <SheetHeader title={t('places.search.optionsTitle')} onClose={onClose} />
        <CategoryGrid categories={FREE_CATEGORIES} />
      </View>
      <View style={styles.section}>
        <View style={styles.heading}>
          <Text role="heading" variant="overline" color="textSecondary">
            {t('places.search.proCategories')}
          </Text>
          <Badge label={t('places.search.proBadge')} />
        </View>
        <CategoryGrid categories={PRO_CATEGORIES} />
      </View>
    </BottomSheet>
  );
}

function CorridorField() {
  const { t } = useTranslation();
  const { units, formatRoundedDistance } = useFormatters();
  const corridorM = useSearchStore((state) => state.corridorM);
  const setCorridorM = useSearchStore((state) => state.setCorridorM);
  return (
    <View style={styles.section}>
      <View style={[styles.heading, styles.spread]}>
        <Text variant="bodyStrong">{t('places.search.corridorWidth')}</Text>
        <Text variant="label" color="primary">
          {t('places.search.onEachSide', { distance: formatRoundedDistance(corridorM) })}
        </Text>
      </View>
      <CorridorSlider
        label={t('places.search.corridorWidth')}
        corridorM={corridorM}
        units={units}
        onChange={setCorridorM}
      />
    </View>
  );
}

function CategoryGrid({ categories }: { categories: readonly Category[] }) {
  const getToggleProps = useCategoryToggles();
  return [categories.slice(0, COLUMN_COUNT), categories.slice(COLUMN_COUNT)].map((row) => (
    <View key={row[0]} style={styles.gridRow}>
      {row.map((category) => (
        <CategoryTile key={category} {...getToggleProps(category)} />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  spread: { justifyContent: 'space-between' },
  gridRow: { flexDirection: 'row', gap: spacing.sm },
});
