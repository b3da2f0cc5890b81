import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import type { ScreenPoint } from '@core/map/camera';
import { applyOpacity } from '@ui/color';
import { Circle, Icon } from '@ui/components';
import { playHaptic } from '@ui/haptics';
import { useTheme } from '@ui/theme';
import { FLOATING_SHADOW, radii } from '@ui/tokens';

const HANDLE_SIZE = 56;
const MARKER_SIZE = 34;

/** A touch that moves less than this many dp is a tap. */
const MIN_DRAG_DISTANCE = 6;

interface DragHandleProps {
  isDragging: boolean;
  /** Receives the finger's translation in dp, and null when the drag ends or is cancelled. */
  onDrag: (translation: ScreenPoint | null) => void;
  onDrop: (translation: ScreenPoint) => void;
}

/**
 * Lies over the selected via point and takes the touch from the map. MapLibre's own draggable
 * annotations do not receive touches dependably.
 */
export function DragHandle({ isDragging, onDrag, onDrop }: DragHandleProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const touchStartRef = useRef<ScreenPoint>({ x: 0, y: 0 });

  // A failed request can remove the selected point in the middle of a drag.
  const cancelDrag = useEffectEvent(() => onDrag(null));
  useEffect(() => () => cancelDrag(), []);

  function getTranslation({ nativeEvent }: GestureResponderEvent): ScreenPoint | null {
    const x = nativeEvent.pageX - touchStartRef.current.x;
    const y = nativeEvent.pageY - touchStartRef.current.y;
    return Math.hypot(x, y) >= MIN_DRAG_DISTANCE ? { x, y } : null;
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent): boolean {
    touchStartRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    playHaptic('impact');
    // On Android, true keeps native ancestors from intercepting the touch.
    return true;
  }

  function handleRelease(event: GestureResponderEvent) {
    const translation = getTranslation(event);
    onDrag(null);
    if (translation) onDrop(translation);
  }

  return (
    <View
      accessible
      aria-label={t('editor.dragHandle')}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={(event) => onDrag(getTranslation(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => onDrag(null)}
      style={[styles.handle, isDragging && { backgroundColor: applyOpacity(colors.primary, 0.2) }]}
    >
      {isDragging && (
        <Circle bordered size={MARKER_SIZE} color="primary" style={styles.marker}>
          <Icon name="cursor-move" size={20} color="onPrimary" />
        </Circle>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  marker: { boxShadow: FLOATING_SHADOW, pointerEvents: 'none' },
});
