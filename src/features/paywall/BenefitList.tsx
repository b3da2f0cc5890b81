import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PRO_LENGTH_LIMIT_M } from '@core/limits/checks';
import { useFormatters } from '@features/common/useFormatters';
import { Icon, type IconName, Text } from '@ui/components';
import { spacing } from '@ui/tokens';

export function BenefitList() {
  const { t } = useTranslation();
  const limit = useFormatters().formatRoundedDistance(PRO_LENGTH_LIMIT_M);
  return (
    <View style={styles.list}>
      <Benefit
        icon="bed-outline"
        title={t('paywall.benefits.categories')}
        detail={t('paywall.benefits.categoriesDetail')}
      />
      <Benefit icon="earth" title={t('paywall.benefits.unlimited')} />
      <Benefit icon="map-marker-distance" title={t('paywall.benefits.length', { limit })} />
    </View>
  );
}

function Benefit({ icon, title, detail }: { icon: IconName; title: string; detail?: string }) {
  return (
    <View accessible style={styles.benefit}>
      <Icon name={icon} size={22} color="primary" />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {detail ? (
          <Text variant="bodySmall" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  benefit: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
