import GorhomBottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, use, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EASE_OUT } from '../motion';
import { useTheme } from '../theme';
import { durationsMs, spacing } from '../tokens';
import { IsOverlayOpenContext, Overlay, type OverlayProps } from './Overlay';
import { SheetBackground, SheetHandle, useBottomPadding } from './SheetSurface';
import { SnackbarAnchor } from './SnackbarAnchor';

const ANIMATION_CONFIG = { duration: durationsMs.sheet, easing: EASE_OUT };

interface BottomSheetProps extends OverlayProps {
  /** Buttons and banners that stay in view while `children` scroll. */
  footer?: ReactNode;
}

/**
 * A modal sheet as high as its content, which scrolls when it does not fit and stays above the
 * keyboard. `children` get the screen margin and are `spacing.lg` apart.
 */
export function BottomSheet({ visible, ...props }: BottomSheetProps) {
  return (
    <Overlay visible={visible} onClose={props.onClose}>
      <DraggableSheet {...props} />
    </Overlay>
  );
}

function DraggableSheet({ onClose, children, footer }: Omit<BottomSheetProps, 'visible'>) {
  const { colors } = useTheme();
  const isOpen = use(IsOverlayOpenContext);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const homeBarPadding = useBottomPadding();
  const paddingBottom = isKeyboardVisible ? spacing.sm : homeBarPadding;
  const sheetRef = useRef<GorhomBottomSheet>(null);
  const [swipeCount, setSwipeCount] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  // The system does not scroll to a caret that is inside the scroll view but behind the footer.
  const footerOverlap = isKeyboardVisible ? 0 : footerHeight;

  // A sheet that was swiped away returns when its parent refuses the request to close.
  useEffect(() => {
    if (!isOpen) sheetRef.current?.close();
    else if (swipeCount > 0) sheetRef.current?.expand();
  }, [isOpen, swipeCount]);

  function handleClosed() {
    if (!isOpen) return;
    onClose();
    setSwipeCount((count) => count + 1);
  }

  return (
    <GorhomBottomSheet
      ref={sheetRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      enablePanDownToClose
      topInset={insets.top + spacing.sm}
      onClose={handleClosed}
    >
      {/* The sheet takes the height of the scroll content, so that includes the footer's area. */}
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          style={[
            styles.content,
            { paddingBottom: footer ? footerHeight + spacing.sm : paddingBottom },
          ]}
        >
          {isOpen && <SnackbarAnchor />}
          {children}
        </View>
      </BottomSheetScrollView>
      {footer && (
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[
            styles.footer,
            { marginTop: -footerOverlap, paddingBottom, backgroundColor: colors.surface },
          ]}
        >
          {footer}
        </View>
      )}
    </GorhomBottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
