import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_MARKER_COUNT } from '@core/search/selection';
import { OfflineBanner } from '@features/common/OfflineBanner';
import { MapLabel } from '@features/map/MapLabel';
import { CategoryChipBar } from '@features/search/CategoryChipBar';
import { useSearchView } from '@features/search/useSearchView';
import { spacing } from '@ui/tokens';

import { useIsShortScreen } from './useIsShortScreen';

/** The chips and notices that float over the top of the map. */
export function MapTopBar({ placeCount }: { placeCount: number }) {
  const { t } = useTranslation();
  const { hasSearched } = useSearchView();
  const isShortScreen = useIsShortScreen();
  return (
    <>
      <CategoryChipBar isFloating isExpanded={!hasSearched && !isShortScreen} />
      <View style={styles.notices}>
        <OfflineBanner tone="map" />
        {placeCount > MAX_MARKER_COUNT && (
          <MapLabel
            variant="captionStrong"
            text={t('routeMap.markerLimit', { shown: MAX_MARKER_COUNT, total: placeCount })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
});
