import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@features/common/OfflineBanner';
import { NewRouteNotes } from '@features/limits/NewRouteNotes';
import { useNetworkStore } from '@state/stores';
import { Button, useBottomPadding } from '@ui/components';
import { spacing } from '@ui/tokens';

interface ConfirmBarProps {
  disabled: boolean;
  loading: boolean;
  onConfirm: () => void;
}

/** The Confirm button, with the effects of a save that cannot be undone. It never scrolls away. */
export function ConfirmBar({ disabled, loading, onConfirm }: ConfirmBarProps) {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const isOnline = useNetworkStore((state) => state.isOnline);

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <OfflineBanner />
      <Button
        label={t('common.confirm')}
        disabled={disabled || !isOnline}
        loading={loading}
        onPress={onConfirm}
      />
      <NewRouteNotes />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
