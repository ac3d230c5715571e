import PropTypes from 'prop-types';
import { Path } from 'react-native-svg';
import { chartPointPropType, chartScalePropType } from './chartPropTypes.js';

/**
 * A series that draws every point of data in one SVG node, whereas VictoryScatter uses one each.
 * outlineColor draws a ring around each. The enclosing ChartPlot supplies scale.
 */
export default function ChartDots({
  data, color, radius, opacity = 1, outlineColor = 'none', scale = null,
}) {
  if (data.length === 0) return null;
  const halfCircle = `a${radius},${radius} 0 1 0`;
  const circle = `m${-radius},0${halfCircle} ${2 * radius},0${halfCircle} ${-2 * radius},0`;
  const path = data.map(({ x, y }) => `M${scale.x(x).toFixed(1)},${scale.y(y).toFixed(1)}${circle}`);
  return (
    <Path d={path.join('')} fill={color} fillOpacity={opacity} stroke={outlineColor} strokeWidth={2} />
  );
}

ChartDots.propTypes = {
  data: PropTypes.arrayOf(chartPointPropType).isRequired,
  color: PropTypes.string.isRequired,
  radius: PropTypes.number.isRequired,
  opacity: PropTypes.number,
  outlineColor: PropTypes.string,
  scale: chartScalePropType,
};
