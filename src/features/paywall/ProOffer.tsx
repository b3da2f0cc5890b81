import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useOpenUrl } from '@features/common/useOpenUrl';
import { useServices } from '@state/services';
import { Banner, Button, Text } from '@ui/components';

import { BenefitList } from './BenefitList';
import { PaywallLayout } from './PaywallLayout';
import { PlanOptions } from './PlanOptions';
import type { Paywall } from './usePaywall';

// The narrowest window in which the title fits on one line in the display variant.
const DISPLAY_TITLE_MIN_WIDTH = 375;

const NOTICE_STYLES = {
  pending: { tone: 'primary', icon: 'clock-outline' },
  purchaseFailed: { tone: 'error' },
  nothingToRestore: { tone: 'warning', icon: 'information-outline' },
  restoreFailed: { tone: 'error' },
} as const;

export function ProOffer({ paywall, onClose }: { paywall: Paywall; onClose: () => void }) {
  const { t } = useTranslation();
  const { config } = useServices();
  const router = useRouter();
  const openUrl = useOpenUrl();
  const titleVariant =
    useWindowDimensions().width < DISPLAY_TITLE_MIN_WIDTH ? 'headline' : 'display';
  const { selectedProduct, notice, isPurchasing, isRestoring } = paywall;

  const heading = (
    <>
      <Text variant="overline" color="mapControlAccent" maxFontSizeMultiplier={1.3}>
        {t('paywall.productName')}
      </Text>
      <Text role="heading" variant={titleVariant} color="onPro" maxFontSizeMultiplier={1.3}>
        {t('paywall.title')}
      </Text>
    </>
  );

  return (
    <PaywallLayout heading={heading} onClose={onClose}>
      <BenefitList />
      <PlanOptions paywall={paywall} />
      <View style={styles.actions}>
        {notice && <Banner message={t(`paywall.notices.${notice}`)} {...NOTICE_STYLES[notice]} />}
        <Button
          label={t('paywall.subscribe')}
          disabled={!selectedProduct || isRestoring}
          loading={isPurchasing}
          onPress={paywall.purchaseSelectedProduct}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {selectedProduct
            ? t(`paywall.renewalTerms.${selectedProduct.period}`, {
                price: selectedProduct.displayPrice,
              })
            : t('paywall.renewalTerms.anyPlan')}{' '}
          {t('paywall.optional')}
        </Text>
        <View style={styles.links}>
          <Button
            label={t('paywall.restore')}
            variant="text"
            size="small"
            disabled={isPurchasing}
            loading={isRestoring}
            onPress={paywall.restoreSubscription}
          />
          <Button
            label={t('paywall.terms')}
            role="link"
            variant="text"
            size="small"
            onPress={() => openUrl(config.termsUrl)}
          />
          <Button
            label={t('paywall.privacy')}
            role="link"
            variant="text"
            size="small"
            onPress={() => router.navigate('/privacy')}
          />
        </View>
      </View>
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
