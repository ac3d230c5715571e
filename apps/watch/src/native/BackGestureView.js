import PropTypes from 'prop-types';
import { useEffect, useMemo } from 'react';
import {
  BackHandler, PanResponder, StyleSheet, View,
} from 'react-native';

/** A quarter of the smallest screen, which a hurried tap does not cover. */
const MIN_SWIPE_DISTANCE = 48;

const styles = StyleSheet.create({ fill: { flex: 1 } });

function isBackSwipe({ dx, dy }) {
  return dx >= MIN_SWIPE_DISTANCE && dx > Math.abs(dy);
}

/**
 * Calls onBack for the back button and for a swipe to the right. The app closes only when onBack
 * returns false. Capturing the swipe cancels the press of the control under the finger.
 */
export default function BackGestureView({ onBack, children }) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', onBack);
    return () => subscription.remove();
  }, [onBack]);

  const { panHandlers } = useMemo(() => PanResponder.create({
    onMoveShouldSetPanResponderCapture: (event, gesture) => isBackSwipe(gesture),
    onPanResponderRelease() {
      if (!onBack()) BackHandler.exitApp();
    },
  }), [onBack]);

  // eslint-disable-next-line react/jsx-props-no-spreading -- PanResponder's handlers are opaque.
  return <View style={styles.fill} {...panHandlers}>{children}</View>;
}

BackGestureView.propTypes = {
  onBack: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};
