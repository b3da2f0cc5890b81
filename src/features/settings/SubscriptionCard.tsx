import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenUrl } from '@features/common/useOpenUrl';
import { useQuota } from '@features/limits/useQuota';
import { useRenewalText } from '@features/paywall/useRenewalText';
import { useRestorePurchases } from '@features/paywall/useRestorePurchases';
import { useServices } from '@state/services';
import { useSnackbarStore } from '@state/stores';
import { Button, Card, ContourTexture, Spinner, Text } from '@ui/components';
import { useTheme } from '@ui/theme';
import { spacing } from '@ui/tokens';

import { SettingsRow } from './SettingsList';

function usePlanSummary() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const router = useRouter();
  const openUrl = useOpenUrl();
  const quota = useQuota();
  const renewalText = useRenewalText();

  if (quota) {
    const action = { label: t('settings.getPro'), onPress: () => router.navigate('/paywall') };
    return { name: t('settings.freePlan'), status: quota.summary, action };
  }
  const action = { label: t('settings.manage'), onPress: () => openUrl(billing.managementUrl) };
  return { name: t('paywall.productName'), status: renewalText, action };
}

export function SubscriptionCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const plan = usePlanSummary();
  const showSnackbar = useSnackbarStore((state) => state.showSnackbar);
  const { isRestoring, restorePurchases } = useRestorePurchases();

  async function handleRestore() {
    if (isRestoring) return;
    const outcome = await restorePurchases();
    showSnackbar(t(`paywall.notices.${outcome}`));
  }

  return (
    <Card>
      <View style={[styles.plan, { backgroundColor: colors.proBackground }]}>
        <ContourTexture
          centerXRatio={0.68}
          centerY={4}
          radius={280}
          step={14}
          seed={4}
          color="onProSecondary"
          opacity={0.18}
          faded
        />
        <View accessible style={styles.planText}>
          <Text variant="title" color="onPro">
            {plan.name}
          </Text>
          <Text variant="bodySmall" color="onProSecondary">
            {plan.status}
          </Text>
        </View>
        <Button {...plan.action} variant="onPro" size="small" />
      </View>
      <SettingsRow
        icon="restore"
        title={t('settings.restorePurchases')}
        aria-busy={isRestoring}
        trailing={isRestoring ? <Spinner /> : undefined}
        onPress={handleRestore}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 20,
  },
  planText: { flex: 1 },
});
