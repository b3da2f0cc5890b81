import { useOpenRouteStore } from '@state/stores';

import type { DetourOverlay } from './DetourPreview';
import { PassSelector } from './PassSelector';
import { PlaceDetails } from './PlaceDetails';
import { StopDetails } from './StopDetails';
import { useSelectedPass } from './useSelectedPass';

export type { DetourOverlay };

interface PlaceSheetProps {
  /** Receives the detour to draw while one is previewed. Its identity must be stable. */
  onDetourPreviewChange: (overlay: DetourOverlay | null) => void;
}

/** The panel for the open route's selection: a place, the preview of its detour, or a stop. */
export function PlaceSheet({ onDetourPreviewChange }: PlaceSheetProps) {
  const setSelection = useOpenRouteStore((state) => state.setSelection);
  const { pass, stop } = useSelectedPass();
  const closeSheet = () => setSelection(null);

  const passSelector = pass && (
    <PassSelector
      projections={pass.place.projections}
      selectedIndex={pass.projectionIndex}
      onChange={(projectionIndex) =>
        setSelection({ kind: 'place', place: pass.place, projectionIndex })
      }
    />
  );

  if (stop) {
    return (
      <StopDetails key={stop.id} stop={stop} passSelector={passSelector} onClose={closeSheet} />
    );
  }
  const projection = pass?.place.projections[pass.projectionIndex];
  if (!pass || !projection) return null;
  return (
    <PlaceDetails
      key={`${pass.place.placeId}/${pass.projectionIndex}`}
      place={pass.place}
      projection={projection}
      passSelector={passSelector}
      onClose={closeSheet}
      onDetourPreviewChange={onDetourPreviewChange}
    />
  );
}
