import { ScrollView, StyleSheet, View } from 'react-native';

import { CATEGORIES, FREE_CATEGORIES, PRO_CATEGORIES } from '@core/models';
import { CategoryChip } from '@ui/components';
import { sizes, spacing } from '@ui/tokens';

import { useCategoryToggles } from './useCategoryToggles';

interface CategoryChipBarProps {
  /** Gives the Pro categories a row of their own. */
  isExpanded?: boolean;
  /** Adds shadows, for use over the map. */
  isFloating?: boolean;
}

/** Spans the screen's width and includes its own margins. */
export function CategoryChipBar({ isExpanded = false, isFloating = false }: CategoryChipBarProps) {
  const getToggleProps = useCategoryToggles();
  const rows = isExpanded ? [FREE_CATEGORIES, PRO_CATEGORIES] : [CATEGORIES];
  return (
    <View style={styles.bar}>
      {rows.map((categories) => (
        <ScrollView
          key={categories[0]}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.row}
        >
          {categories.map((category) => (
            <CategoryChip key={category} floating={isFloating} {...getToggleProps(category)} />
          ))}
        </ScrollView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: 2 },
  row: {
    gap: 6,
    paddingHorizontal: spacing.md,
    // A ScrollView clips its children's shadows and hit slop.
    paddingVertical: (sizes.touchTarget - sizes.chip) / 2,
  },
});
