import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';
import { VictoryArea } from 'victory-native';
import { useTheme } from '../../context/ThemeContext.js';
import ChartDots from '../charts/ChartDots.js';
import ChartFrame from '../charts/ChartFrame.js';
import { rangePropType, trendPropType } from './trendPropTypes.js';
import {
  createDateTicks, createLineData, formatBucketDate, getBucketX,
} from './trendSeries.js';
import { useMetricUnit } from './useMetricUnit.js';

const AREA_STYLE = {
  fillOpacity: 0.13, strokeWidth: 2.5, strokeLinecap: 'round', strokeLinejoin: 'round',
};

function describeTrend({ metric, buckets }, range, unit, t) {
  const values = buckets.map((bucket) => bucket.value);
  return t('trends:chart.summary', {
    metric: t(`trends:metric.${metric}`),
    range: t(`trends:range.${range.name}`),
    unit,
    first: values[0],
    last: values.at(-1),
    lowest: Math.min(...values),
    highest: Math.max(...values),
  });
}

/**
 * The line through trend.buckets, of which there is at least one. isDetailed makes it taller and
 * adds a dot for each session. selectedX and onSelect are those of ChartFrame.
 */
export default function TrendChart({
  trend, range, isDetailed = false, selectedX = null, onSelect = null,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unit = useMetricUnit(trend.metric);
  const axisUnit = unit ?? t('trends:chart.scoreUnit');
  const bucketPoints = trend.buckets.map((bucket) => ({
    x: getBucketX(bucket, range),
    y: bucket.value,
    title: unit ? `${bucket.value} ${unit}` : String(bucket.value),
    caption: formatBucketDate(bucket, range, t),
  }));
  const sessionPoints = isDetailed
    ? trend.points.map((point) => ({ x: point.dayIndex, y: point.value }))
    : [];

  return (
    <ChartFrame
      height={isDetailed ? 220 : 144}
      summary={describeTrend(trend, range, axisUnit, t)}
      xDomain={[range.firstDayIndex - 1, range.lastDayIndex]}
      xTicks={createDateTicks(range)}
      yValues={[...bucketPoints, ...sessionPoints].map((point) => point.y)}
      yUnit={axisUnit}
      touchPoints={bucketPoints}
      selectedX={selectedX}
      onSelect={onSelect}
    >
      <ChartDots data={sessionPoints} color={colors.textMuted} radius={2.5} opacity={0.6} />
      {bucketPoints.length > 1 && (
        <VictoryArea
          data={createLineData(trend.buckets, range)}
          groupComponent={<G />}
          style={{ data: { ...AREA_STYLE, fill: colors.accent, stroke: colors.accent } }}
        />
      )}
      <ChartDots data={bucketPoints} color={colors.accent} radius={range.name === 'year' ? 2 : 3} />
      <ChartDots data={bucketPoints.slice(-1)} color={colors.accent} radius={5} />
    </ChartFrame>
  );
}

TrendChart.propTypes = {
  trend: trendPropType.isRequired,
  range: rangePropType.isRequired,
  isDetailed: PropTypes.bool,
  selectedX: PropTypes.number,
  onSelect: PropTypes.func,
};
