import GorhomBottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { use, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EASE_OUT } from '../motion';
import { durationsMs, spacing } from '../tokens';
import { IsOverlayOpenContext, Overlay, type OverlayProps } from './Overlay';
import { SheetBackground, SheetHandle, useBottomPadding } from './SheetSurface';
import { SnackbarAnchor } from './SnackbarAnchor';

const ANIMATION_CONFIG = { duration: durationsMs.sheet, easing: EASE_OUT };

/**
 * A modal sheet as high as its content, which scrolls when it does not fit and stays above the
 * keyboard. `children` get the screen margin and are `spacing.lg` apart.
 */
export function BottomSheet({ visible, onClose, children }: OverlayProps) {
  return (
    <Overlay visible={visible} onClose={onClose}>
      <DraggableSheet onClose={onClose}>{children}</DraggableSheet>
    </Overlay>
  );
}

function DraggableSheet({ onClose, children }: Omit<OverlayProps, 'visible'>) {
  const isOpen = use(IsOverlayOpenContext);
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const sheetRef = useRef<GorhomBottomSheet>(null);
  const [swipeCount, setSwipeCount] = useState(0);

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
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View role="dialog" style={[styles.content, { paddingBottom }]}>
          {isOpen && <SnackbarAnchor />}
          {children}
        </View>
      </BottomSheetScrollView>
    </GorhomBottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
