import PropTypes from 'prop-types';
import { useWindowDimensions, View } from 'react-native';
import { createChartLayout } from './chartLayout.js';
import ChartPlot from './ChartPlot.js';
import { chartPointPropType, xTicksPropType } from './chartPropTypes.js';
import ChartTouchLayer from './ChartTouchLayer.js';
import { useMeasuredWidth } from './useMeasuredWidth.js';

/**
 * A full-width chart of children, which are victory-native series or components that take scale.
 * - summary replaces the drawing for screen readers.
 * - The y axis has round ticks that enclose yValues, which must not be empty.
 * - xTicks are thinned until their labels fit.
 * - A touch shows the title and caption of the nearest of touchPoints, whose x values are distinct.
 *   Pass selectedX and onSelect(x) to control the selection. A tap also calls onTap(x).
 */
export default function ChartFrame({
  height, summary, xDomain, xTicks, yValues, yUnit = null, touchPoints, selectedX = null,
  onSelect = null, onTap = null, children,
}) {
  const [width, measureWidth] = useMeasuredWidth();
  const { fontScale } = useWindowDimensions();
  const layout = width > 0 && createChartLayout({
    width, height, fontScale, xDomain, xTicks, yValues, yUnit,
  });

  return (
    <View accessible role="img" aria-label={summary} onLayout={measureWidth} style={{ height }}>
      {layout && <ChartPlot layout={layout} yUnit={yUnit}>{children}</ChartPlot>}
      {layout && touchPoints.length > 0 && (
        <ChartTouchLayer
          layout={layout}
          points={touchPoints}
          selectedX={selectedX}
          onSelect={onSelect}
          onTap={onTap}
        />
      )}
    </View>
  );
}

ChartFrame.propTypes = {
  height: PropTypes.number.isRequired,
  summary: PropTypes.string.isRequired,
  xDomain: PropTypes.arrayOf(PropTypes.number).isRequired,
  xTicks: xTicksPropType.isRequired,
  yValues: PropTypes.arrayOf(PropTypes.number).isRequired,
  yUnit: PropTypes.string,
  touchPoints: PropTypes.arrayOf(chartPointPropType).isRequired,
  selectedX: PropTypes.number,
  onSelect: PropTypes.func,
  onTap: PropTypes.func,
  children: PropTypes.node.isRequired,
};
