import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Category } from '@core/models';
import { getCategoryName } from '@i18n/names';

import { useTheme } from '../theme';
import { CATEGORY_ICONS } from '../tokens';
import { Chip } from './Chip';
import { Circle } from './Circle';
import { Icon } from './Icon';
import { CategoryIcon } from './markers';
import { Tile } from './Tile';

interface CategoryToggleProps {
  category: Category;
  selected: boolean;
  /** A locked category is a button named "Campsites, needs Pro". Any other is a checkbox. */
  locked?: boolean;
  onPress: () => void;
}

function useToggleProps(
  { category, selected, locked, onPress }: CategoryToggleProps,
  iconSize: number,
) {
  const { t } = useTranslation();
  const accentColor = useTheme().categoryColors[category];
  const label = getCategoryName(category);
  const leading = selected ? (
    <CategoryIcon category={category} size={iconSize} />
  ) : (
    <Circle size={iconSize} color="transparent">
      <Icon name={CATEGORY_ICONS[category]} size={iconSize - 6} color={accentColor} />
    </Circle>
  );
  const stateProps = locked
    ? ({ 'aria-label': t('common.needsPro', { name: label }), trailingIcon: 'lock' } as const)
    : ({ role: 'checkbox', selected, trailingIcon: selected ? 'check-bold' : undefined } as const);
  return { label, leading, accentColor, onPress, ...stateProps };
}

export function CategoryChip({ floating, ...props }: CategoryToggleProps & { floating?: boolean }) {
  const toggleProps = useToggleProps(props, 26);
  return <Chip {...toggleProps} floating={floating} style={styles.chip} />;
}

/** Takes an equal share of its row's width. */
export function CategoryTile(props: CategoryToggleProps) {
  const { getCategoryTint } = useTheme();
  const toggleProps = useToggleProps(props, 28);
  return <Tile {...toggleProps} selectedBackground={getCategoryTint(props.category)} />;
}

const styles = StyleSheet.create({
  chip: { paddingLeft: 4, paddingRight: 9 },
});
