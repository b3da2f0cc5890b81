import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Stop } from '@core/models';
import { EditStopSheet } from '@features/stops/EditStopSheet';
import { useStopRemoval } from '@features/stops/useStopRemoval';
import { getCategoryName } from '@i18n/names';
import { useOpenRouteStore } from '@state/stores';
import { Button, ButtonRow, Icon, InsetCard, Text } from '@ui/components';
import { spacing } from '@ui/tokens';

import { PassDetails } from './PassDetails';
import { PlaceSheetLayout } from './PlaceSheetLayout';
import { RemoveDetourDialog } from './RemoveDetourDialog';
import { useButtonIcon } from './useButtonIcon';

interface StopDetailsProps {
  stop: Stop;
  passSelector: ReactNode;
  onClose: () => void;
}

export function StopDetails({ stop, passSelector, onClose }: StopDetailsProps) {
  const { t } = useTranslation();
  const getButtonIcon = useButtonIcon();
  const stops = useOpenRouteStore((state) => state.stops);
  const { requestRemoval, dialogProps } = useStopRemoval();
  const [isEditing, setIsEditing] = useState(false);

  const subtitleParts = [
    getCategoryName(stop.category),
    t('place.stopPosition', { number: stops.indexOf(stop) + 1, total: stops.length }),
    ...(stop.detour ? [t('place.detourMark')] : []),
  ];

  return (
    <>
      <PlaceSheetLayout
        category={stop.category}
        title={stop.name}
        subtitle={subtitleParts.join(' · ')}
        onClose={onClose}
        footer={
          <ButtonRow>
            <Button
              label={t('place.editStop')}
              variant="tonal"
              icon={getButtonIcon('pencil-outline')}
              onPress={() => setIsEditing(true)}
            />
            <Button
              label={t('place.removeStop')}
              variant="destructiveTonal"
              icon={getButtonIcon('trash-can-outline')}
              onPress={() => requestRemoval(stop)}
            />
          </ButtonRow>
        }
      >
        <PassDetails pass={stop} hours={stop.hours} passSelector={passSelector} />
        {stop.note !== null && (
          <InsetCard style={styles.note}>
            <Icon name="note-text-outline" size={20} />
            <Text variant="bodySmall" style={styles.noteText}>
              {stop.note}
            </Text>
          </InsetCard>
        )}
      </PlaceSheetLayout>
      <EditStopSheet stop={isEditing ? stop : null} onClose={() => setIsEditing(false)} />
      <RemoveDetourDialog {...dialogProps} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.md },
  noteText: { flex: 1 },
});
