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

const OffsetContext = createContext(0);
const SetAnchorsContext = createContext<Dispatch<SetStateAction<Anchor[]>>>(() => {});

export function SnackbarAnchorProvider({ children }: { children: ReactNode }) {
  const [anchors, setAnchors] = useState<Anchor[]>([]);
  return (
    <SetAnchorsContext value={setAnchors}>
      <OffsetContext value={Math.max(0, ...anchors.map(({ height }) => height))}>
        {children}
      </OffsetContext>
    </SetAnchorsContext>
  );
}

/** Returns the height at the bottom of the screen that a snackbar must not cover. */
export function useSnackbarOffset(): number {
  return use(OffsetContext);
}

/** Keeps snackbars above its parent, which must end at the bottom of the screen. */
export function SnackbarAnchor() {
  const setAnchors = use(SetAnchorsContext);
  const isFocused = useIsFocused();
  const [anchor, setAnchor] = useState<Anchor | null>(null);

  useEffect(() => {
    if (!isFocused || !anchor) return;
    setAnchors((anchors) => [...anchors, anchor]);
    return () => setAnchors((anchors) => anchors.filter((other) => other !== anchor));
  }, [anchor, isFocused, setAnchors]);

  return (
    <View onLayout={({ nativeEvent }) => setAnchor(nativeEvent.layout)} style={styles.anchor} />
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
