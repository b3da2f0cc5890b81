import { type ReactNode, use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFadeStyle } from '../motion';
import { useTheme } from '../theme';
import { FLOATING_SHADOW, radii, spacing } from '../tokens';
import { IsOverlayOpenContext, Overlay, type OverlayProps } from './Overlay';
import { useDialogAnchor } from './SnackbarAnchor';

/** A centred modal card. `children` are `spacing.lg` apart. */
export function Dialog({ visible, onClose, children }: OverlayProps) {
  return (
    <Overlay visible={visible} onClose={onClose}>
      <DialogCard>{children}</DialogCard>
    </Overlay>
  );
}

function DialogCard({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const fadeStyle = useFadeStyle(use(IsOverlayOpenContext));
  useDialogAnchor();
  return (
    <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
      <Animated.View
        role="dialog"
        style={[
          styles.card,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
          fadeStyle,
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 342,
    borderWidth: 1,
    borderRadius: radii.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
});
