import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@features/common/OfflineBanner';
import { useGaps } from '@features/gaps/useGaps';
import { useSchedule } from '@features/schedule/useSchedule';
import { CategoryChipBar } from '@features/search/CategoryChipBar';
import { SearchControls } from '@features/search/SearchControls';
import { SearchFailureBanner } from '@features/search/SearchFailureBanner';
import { SearchOptionsSheet } from '@features/search/SearchOptionsSheet';
import { SearchProgress } from '@features/search/SearchProgress';
import { useSearchView } from '@features/search/useSearchView';
import { useOpenRouteStore } from '@state/stores';
import { Divider, EmptyState, PlacesIllustration } from '@ui/components';
import { useTheme } from '@ui/theme';
import { spacing } from '@ui/tokens';

import { PlaceList } from './PlaceList';
import { PlaceListHeader } from './PlaceListHeader';

export function PlacesScreen() {
  const { colors } = useTheme();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <CategoryChipBar />
      <OfflineBanner tone="map" style={styles.banner} />
      <SearchFailureBanner style={styles.banner} />
      <PlacesContent onOpenOptions={() => setAreOptionsOpen(true)} />
      <SearchOptionsSheet visible={areOptionsOpen} onClose={() => setAreOptionsOpen(false)} />
    </View>
  );
}

function PlacesContent({ onOpenOptions }: { onOpenOptions: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const routeId = useOpenRouteStore((state) => state.routeId);
  const { phase, places } = useSearchView();
  const categoryGaps = useGaps();
  const schedule = useSchedule();
  if (!routeId || !schedule) return null;

  if (phase === 'notSearched' || phase === 'empty') {
    return (
      <EmptyState
        illustration={<PlacesIllustration />}
        title={t(phase === 'empty' ? 'places.search.empty' : 'places.list.introTitle')}
        message={t(phase === 'empty' ? 'places.search.emptyHint' : 'places.list.introMessage')}
      >
        <SearchControls onOpenOptions={onOpenOptions} />
      </EmptyState>
    );
  }

  const header = <PlaceListHeader categoryGaps={categoryGaps} onOpenOptions={onOpenOptions} />;
  return (
    <View style={[styles.fill, { backgroundColor: colors.surface }]}>
      <Divider />
      {phase === 'searching' && (
        <View style={[styles.progress, { borderColor: colors.surfaceVariant }]}>
          <SearchProgress />
        </View>
      )}
      <PlaceList
        routeId={routeId}
        places={places}
        categoryGaps={categoryGaps}
        schedule={schedule}
        header={phase === 'results' ? header : null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
  progress: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderBottomWidth: 1 },
});
