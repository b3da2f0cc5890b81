import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 660;

/** On a short screen, the chips and the panel start smaller to leave room for the map. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
