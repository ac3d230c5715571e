import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useServices } from '../../context/ServicesContext.js';
import ChartCursor from './ChartCursor.js';
import { chartLayoutPropType, chartPointPropType } from './chartPropTypes.js';

/** Horizontal distance in points that starts a drag, below Android's 8 dp scroll slop. */
const DRAG_START_DISTANCE = 6;
/** Vertical distance in points at which the enclosing scroll view takes the touch. */
const SCROLL_START_DISTANCE = 10;
const HOLD_DELAY_MS = 250;

/** Selects the point nearest to a tap, hold or sideways drag. A vertical drag still scrolls. */
export default function ChartTouchLayer({
  layout, points, selectedX = null, onSelect = null, onTap = null,
}) {
  const { haptics } = useServices();
  const [touchedX, setTouchedX] = useState(null);
  const cursorX = touchedX ?? selectedX;
  const cursorPoint = points.find((point) => point.x === cursorX);

  function findNearestX(touch) {
    const distances = points.map((point) => Math.abs(layout.scaleX(point.x) - touch.x));
    return points[distances.indexOf(Math.min(...distances))].x;
  }

  function moveCursor(touch) {
    const nearestX = findNearestX(touch);
    if (nearestX !== cursorX) haptics.playHaptic('selection');
    setTouchedX(nearestX);
  }

  // Calls onSelect on touch release only, so that a drag renders only the cursor.
  function finishTouch(touch) {
    moveCursor(touch);
    if (!onSelect) return;
    onSelect(findNearestX(touch));
    setTouchedX(null);
  }

  const drag = Gesture.Pan()
    .withTestId('chartDrag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .failOffsetY([-SCROLL_START_DISTANCE, SCROLL_START_DISTANCE])
    .onUpdate(moveCursor)
    .onEnd(finishTouch);
  const hold = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(HOLD_DELAY_MS)
    .onStart(moveCursor)
    .onUpdate(moveCursor)
    .onEnd(finishTouch);
  const tap = Gesture.Tap()
    .withTestId('chartTap')
    .runOnJS(true)
    .maxDistance(SCROLL_START_DISTANCE)
    .onStart((touch) => {
      finishTouch(touch);
      onTap?.(findNearestX(touch));
    });

  return (
    <GestureDetector gesture={Gesture.Race(drag, hold, tap)} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {cursorPoint && <ChartCursor layout={layout} point={cursorPoint} />}
      </View>
    </GestureDetector>
  );
}

ChartTouchLayer.propTypes = {
  layout: chartLayoutPropType.isRequired,
  points: PropTypes.arrayOf(chartPointPropType).isRequired,
  selectedX: PropTypes.number,
  onSelect: PropTypes.func,
  onTap: PropTypes.func,
};
