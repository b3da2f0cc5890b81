import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenRouteStore } from '@state/stores';
import { Button, EmptyState, StopsIllustration } from '@ui/components';
import { useTheme } from '@ui/theme';

import { EditStopSheet } from './EditStopSheet';
import { StopTimeline } from './StopTimeline';

/** The stops of the open route. */
export function StopsScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const routeId = useOpenRouteStore((state) => state.routeId);
  const stops = useOpenRouteStore((state) => state.stops);
  const [editedStopId, setEditedStopId] = useState<string | null>(null);

  const openPlaces = () => router.navigate(`/routes/${routeId}/places`);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {stops.length === 0 ? (
        <EmptyState
          illustration={<StopsIllustration />}
          title={t('stops.empty.title')}
          message={t('stops.empty.message')}
        >
          <Button
            icon="magnify"
            label={t('stops.empty.action')}
            onPress={openPlaces}
            style={styles.centered}
          />
        </EmptyState>
      ) : (
        <StopTimeline
          footer={
            <Button
              variant="text"
              icon="plus"
              label={t('stops.timeline.addStop')}
              onPress={openPlaces}
              style={styles.centered}
            />
          }
          onEditStop={(stop) => setEditedStopId(stop.id)}
        />
      )}
      <EditStopSheet
        stop={stops.find(({ id }) => id === editedStopId) ?? null}
        onClose={() => setEditedStopId(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  centered: { alignSelf: 'center' },
});
