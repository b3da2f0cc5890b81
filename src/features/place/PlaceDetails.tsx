import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place, Projection } from '@core/models';
import { useIsShortScreen } from '@features/routeMap/useIsShortScreen';
import { useStopActions } from '@features/stops/useStopActions';
import { getCategoryName, getPlaceName } from '@i18n/names';
import { Button, ButtonRow, Text } from '@ui/components';

import { DetourNotice } from './DetourNotice';
import { type DetourOverlay, DetourPreview } from './DetourPreview';
import { PassDetails } from './PassDetails';
import { PlaceSheetLayout } from './PlaceSheetLayout';
import { useButtonIcon } from './useButtonIcon';
import { useDetourPlan } from './useDetourPlan';

interface PlaceDetailsProps {
  place: Place;
  projection: Projection;
  passSelector: ReactNode;
  onClose: () => void;
  onDetourPreviewChange: (overlay: DetourOverlay | null) => void;
}

/** One pass of a place that has no stop yet. */
export function PlaceDetails({
  place,
  projection,
  passSelector,
  onClose,
  onDetourPreviewChange,
}: PlaceDetailsProps) {
  const { t } = useTranslation();
  const getButtonIcon = useButtonIcon();
  const isShortScreen = useIsShortScreen();
  const { addStop } = useStopActions();
  const { detour, requestDetour, cancelDetour } = useDetourPlan(place, projection);

  if (detour.status === 'planned') {
    return (
      <DetourPreview
        plan={detour.plan}
        distAlongM={projection.distAlongM}
        onCancel={cancelDetour}
        onOverlayChange={onDetourPreviewChange}
      />
    );
  }

  const isRouting = detour.status === 'routing';
  const detourIcon = getButtonIcon('directions-fork');
  // Where the spinner replaces no icon, a shorter label keeps both buttons on one row.
  const detourLabel = t(isRouting && !detourIcon ? 'place.routing' : 'place.addWithDetour');
  const hasRoomForNote = !isShortScreen && (detour.status === 'idle' || isRouting);

  function handleAddStop() {
    void addStop(place, projection);
    onClose();
  }

  return (
    <PlaceSheetLayout
      category={place.category}
      title={getPlaceName(place)}
      subtitle={getCategoryName(place.category)}
      onClose={onClose}
      footer={
        <>
          <DetourNotice detour={detour} />
          <ButtonRow>
            <Button
              label={t('place.addAsStop')}
              icon={getButtonIcon('plus')}
              onPress={handleAddStop}
            />
            <Button
              label={detourLabel}
              variant="tonal"
              icon={detourIcon}
              loading={isRouting}
              onPress={requestDetour}
            />
          </ButtonRow>
          {hasRoomForNote && (
            <Text variant="caption" color="textSecondary" align="center">
              {t('place.actionsNote')}
            </Text>
          )}
        </>
      }
    >
      <PassDetails pass={projection} hours={place.hours} passSelector={passSelector} />
    </PlaceSheetLayout>
  );
}
