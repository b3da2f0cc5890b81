import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PRO_LENGTH_LIMIT_M } from '@core/limits/checks';
import { PRO_CATEGORIES } from '@core/models';
import { useFormatters } from '@features/common/useFormatters';
import { getCategoryName } from '@i18n/names';
import type { BillingPeriod } from '@lib/billing';
import { Button, CategoryIcon, Circle, Icon, InsetCard, Text } from '@ui/components';
import { spacing } from '@ui/tokens';
import { useAnnouncement } from '@ui/useAnnouncement';

import { PaywallLayout } from './PaywallLayout';
import { useRenewalText } from './useRenewalText';

interface ProWelcomeProps {
  period: BillingPeriod | null;
  onContinue: () => void;
}

/** Confirms a purchase or a restore. */
export function ProWelcome({ period, onContinue }: ProWelcomeProps) {
  const { t } = useTranslation();
  const renewalText = useRenewalText(period);
  const limit = useFormatters().formatRoundedDistance(PRO_LENGTH_LIMIT_M);
  useAnnouncement(t('paywall.welcome.title'));

  const heading = (
    <>
      <Circle size={64} color="onPro" style={styles.check}>
        <Icon name="check-bold" size={32} color="proBackground" />
      </Circle>
      <Text
        role="heading"
        variant="display"
        color="onPro"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {t('paywall.welcome.title')}
      </Text>
      <Text color="onProSecondary" align="center" maxFontSizeMultiplier={1.3}>
        {renewalText}
      </Text>
    </>
  );

  return (
    <PaywallLayout heading={heading}>
      <Text role="heading" variant="overline" color="textSecondary">
        {t('paywall.welcome.unlocked')}
      </Text>
      <View style={styles.grid}>
        {PRO_CATEGORIES.map((category) => (
          <InsetCard key={category} style={styles.tile}>
            <CategoryIcon category={category} />
            <Text variant="label" align="center" maxFontSizeMultiplier={1.3}>
              {getCategoryName(category)}
            </Text>
          </InsetCard>
        ))}
      </View>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t('paywall.welcome.limits', { limit })}
      </Text>
      <Button label={t('common.continue')} onPress={onContinue} />
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({
  check: { alignSelf: 'center', marginVertical: spacing.sm },
  title: { marginHorizontal: -spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: -spacing.xs },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
  },
});
