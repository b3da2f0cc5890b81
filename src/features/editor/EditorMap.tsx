import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findNearestLegPoint } from '@core/editing/measureDraft';
import { measureBounds } from '@core/geometry';
import type { ScreenPoint } from '@core/map/camera';
import type { Bounds, Coordinate, Stop } from '@core/models';
import { MapAnchor } from '@features/map/MapAnchor';
import { MapCanvas, type MapCanvasHandle } from '@features/map/MapCanvas';
import { MapLabel } from '@features/map/MapLabel';
import type { MapPress } from '@features/map/mapOverlays';
import { Button, FinishMarker } from '@ui/components';
import { playHaptic } from '@ui/haptics';
import { sizes, spacing } from '@ui/tokens';

import { DragHandle } from './DragHandle';
import { PointActions } from './PointActions';
import type { Editor } from './useEditor';
import { useEditorOverlays } from './useEditorOverlays';

const PROPOSED_FINISH_SIZE = 26;

export type EditorMode = 'draw' | 'edit';

interface EditorMapProps {
  mode: EditorMode;
  editor: Editor;
  stops?: readonly Stop[];
  initialBounds: Bounds;
  insets: { top: number; bottom: number };
  onDraggingChange: (isDragging: boolean) => void;
}

/** Turns presses and drags on the map into editor actions. */
export function EditorMap({
  mode,
  editor,
  stops,
  initialBounds,
  insets,
  onDraggingChange,
}: EditorMapProps) {
  const { t } = useTranslation();
  const mapRef = useRef<MapCanvasHandle>(null);
  const [zoomLevel, setZoomLevel] = useState(0);
  const [dragCoordinate, setDragCoordinate] = useState<Coordinate | null>(null);
  const [proposedFinish, setProposedFinish] = useState<Coordinate | null>(null);
  const { draft, selectedIndex, summary, dispatch } = editor;
  const overlays = useEditorOverlays(editor, dragCoordinate, zoomLevel);
  const { viaPoints, insertHandles } = overlays.editing;
  const selectedPoint = selectedIndex === null ? undefined : viaPoints[selectedIndex];
  const actionsCoordinate = selectedPoint ?? proposedFinish;
  const loneStart = viaPoints.length === 1 ? viaPoints[0] : undefined;

  const routeBounds = useMemo(() => {
    const points = [...(summary?.samples ?? []), ...viaPoints];
    return points.length > 0 ? measureBounds(points) : null;
  }, [summary, viaPoints]);

  function handlePress(press: MapPress) {
    playHaptic('selection');
    setProposedFinish(null);
    if (press.kind === 'viaPoint') {
      dispatch({ type: 'select', viaIndex: press.viaIndex });
    } else if (press.kind === 'insertHandle' || press.kind === 'route') {
      const position =
        press.kind === 'route'
          ? findNearestLegPoint(draft, press.coordinate)
          : insertHandles.find(({ legIndex }) => legIndex === press.legIndex);
      if (position) dispatch({ type: 'insert', position });
    } else if (actionsCoordinate || press.kind !== 'basemap') {
      dispatch({ type: 'select', viaIndex: null });
    } else if (mode === 'edit' && draft.legs.length > 0) {
      // A tap that only missed the line must not extend a finished route.
      setProposedFinish(press.coordinate);
    } else {
      dispatch({ type: 'append', coordinate: press.coordinate });
    }
  }

  function translateSelectedPoint(translation: ScreenPoint): Coordinate | null {
    if (!mapRef.current || !selectedPoint) return null;
    const { x, y } = mapRef.current.project(selectedPoint);
    return mapRef.current.unproject({ x: x + translation.x, y: y + translation.y });
  }

  function handleDrag(translation: ScreenPoint | null) {
    setDragCoordinate(translation && translateSelectedPoint(translation));
    onDraggingChange(translation !== null);
  }

  function handleDrop(translation: ScreenPoint) {
    const coordinate = translateSelectedPoint(translation);
    if (coordinate && selectedIndex !== null) {
      dispatch({ type: 'move', viaIndex: selectedIndex, coordinate });
    }
  }

  const undoButton = editor.undoStack.length > 0 && (
    <Button
      label={t('common.undo')}
      variant="map"
      icon="undo"
      onPress={() => dispatch({ type: 'undo' })}
      style={styles.undo}
    />
  );

  return (
    <MapCanvas
      ref={mapRef}
      overlays={{ ...overlays, stops }}
      initialBounds={initialBounds}
      routeBounds={routeBounds}
      insets={insets}
      controlsAccessory={undoButton}
      onPress={handlePress}
      onZoomLevelChange={setZoomLevel}
    >
      {loneStart && !selectedPoint && (
        <MapAnchor coordinate={loneStart} placement="above" offset={spacing.xl}>
          <MapLabel text={t('editor.start')} />
        </MapAnchor>
      )}
      {proposedFinish && (
        <MapAnchor coordinate={proposedFinish}>
          <FinishMarker bordered size={PROPOSED_FINISH_SIZE} />
        </MapAnchor>
      )}
      {selectedPoint && (
        <MapAnchor coordinate={dragCoordinate ?? selectedPoint}>
          <DragHandle
            isDragging={dragCoordinate !== null}
            onDrag={handleDrag}
            onDrop={handleDrop}
          />
        </MapAnchor>
      )}
      {actionsCoordinate && !dragCoordinate && (
        <PointActions
          editor={editor}
          coordinate={actionsCoordinate}
          topInset={insets.top}
          onAction={() => setProposedFinish(null)}
        />
      )}
    </MapCanvas>
  );
}

const styles = StyleSheet.create({
  undo: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
});
