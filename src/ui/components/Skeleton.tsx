import { type DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../theme';
import { radii } from '../tokens';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.55 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

/** A placeholder block for content that is loading. */
export function Skeleton({ width = '100%', height, radius = radii.badge }: SkeletonProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const blockStyle = {
    width,
    height,
    borderRadius: radius,
    backgroundColor: colors.surfaceVariant,
  };
  return <Animated.View style={[blockStyle, !isMotionReduced && PULSE_ANIMATION]} />;
}
