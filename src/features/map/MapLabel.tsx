import { StyleSheet, View } from 'react-native';

import { Text } from '@ui/components';
import { useTheme } from '@ui/theme';
import { FLOATING_SHADOW, radii, spacing } from '@ui/tokens';

interface MapLabelProps {
  text: string;
  variant?: 'label' | 'captionStrong';
}

/** A short text that floats over the map and lets touches through. */
export function MapLabel({ text, variant = 'label' }: MapLabelProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.label, { backgroundColor: colors.mapControl }]}>
      <Text variant={variant} color="onMapControl">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
});
