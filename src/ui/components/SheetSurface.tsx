import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme';
import { FLOATING_SHADOW, radii, spacing } from '../tokens';
import { SnackbarAnchor } from './SnackbarAnchor';

/** Returns the padding that keeps content at the bottom of the screen above the home bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}

export function SheetHandle() {
  const { colors } = useTheme();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: colors.outline }]} />
    </View>
  );
}

/** Fills its parent. It also serves as the `backgroundComponent` of @gorhom/bottom-sheet. */
export function SheetBackground() {
  const { colors } = useTheme();
  // The outline separates the sheet from a dark background, on which the shadow is invisible.
  const boxShadow = `0px -1px 0px ${colors.outlineVariant}, ${FLOATING_SHADOW}`;
  return <View style={[styles.background, { backgroundColor: colors.surface, boxShadow }]} />;
}

/** A non-modal panel at the bottom of a screen. `children` are `spacing.md` apart. */
export function SheetSurface({
  showHandle = true,
  style,
  children,
  ...props
}: ViewProps & { showHandle?: boolean }) {
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.surface, { paddingBottom }, style]} {...props}>
      <SheetBackground />
      <SnackbarAnchor />
      {showHandle && (
        <View style={styles.handlePosition}>
          <SheetHandle />
        </View>
      )}
      {children}
    </View>
  );
}

const HANDLE_AREA_HEIGHT = 20;

const styles = StyleSheet.create({
  surface: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: HANDLE_AREA_HEIGHT },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handlePosition: { position: 'absolute', top: 0, left: 0, right: 0 },
  handleArea: { height: HANDLE_AREA_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 36, height: 4, borderRadius: radii.full, opacity: 0.5 },
});
