import { useIsFocused } from 'expo-router';
import {
  createContext,
  type Dispatch,
  memo,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated from 'react-native-reanimated';

import { useFadeStyle } from '../motion';
import { useTheme } from '../theme';
import { durationsMs } from '../tokens';

const OpenIdsContext = createContext<string[]>([]);
const SetOpenIdsContext = createContext<Dispatch<SetStateAction<string[]>>>(() => {});

/** False while the enclosing overlay plays its exit animation. */
export const IsOverlayOpenContext = createContext(true);

/** Draws overlays above `children`, and hides those from screen readers while one is open. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [openIds, setOpenIds] = useState<string[]>([]);
  return (
    <SetOpenIdsContext value={setOpenIds}>
      <OpenIdsContext value={openIds}>
        <Portal.Host>
          <View aria-hidden={openIds.length > 0} collapsable={false} style={styles.fill}>
            {children}
          </View>
        </Portal.Host>
      </OpenIdsContext>
    </SetOpenIdsContext>
  );
}

/** Returns whether another overlay has opened above this one. */
function useIsCovered(isOpen: boolean): boolean {
  const id = useId();
  const openIds = use(OpenIdsContext);
  const setOpenIds = use(SetOpenIdsContext);
  useEffect(() => {
    if (!isOpen) return;
    setOpenIds((ids) => [...ids, id]);
    return () => {
      setOpenIds((ids) => ids.filter((openId) => openId !== id));
      Keyboard.dismiss();
    };
  }, [id, isOpen, setOpenIds]);
  return openIds.includes(id) && openIds.at(-1) !== id;
}

/** Keeps `isMounted` true through the exit animation. `openCount` grows with each opening. */
function usePresence(isOpen: boolean) {
  const [presence, setPresence] = useState({ isOpen, isMounted: isOpen, openCount: 0 });
  if (presence.isOpen !== isOpen) {
    setPresence({ isOpen, isMounted: true, openCount: presence.openCount + Number(isOpen) });
  }
  const isExiting = presence.isMounted && !isOpen;
  useEffect(() => {
    if (!isExiting) return;
    const unmountContent = () => setPresence((current) => ({ ...current, isMounted: false }));
    const timeout = setTimeout(unmountContent, durationsMs.sheet);
    return () => clearTimeout(timeout);
  }, [isExiting]);
  return presence;
}

// Skips renders during the exit animation, when the parent has already cleared the content's data.
const RetainedContent = memo(
  function RetainedContent({ children }: { isOpen: boolean; children: ReactNode }) {
    return children;
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);

export interface OverlayProps {
  visible: boolean;
  /** A request to close. The overlay stays open until `visible` is false. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * The modal layer of every sheet, dialog and menu: scrim, Android back button and keyboard
 * avoidance. `children` mount on opening, in a portal that has only the app-wide contexts. The
 * overlay hides while its screen is not focused.
 *
 * React Native's Modal does not serve here: on iOS it cannot open while another modal, the file
 * picker or the share sheet is appearing or disappearing.
 */
export function Overlay({ visible, onClose, children }: OverlayProps) {
  const isOpen = useIsFocused() && visible;
  const isCovered = useIsCovered(isOpen);
  const { isMounted, openCount } = usePresence(isOpen);
  const isActive = isOpen && !isCovered;

  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, onClose]);

  if (!isMounted) return null;
  return (
    <Portal key={openCount}>
      <View
        aria-hidden={!isActive}
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.fill, !isOpen && styles.inert]}
      >
        <Scrim isOpen={isOpen} onPress={onClose} />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.fill}>
          <View style={styles.content}>
            <IsOverlayOpenContext value={isOpen}>
              <RetainedContent isOpen={isOpen}>{children}</RetainedContent>
            </IsOverlayOpenContext>
          </View>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

function Scrim({ isOpen, onPress }: { isOpen: boolean; onPress: () => void }) {
  const { colors } = useTheme();
  const fadeStyle = useFadeStyle(isOpen);
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}
    >
      <Pressable tabIndex={-1} onPress={() => onPress()} style={styles.fill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  content: { flex: 1, pointerEvents: 'box-none' },
});
