// Whether the window is as low as that of a phone in landscape.
import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 560;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
