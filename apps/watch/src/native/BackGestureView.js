import PropTypes from 'prop-types';
import { useEffect, useMemo } from 'react';
import {
  BackHandler, PanResponder, StyleSheet, View,
} from 'react-native';

/** In dp. A quarter of the smallest screen, which a sliding tap does not cover. */
const MIN_SWIPE_DISTANCE = 48;

/** In dp. Android's scroll view intercepts a touch that has moved 8 dp vertically. */
const SCROLLABLE_CLAIM_DISTANCE = 6;

const styles = StyleSheet.create({ fill: { flex: 1 } });

function createSwipeResponder({ onBack, isScrollable }) {
  // PanResponder resets dx when it is granted the touch.
  let claimedDx = 0;
  return PanResponder.create({
    onMoveShouldSetPanResponderCapture(event, { dx, dy }) {
      const claimDistance = isScrollable() ? SCROLLABLE_CLAIM_DISTANCE : MIN_SWIPE_DISTANCE;
      const shouldClaim = dx >= claimDistance && dx > Math.abs(dy);
      if (shouldClaim) claimedDx = dx;
      return shouldClaim;
    },
    onPanResponderTerminationRequest: () => false,
    onPanResponderRelease(event, { dx }) {
      if (claimedDx + dx >= MIN_SWIPE_DISTANCE && !onBack()) BackHandler.exitApp();
    },
  });
}

/**
 * Calls onBack for the back button and for a swipe to the right. The app closes only when onBack
 * returns false. Claiming the swipe cancels the press of the control under the finger.
 */
export default function BackGestureView({ onBack, isScrollable, children }) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', onBack);
    return () => subscription.remove();
  }, [onBack]);

  const { panHandlers } = useMemo(
    () => createSwipeResponder({ onBack, isScrollable }),
    [onBack, isScrollable],
  );

  // eslint-disable-next-line react/jsx-props-no-spreading -- PanResponder's handlers are opaque.
  return <View style={styles.fill} {...panHandlers}>{children}</View>;
}

BackGestureView.propTypes = {
  onBack: PropTypes.func.isRequired,
  isScrollable: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};
