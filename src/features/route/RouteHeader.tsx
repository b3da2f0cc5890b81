import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Route } from '@core/models';
import { useFormatters } from '@features/common/useFormatters';
import { useGoBack } from '@features/common/useGoBack';
import { ExportSheet } from '@features/export/ExportSheet';
import { Button, IconButton, IconLabel, ScreenHeader, Text } from '@ui/components';
import { spacing } from '@ui/tokens';

/** Below this width, at the default font scale, the label of Export would squeeze the name. */
const MIN_WIDTH_FOR_EXPORT_LABEL = 350;

export function RouteHeader({ route }: { route: Route }) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { width, fontScale } = useWindowDimensions();
  const [isExportVisible, setIsExportVisible] = useState(false);
  const exportButtonProps = {
    label: t('routeMap.export'),
    icon: 'export-variant',
    variant: 'tonal',
    onPress: () => setIsExportVisible(true),
  } as const;

  return (
    <>
      <ScreenHeader
        title={route.name}
        subtitle={<RouteFigures route={route} />}
        onNavigate={goBack}
        showDivider={false}
        trailing={
          <>
            <IconButton
              icon="pencil-outline"
              label={t('routeMap.edit')}
              onPress={() => router.navigate(`/edit/${route.id}`)}
            />
            {width / fontScale < MIN_WIDTH_FOR_EXPORT_LABEL ? (
              <IconButton {...exportButtonProps} />
            ) : (
              <Button {...exportButtonProps} size="small" />
            )}
          </>
        }
      />
      <ExportSheet visible={isExportVisible} onClose={() => setIsExportVisible(false)} />
    </>
  );
}

function RouteFigures({ route: { lengthM, ascentM } }: { route: Route }) {
  const { t } = useTranslation();
  const { formatDistance, formatHeight } = useFormatters();
  const height = ascentM === null ? null : formatHeight(ascentM);
  return (
    <View style={styles.figures}>
      <Text variant="bodySmall" color="textSecondary">
        {formatDistance(lengthM)}
      </Text>
      {height && (
        <IconLabel icon="arrow-top-right" aria-label={t('common.ascent', { height })}>
          {height}
        </IconLabel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
