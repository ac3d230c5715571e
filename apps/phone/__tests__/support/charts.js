import { act, fireEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const CHART_WIDTH = 326;

/** Fires a layout event on chart, the element that has a ChartFrame's accessibility label. */
export function layOutChart(chart) {
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
}

export function countSvgNodes(element) {
  return element.findAll((node) => typeof node.type === 'string' && node.type.startsWith('RNSVG')).length;
}

/** Drags across the last rendered chart, and releases the touch x points from its left edge. */
export function dragChartTo(x) {
  const states = [State.BEGAN, State.ACTIVE, State.END];
  return act(async () => {
    fireGestureHandler(getByGestureTestId('chartDrag'), states.map((state) => ({ state, x })));
  });
}
