import { FONT_FAMILIES } from '@tinless/core';
import PropTypes from 'prop-types';
import { Children, cloneElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext.js';
import { formatNumber } from '../../utils/formatNumbers.js';
import { chartLayoutPropType } from './chartPropTypes.js';

/** The distance from the middle of a digit to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET_RATIO = 0.35;

/**
 * Draws the grid, the axis labels and children, which receive layout as victory-native props.
 * VictoryChart and VictoryAxis are not used, because they would compute the same layout again.
 */
export default function ChartPlot({ layout, yUnit = null, children }) {
  const { colors } = useTheme();
  const {
    width, height, padding, domain, fontSize, labelGap, xTicks, yTicks, scaleX, scaleY,
  } = layout;
  const seriesProps = {
    standalone: false, width, height, padding, domain, scale: { x: scaleX, y: scaleY },
  };
  const gridPath = yTicks.map((tick) => `M${padding.left},${scaleY(tick)}H${width - padding.right}`);
  const xLabelY = height - padding.bottom + labelGap + fontSize;

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={gridPath.join('')} stroke={colors.surfaceRaised} />
      <G fontFamily={FONT_FAMILIES.body} fontSize={fontSize} fill={colors.textMuted}>
        {yUnit && <Text y={fontSize}>{yUnit}</Text>}
        {yTicks.map((tick) => (
          <Text
            key={tick}
            x={padding.left - labelGap}
            y={scaleY(tick) + BASELINE_OFFSET_RATIO * fontSize}
            textAnchor="end"
          >
            {formatNumber(tick)}
          </Text>
        ))}
        {xTicks.map(({ value, label }) => (
          <Text key={value} x={scaleX(value)} y={xLabelY} textAnchor="middle">{label}</Text>
        ))}
      </G>
      {Children.map(children, (series) => series && cloneElement(series, seriesProps))}
    </Svg>
  );
}

ChartPlot.propTypes = {
  layout: chartLayoutPropType.isRequired,
  yUnit: PropTypes.string,
  children: PropTypes.node.isRequired,
};
