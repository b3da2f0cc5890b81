import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { type ThemeColor, useTheme } from '../theme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ThemeColor;
}

export function Spinner({ size = 'small', color = 'primary' }: SpinnerProps) {
  const { t } = useTranslation();
  const { resolveColor } = useTheme();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      size={size}
      color={resolveColor(color)}
    />
  );
}
