import { useWindowDimensions } from 'react-native';

import type { IconName } from '@ui/components';

const MIN_WINDOW_WIDTH = 360;

/** Drops icons on a narrow screen, so that the sheet's two buttons still fit on one row. */
export function useButtonIcon(): (icon: IconName) => IconName | undefined {
  const { width } = useWindowDimensions();
  return (icon) => (width >= MIN_WINDOW_WIDTH ? icon : undefined);
}
