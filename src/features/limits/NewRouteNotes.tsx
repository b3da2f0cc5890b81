import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '@i18n/formatters';
import { useAccountStore } from '@state/stores';
import { Text } from '@ui/components';
import { spacing } from '@ui/tokens';

import { useQuota } from './useQuota';

/** The effects of saving a new route that cannot be undone. It goes below the save button. */
export function NewRouteNotes() {
  const { t } = useTranslation();
  const setsHomeRegion = useAccountStore((state) => state.appState.homeRegionCode === null);
  const quota = useQuota();
  if (!quota && !setsHomeRegion) return null;

  return (
    <View style={styles.captions}>
      {quota && (
        <Caption>
          {quota.remainingCount === 0 && quota.resetsAt
            ? t('import.quota.exhausted', { date: formatDate(quota.resetsAt) })
            : t('import.quota.remaining', { count: quota.remainingCount })}
        </Caption>
      )}
      {setsHomeRegion && <Caption>{t('import.homeRegion')}</Caption>}
    </View>
  );
}

function Caption({ children }: { children: string }) {
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  captions: { gap: 2, marginTop: -spacing.xs },
});
