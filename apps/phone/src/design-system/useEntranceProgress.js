import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useTheme } from '../context/ThemeContext.js';

/**
 * Returns an Animated.Value that runs from 0 to 1 on mount, or stays at 1 with reduced motion.
 * timing is a constant `{ duration, easing }`.
 */
export function useEntranceProgress(timing) {
  const { isMotionReduced } = useTheme();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    const animation = Animated.timing(progress, { ...timing, toValue: 1, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [progress, timing]);

  return progress;
}
