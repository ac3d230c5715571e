import { useWindowDimensions } from 'react-native';

/** Above this fontScale, a label and its value no longer share a line on a 320 pt screen. */
const MAX_INLINE_FONT_SCALE = 1.3;

/** Returns whether the system text size is large enough that rows should stack. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
}
