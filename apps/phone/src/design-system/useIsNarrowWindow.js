import { useWindowDimensions } from 'react-native';

/** The width of the narrowest common phones, in points. Display zoom gives as little as 320. */
const MIN_REGULAR_WIDTH = 360;

export function useIsNarrowWindow() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
