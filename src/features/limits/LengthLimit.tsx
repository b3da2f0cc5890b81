import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type LengthViolation, PRO_LENGTH_LIMIT_M } from '@core/limits/checks';
import { useFormatters } from '@features/common/useFormatters';
import { Badge, Text } from '@ui/components';

import { LimitBar, LimitDetails, LimitFigure } from './LimitDetails';

// Below this excess, the rounded length would read the same as the limit.
const SMALL_EXCESS_M = 1000;
// The smallest distance that formatShortDistance does not round to zero.
const MIN_EXCESS_M = 10;

export function LengthLimit({ lengthM, limitM }: LengthViolation) {
  const { t } = useTranslation();
  const { formatDistance, formatRoundedDistance, formatShortDistance } = useFormatters();
  const plan = limitM === PRO_LENGTH_LIMIT_M ? 'pro' : 'free';
  const limit = formatRoundedDistance(limitM);
  const excessM = Math.max(lengthM - limitM, MIN_EXCESS_M);
  const [length, excess] =
    excessM < SMALL_EXCESS_M
      ? [formatDistance(lengthM), formatShortDistance(excessM)]
      : [formatRoundedDistance(lengthM), formatRoundedDistance(excessM)];

  return (
    <LimitDetails
      icon="map-marker-distance"
      title={t('limits.length.title')}
      message={t(`limits.length.message.${plan}`, {
        limit,
        proLimit: formatRoundedDistance(PRO_LENGTH_LIMIT_M),
      })}
    >
      <LimitFigure
        label={t('limits.length.thisRoute')}
        value={length}
        trailing={<Badge label={t('limits.length.excess', { excess })} />}
      />
      <LimitBar
        segments={[
          { weight: limitM, color: 'primary' },
          { weight: excessM, color: 'warning' },
        ]}
      />
      <View style={[styles.labels, { minWidth: `${(100 * limitM) / lengthM}%` }]}>
        <Text variant="caption" color="textSecondary" align="right">
          {t(`limits.length.limit.${plan}`, { limit })}
        </Text>
      </View>
    </LimitDetails>
  );
}

const styles = StyleSheet.create({
  labels: { alignSelf: 'flex-start' },
});
