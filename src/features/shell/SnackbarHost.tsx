import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Snackbar } from '@state/snackbarStore';
import { useSnackbarStore } from '@state/stores';
import { Banner, useSnackbarOffset } from '@ui/components';
import { useFadeStyle } from '@ui/motion';
import { sizes, spacing } from '@ui/tokens';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

export function SnackbarHost() {
  const snackbar = useSnackbarStore((state) => state.snackbar);
  return snackbar && <TimedSnackbar key={snackbar.id} {...snackbar} />;
}

function TimedSnackbar({ id, message, action }: Snackbar) {
  const dismissSnackbar = useSnackbarStore((state) => state.dismissSnackbar);
  const fadeStyle = useFadeStyle(true);
  const insets = useSafeAreaInsets();
  const anchorOffset = useSnackbarOffset();
  const maxBottom = useWindowDimensions().height - insets.top - sizes.row;
  const bottom = Math.min(Math.max(anchorOffset ?? 0, insets.bottom) + spacing.sm, maxBottom);
  const timeoutMs = action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;

  useEffect(() => {
    const timeout = setTimeout(() => dismissSnackbar(id), timeoutMs);
    return () => clearTimeout(timeout);
  }, [dismissSnackbar, id, timeoutMs]);

  function handleActionPress() {
    dismissSnackbar(id);
    action?.onPress();
  }

  // Undo would take the presses meant for a dialog's buttons.
  if (action && anchorOffset === null) return null;

  return (
    <Animated.View style={[styles.snackbar, { bottom }, !action && styles.inert, fadeStyle]}>
      <Banner
        tone="map"
        icon={null}
        message={message}
        action={action && { label: action.label, onPress: handleActionPress }}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: { position: 'absolute', left: spacing.md, right: spacing.md },
  inert: { pointerEvents: 'none' },
});
