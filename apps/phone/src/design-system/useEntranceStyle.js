import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useTheme } from '../context/ThemeContext.js';

const DURATION_MS = 220;

/** Returns an animated style that fades a view in and slides it from offsetY when it mounts. */
export function useEntranceStyle(offsetY) {
  const { isMotionReduced } = useTheme();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1, duration: DURATION_MS, easing: Easing.out(Easing.cubic), useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [offsetY, 0] });
  return { opacity: progress, transform: [{ translateY }] };
}
