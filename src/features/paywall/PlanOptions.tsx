import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Product } from '@lib/billing';
import { Banner, OptionCard, Skeleton, Text } from '@ui/components';
import { spacing } from '@ui/tokens';

import { formatMonthlyEquivalent, getYearlySavingPercent } from './pricing';
import { BILLING_PERIODS, type Paywall } from './usePaywall';

export function PlanOptions({ paywall }: { paywall: Paywall }) {
  const { t } = useTranslation();

  switch (paywall.productsStatus) {
    case 'loading':
      return (
        <View
          accessible
          role="progressbar"
          aria-label={t('paywall.loadingPrices')}
          style={styles.list}
        >
          {BILLING_PERIODS.map((period) => (
            <OptionCard
              key={period}
              title={t(`paywall.plans.${period}.name`)}
              trailing={<Skeleton width={64} height={20} />}
              selected={false}
              disabled
            />
          ))}
        </View>
      );
    case 'failed':
      return (
        <Banner
          tone="error"
          message={t('paywall.pricesFailed.title')}
          detail={t('paywall.pricesFailed.detail')}
          action={{ label: t('common.tryAgain'), onPress: paywall.reloadProducts }}
        />
      );
    case 'ready':
      return (
        <View
          role="radiogroup"
          collapsable={false}
          aria-label={t('paywall.plan')}
          style={styles.list}
        >
          {paywall.products.map((product) => (
            <PlanOption key={product.productId} product={product} paywall={paywall} />
          ))}
        </View>
      );
  }
}

function PlanOption({ product, paywall }: { product: Product; paywall: Paywall }) {
  const { t } = useTranslation();
  const name = t(`paywall.plans.${product.period}.name`);
  const interval = t(`paywall.plans.${product.period}.interval`);
  const isYearly = product.period === 'yearly';
  const percent = isYearly ? getYearlySavingPercent(paywall.products) : null;
  return (
    <OptionCard
      title={name}
      aria-label={`${name}, ${product.displayPrice} ${interval}`}
      subtitle={
        isYearly
          ? t('paywall.monthlyEquivalent', { price: formatMonthlyEquivalent(product) })
          : undefined
      }
      badge={percent === null ? undefined : t('paywall.saving', { percent })}
      trailing={
        <View>
          <Text variant="title" align="right">
            {product.displayPrice}
          </Text>
          <Text variant="caption" color="textSecondary" align="right">
            {interval}
          </Text>
        </View>
      }
      selected={product === paywall.selectedProduct}
      disabled={paywall.isPurchasing}
      onPress={() => paywall.selectProduct(product)}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
