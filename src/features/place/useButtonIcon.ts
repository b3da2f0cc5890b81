import type { IconName } from '@ui/components';
import { useIsNarrowScreen } from '@ui/useIsNarrowScreen';

/** Drops icons on a narrow screen, so that the sheet's two buttons still fit on one row. */
export function useButtonIcon(): (icon: IconName) => IconName | undefined {
  const isNarrowScreen = useIsNarrowScreen();
  return (icon) => (isNarrowScreen ? undefined : icon);
}
