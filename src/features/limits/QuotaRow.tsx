import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { FREE_ROUTE_COUNT } from '@core/limits/quota';
import { getCountryName } from '@i18n/names';
import { useAccountStore } from '@state/stores';
import { Card, Icon, Text, Touchable } from '@ui/components';
import { useTheme } from '@ui/theme';
import { sizes, spacing } from '@ui/tokens';

import { useQuota } from './useQuota';

const RING_SIZE = 36;
const RING_RADIUS = 16;
const ARC_GAP_DEGREES = 28;

/** The free user's remaining routes and home region. It opens the Paywall. */
export function QuotaRow({ framed = false }: { framed?: boolean }) {
  const { t } = useTranslation();
  const router = useRouter();
  const quota = useQuota();
  const homeRegionCode = useAccountStore((state) => state.appState.homeRegionCode);
  if (!quota) return null;

  const regionText = homeRegionCode
    ? t('limits.homeRegion', { country: getCountryName(homeRegionCode) })
    : t('limits.noHomeRegion');
  const row = (
    <Touchable
      aria-label={`${quota.summary}. ${regionText}`}
      accessibilityHint={t('limits.seePlans')}
      onPress={() => router.navigate('/paywall')}
      style={[styles.row, framed && styles.framedRow]}
    >
      <QuotaRing remainingCount={quota.remainingCount} />
      <View style={styles.text}>
        <Text variant="label">{quota.summary}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {regionText}
        </Text>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
  return framed ? <Card style={styles.card}>{row}</Card> : row;
}

/** One arc for each free route. The remaining ones are coloured. */
function QuotaRing({ remainingCount }: { remainingCount: number }) {
  const { colors } = useTheme();
  const center = RING_SIZE / 2;
  const circumference = 2 * Math.PI * RING_RADIUS;
  const sectorDegrees = 360 / FREE_ROUTE_COUNT;
  const arcLength = (circumference * (sectorDegrees - ARC_GAP_DEGREES)) / 360;
  return (
    <View style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={styles.arcs}>
        {Array.from({ length: FREE_ROUTE_COUNT }, (_, index) => (
          <Circle
            key={index}
            cx={center}
            cy={center}
            r={RING_RADIUS}
            fill="none"
            stroke={index < remainingCount ? colors.primary : colors.outlineVariant}
            strokeWidth={4}
            strokeLinecap="round"
            strokeDasharray={[arcLength, circumference]}
            transform={`rotate(${index * sectorDegrees + ARC_GAP_DEGREES / 2 - 90} ${center} ${center})`}
          />
        ))}
      </Svg>
      <Text
        variant="label"
        color={remainingCount > 0 ? 'textPrimary' : 'warning'}
        allowFontScaling={false}
      >
        {remainingCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.row,
    paddingLeft: spacing.xs,
    paddingVertical: spacing.sm,
  },
  framedRow: { paddingLeft: spacing.lg, paddingRight: spacing.md },
  text: { flex: 1, marginLeft: spacing.md },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute' },
});
