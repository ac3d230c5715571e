import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

const BACKSWING_MS = 600;
const FORWARD_SWING_MS = 1100;
const RETURN_MS = 400;
const HOLD_MS = 400;

/** Returns the racket's animated swing angle in degrees, and playSwing(), which runs it once. */
export function useSwingPlayback({ backswingDegrees, followThroughDegrees }) {
  const [racketDegrees] = useState(() => new Animated.Value(0));

  useEffect(
    () => () => racketDegrees.setValue(0),
    [racketDegrees, backswingDegrees, followThroughDegrees],
  );

  const createMove = (toValue, duration, delay) => Animated.timing(racketDegrees, {
    toValue, duration, delay, easing: Easing.inOut(Easing.cubic), useNativeDriver: true,
  });
  const playSwing = () => Animated.sequence([
    createMove(-backswingDegrees, BACKSWING_MS, 0),
    createMove(followThroughDegrees, FORWARD_SWING_MS, HOLD_MS),
    createMove(0, RETURN_MS, 2 * HOLD_MS),
  ]).start();

  return { racketDegrees, playSwing };
}
