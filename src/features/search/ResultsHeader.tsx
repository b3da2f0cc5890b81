import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSearchStore } from '@state/stores';
import { Text } from '@ui/components';
import { spacing } from '@ui/tokens';

import { SearchControls } from './SearchControls';

/** The number of results, with the controls to search again. */
export function ResultsHeader({ onOpenOptions }: { onOpenOptions: () => void }) {
  const { t } = useTranslation();
  const placeCount = useSearchStore((state) => state.places.length);
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title">
        {t('places.count', { count: placeCount })}
      </Text>
      <SearchControls isCompact onOpenOptions={onOpenOptions} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
});
