import { useIsFocused } from 'expo-router';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface Anchor {
  height: number;
}

// Overrides every other anchor, because a snackbar above a panel would cover a centred dialog.
const DIALOG_ANCHOR: Anchor = { height: 0 };

const OffsetContext = createContext<number | null>(0);
const SetAnchorsContext = createContext<Dispatch<SetStateAction<Anchor[]>>>(() => {});

export function SnackbarAnchorProvider({ children }: { children: ReactNode }) {
  const [anchors, setAnchors] = useState<Anchor[]>([]);
  const offset = anchors.includes(DIALOG_ANCHOR)
    ? null
    : Math.max(0, ...anchors.map(({ height }) => height));
  return (
    <SetAnchorsContext value={setAnchors}>
      <OffsetContext value={offset}>{children}</OffsetContext>
    </SetAnchorsContext>
  );
}

/** Returns the bottom height that a snackbar must not cover. Null under a dialog. */
export function useSnackbarOffset(): number | null {
  return use(OffsetContext);
}

function useAnchor(anchor: Anchor | null): void {
  const setAnchors = use(SetAnchorsContext);
  useEffect(() => {
    if (!anchor) return;
    setAnchors((anchors) => [...anchors, anchor]);
    return () => setAnchors((anchors) => anchors.filter((other) => other !== anchor));
  }, [anchor, setAnchors]);
}

/** Tells the snackbar host that a dialog is open while the caller is mounted. */
export function useDialogAnchor(): void {
  useAnchor(DIALOG_ANCHOR);
}

/** Keeps snackbars above its parent, which must end at the bottom of the screen. */
export function SnackbarAnchor() {
  const isFocused = useIsFocused();
  const [anchor, setAnchor] = useState<Anchor | null>(null);
  useAnchor(isFocused ? anchor : null);

  return (
    <View onLayout={({ nativeEvent }) => setAnchor(nativeEvent.layout)} style={styles.anchor} />
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
