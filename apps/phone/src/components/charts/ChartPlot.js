import { FONT_FAMILIES } from '@tinless/core';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { VictoryAxis, VictoryChart } from 'victory-native';
import { useTheme } from '../../context/ThemeContext.js';
import { chartLayoutPropType } from './chartPropTypes.js';

const HIDDEN_LINE = { stroke: 'none' };

/** Draws the grid, both axes and children, which are victory-native series. */
export default function ChartPlot({ layout, yUnit = null, children }) {
  const { colors } = useTheme();
  const {
    width, height, fontSize, xTicks,
  } = layout;
  const fontFamily = FONT_FAMILIES.body;
  const axisStyle = {
    axis: HIDDEN_LINE,
    ticks: HIDDEN_LINE,
    grid: HIDDEN_LINE,
    tickLabels: {
      fontFamily, fontSize, fill: colors.textMuted, letterSpacing: 0, padding: layout.labelGap,
    },
  };

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      {yUnit && (
        <Text y={fontSize} fontFamily={fontFamily} fontSize={fontSize} fill={colors.textMuted}>
          {yUnit}
        </Text>
      )}
      <VictoryChart
        standalone={false}
        width={width}
        height={height}
        padding={layout.padding}
        domain={layout.domain}
      >
        <VictoryAxis
          dependentAxis
          crossAxis={false}
          offsetX={layout.padding.left}
          tickValues={layout.yTicks}
          tickFormat={String}
          style={{ ...axisStyle, grid: { stroke: colors.surfaceRaised, strokeWidth: 1 } }}
        />
        {xTicks.length > 0 && (
          <VictoryAxis
            crossAxis={false}
            tickValues={xTicks.map((tick) => tick.value)}
            tickFormat={(value) => xTicks.find((tick) => tick.value === value)?.label}
            style={axisStyle}
          />
        )}
        {children}
      </VictoryChart>
    </Svg>
  );
}

ChartPlot.propTypes = {
  layout: chartLayoutPropType.isRequired,
  yUnit: PropTypes.string,
  children: PropTypes.node.isRequired,
};
