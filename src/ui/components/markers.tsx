import type { StopCategory } from '@core/models';

import { useTheme } from '../theme';
import { CATEGORY_ICONS, sizes } from '../tokens';
import { Circle, type CircleProps } from './Circle';
import { Icon } from './Icon';
import { Text } from './Text';

type MarkerProps = Partial<Pick<CircleProps, 'size' | 'bordered' | 'style'>>;

const ICON_SIZE_RATIO = 0.58;

export function CategoryIcon({
  category,
  size = sizes.chip,
  ...props
}: MarkerProps & { category: StopCategory }) {
  const { categoryColors } = useTheme();
  return (
    <Circle size={size} color={categoryColors[category]} {...props}>
      <Icon
        name={CATEGORY_ICONS[category]}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color="onCategory"
      />
    </Circle>
  );
}

export function StopNumber({ number, size = 28, ...props }: MarkerProps & { number: number }) {
  const fontSize = Math.max(12, size / 2) * (number < 100 ? 1 : 0.75);
  return (
    <Circle size={size} color="primary" {...props}>
      <Text
        variant="captionStrong"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize + 4 }}
      >
        {number}
      </Text>
    </Circle>
  );
}

export function StartMarker({ size = 18, ...props }: MarkerProps) {
  return (
    <Circle size={size} color="textPrimary" {...props}>
      <Circle size={size * 0.45} color="surface" />
    </Circle>
  );
}

export function FinishMarker({ size = 22, ...props }: MarkerProps) {
  return (
    <Circle size={size} color="textPrimary" {...props}>
      <Icon name="flag-checkered" size={Math.round(size * ICON_SIZE_RATIO)} color="surface" />
    </Circle>
  );
}
