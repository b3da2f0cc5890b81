import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DetourPlan } from '@core/editing/planDetour';
import type { Coordinate } from '@core/models';
import { useFormatters } from '@features/common/useFormatters';
import { LengthWarning } from '@features/editor/LengthWarning';
import { useRouteSave } from '@features/editor/useRouteSave';
import { LimitSheet } from '@features/limits/LimitSheet';
import { getPlaceName } from '@i18n/names';
import { Banner, Button, ButtonRow } from '@ui/components';

import { DetourStats } from './DetourStats';
import { PlaceSheetLayout } from './PlaceSheetLayout';
import { preventLineBreaks } from './preventLineBreaks';
import { useDetourActions } from './useDetourActions';

/** What the map draws for a previewed detour. */
export interface DetourOverlay {
  points: readonly Coordinate[];
  label: string;
}

interface DetourPreviewProps {
  plan: DetourPlan;
  distAlongM: number;
  onCancel: () => void;
  onOverlayChange: (overlay: DetourOverlay | null) => void;
}

export function DetourPreview({ plan, distAlongM, onCancel, onOverlayChange }: DetourPreviewProps) {
  const { t } = useTranslation();
  const { formatDistanceMark, formatShortDistance } = useFormatters();
  const { addDetourStop } = useDetourActions();
  const save = useRouteSave();
  const { place, spurPoints, remainingDistanceM } = plan;
  const label = `+${formatShortDistance(plan.extraDistanceM)}`;

  useEffect(() => {
    onOverlayChange({ points: spurPoints, label });
    return () => onOverlayChange(null);
  }, [spurPoints, label, onOverlayChange]);

  return (
    <>
      <PlaceSheetLayout
        category={place.category}
        title={t('place.addWithDetour')}
        subtitle={`${getPlaceName(place)} · ${preventLineBreaks(formatDistanceMark(distAlongM))}`}
        onClose={onCancel}
        footer={
          <>
            {remainingDistanceM !== null && (
              <Banner
                icon="map-marker-distance"
                message={t('place.detour.pathEndsEarly', {
                  distance: formatShortDistance(remainingDistanceM),
                })}
                detail={t('place.detour.pathEndsEarlyDetail')}
              />
            )}
            <LengthWarning lengthM={plan.lengthM} />
            {save.errorMessage && <Banner tone="error" message={save.errorMessage} />}
            <ButtonRow>
              <Button
                label={t('common.cancel')}
                variant="outlined"
                disabled={save.isSaving}
                onPress={onCancel}
                style={styles.cancel}
              />
              <Button
                label={t('common.confirm')}
                icon="check"
                loading={save.isSaving}
                onPress={() => save.runSave(() => addDetourStop(plan))}
              />
            </ButtonRow>
          </>
        }
      >
        <DetourStats plan={plan} />
      </PlaceSheetLayout>
      <LimitSheet violation={save.violation} onClose={save.clearResult} />
    </>
  );
}

const styles = StyleSheet.create({
  cancel: { flexGrow: 0, minWidth: '33%' },
});
