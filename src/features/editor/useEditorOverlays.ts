import { useMemo } from 'react';

import { assembleLine } from '@core/editing/assembleLine';
import { type Draft, getViaCoordinate } from '@core/editing/draft';
import { moveViaPoint } from '@core/editing/draftChanges';
import { isPending } from '@core/editing/leg';
import { getLegMidpoints, type LegPoint } from '@core/editing/measureDraft';
import { RADIANS_PER_DEGREE } from '@core/geometry';
import type { Coordinate } from '@core/models';

import type { Editor } from './useEditor';

/** The size of one dp at the equator, at zoom 0 of a map with 512 dp tiles. */
const METRES_PER_DP_AT_ZOOM_0 = 78_271.5;

/** An insert handle is hidden when it would be nearer than this to its leg's via points. */
const MIN_HANDLE_SPACING_DP = 24;

/** Derives the line, the via points, the insert handles and the dashed guide. */
export function useEditorOverlays(
  { draft, resolvedDraft, selectedIndex }: Editor,
  dragCoordinate: Coordinate | null,
  zoomLevel: number,
) {
  const isDragging = dragCoordinate !== null;
  const route = useMemo(() => assembleLine(resolvedDraft).points, [resolvedDraft]);

  const editing = useMemo(
    () => ({
      viaPoints: draft.targets.map((_, viaIndex) => getViaCoordinate(draft, viaIndex)),
      insertHandles: getLegMidpoints(draft).filter(
        (midpoint) => !isDragging && hasRoomForHandle(midpoint, zoomLevel),
      ),
      selectedIndex: draft.targets.length === 1 ? 0 : selectedIndex,
      isDragging,
    }),
    [draft, selectedIndex, isDragging, zoomLevel],
  );

  const dragGuide = useMemo(() => {
    const isMoving = dragCoordinate !== null && selectedIndex !== null;
    return getGuide(isMoving ? moveViaPoint(draft, selectedIndex, dragCoordinate) : draft);
  }, [draft, selectedIndex, dragCoordinate]);

  return { route, editing, dragGuide };
}

function hasRoomForHandle({ lat, distAlongM }: LegPoint, zoomLevel: number): boolean {
  const metresPerDp =
    (METRES_PER_DP_AT_ZOOM_0 * Math.cos(lat * RADIANS_PER_DEGREE)) / 2 ** zoomLevel;
  return distAlongM / metresPerDp >= MIN_HANDLE_SPACING_DP;
}

/** Connects the ends of the legs that wait for a path. */
function getGuide({ legs }: Draft): Coordinate[] | null {
  const guide = legs.filter(isPending).flatMap(({ request }) => request.points);
  return guide.length > 0 ? guide : null;
}
