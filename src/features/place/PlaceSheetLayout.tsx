import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { StopCategory } from '@core/models';
import { useHardwareBack } from '@features/route/useHardwareBack';
import { useIsShortScreen } from '@features/routeMap/useIsShortScreen';
import { CategoryIcon, SheetHandle, SheetHeader, SheetSurface } from '@ui/components';
import { sizes, spacing } from '@ui/tokens';

interface PlaceSheetLayoutProps {
  category: StopCategory;
  title: string;
  subtitle: string;
  /** Called by the Close button, a downward swipe on the header and Android's back button. */
  onClose: () => void;
  /** The details, which scroll when the sheet is too short for them. */
  children: ReactNode;
  /** Banners and buttons, which stay visible. */
  footer: ReactNode;
}

export function PlaceSheetLayout({
  category,
  title,
  subtitle,
  onClose,
  children,
  footer,
}: PlaceSheetLayoutProps) {
  const isShortScreen = useIsShortScreen();
  useHardwareBack(onClose);
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);

  return (
    <SheetSurface showHandle={false} style={[styles.surface, isShortScreen && styles.compact]}>
      <GestureDetector gesture={swipeDown}>
        <View collapsable={false}>
          <SheetHandle />
          <SheetHeader
            title={title}
            titleVariant={isShortScreen ? 'title' : 'headline'}
            subtitle={subtitle}
            leading={
              <CategoryIcon
                category={category}
                size={isShortScreen ? sizes.chip : sizes.touchTarget}
              />
            }
            onClose={onClose}
          />
        </View>
      </GestureDetector>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.details}>
        {children}
      </ScrollView>
      {footer}
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  surface: { flexShrink: 1, paddingTop: 0 },
  compact: { gap: spacing.sm },
  details: { gap: spacing.md, paddingVertical: spacing.xs },
});
