import { condenseRows, getSessionDeviation } from '@tinless/core';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { scaleLinear } from 'victory-vendor/d3-scale';
import { useTheme } from '../../context/ThemeContext.js';
import { colorNamePropType } from '../../design-system/index.js';
import { useMeasuredWidth } from './useMeasuredWidth.js';

const HEIGHT = 28;
const DOT_RADIUS = 3;
const MAX_POINT_COUNT = 8;
/** The minimum y span in session deviations, so that noise does not fill the height. */
const MIN_SPAN_DEVIATIONS = 4;

const styles = StyleSheet.create({ frame: { height: HEIGHT, pointerEvents: 'none' } });

/**
 * A small line through the session rows of measurement, hidden from screen readers. Without width,
 * it fills its parent's. Renders nothing for fewer than two points.
 */
export default function Sparkline({
  rows, measurement, color = 'accent', width = undefined,
}) {
  const { foregroundColors } = useTheme();
  const [measuredWidth, measureWidth] = useMeasuredWidth(width);
  const values = condenseRows(rows, MAX_POINT_COUNT);
  if (values.length < 2) return null;

  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const minSpan = MIN_SPAN_DEVIATIONS * getSessionDeviation(measurement);
  const margin = Math.max(0, minSpan - (highest - lowest)) / 2;
  const scaleX = scaleLinear([0, values.length - 1], [DOT_RADIUS, measuredWidth - DOT_RADIUS]);
  const yDomain = [highest + margin, lowest - margin];
  const scaleY = scaleLinear(yDomain, [DOT_RADIUS, HEIGHT - DOT_RADIUS]);
  const points = values.map((value, index) => [scaleX(index), scaleY(value)]);
  const [lastX, lastY] = points.at(-1);

  return (
    <View aria-hidden onLayout={measureWidth} style={[styles.frame, { width }]}>
      {measuredWidth > 0 && (
        <Svg width={measuredWidth} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Polyline
            points={points.join(' ')}
            fill="none"
            stroke={foregroundColors[color]}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={lastX} cy={lastY} r={DOT_RADIUS} fill={foregroundColors[color]} />
        </Svg>
      )}
    </View>
  );
}

Sparkline.propTypes = {
  rows: PropTypes.arrayOf(PropTypes.shape({
    mean: PropTypes.number.isRequired,
    swingCount: PropTypes.number.isRequired,
  })).isRequired,
  measurement: PropTypes.string.isRequired,
  color: colorNamePropType,
  width: PropTypes.number,
};
