import { Easing } from 'react-native';
import { useEntranceProgress } from './useEntranceProgress.js';

const TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

/** Returns an animated style that fades a view in and slides it from offsetY when it mounts. */
export function useEntranceStyle(offsetY) {
  const progress = useEntranceProgress(TIMING);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [offsetY, 0] });
  return { opacity: progress, transform: [{ translateY }] };
}
