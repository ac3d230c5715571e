import PropTypes from 'prop-types';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';
import { VictoryArea } from 'victory-native';
import { useTheme } from '../../context/ThemeContext.js';
import ChartDots from '../charts/ChartDots.js';
import ChartFrame from '../charts/ChartFrame.js';
import ChartGradient from '../charts/ChartGradient.js';
import { rangePropType, trendPropType } from './trendPropTypes.js';
import {
  createDateTicks, createLineData, formatBucketDate, getBucketX, getYExtent,
} from './trendSeries.js';
import { useMetricUnit } from './useMetricUnit.js';

const LINE_STYLE = { strokeWidth: 2.25, strokeLinecap: 'round', strokeLinejoin: 'round' };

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
  const gradientId = useId();
  const unit = useMetricUnit(trend.metric);
  const axisUnit = unit ?? t('trends:chart.scoreUnit');
  const dotRadius = range.name === 'year' ? 1.75 : 2.75;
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
      height={isDetailed ? 220 : 130}
      summary={describeTrend(trend, range, axisUnit, t)}
      xDomain={[range.firstDayIndex - 1, range.lastDayIndex]}
      xTicks={createDateTicks(range)}
      yValues={getYExtent([...bucketPoints, ...sessionPoints], trend.metric)}
      yUnit={isDetailed ? axisUnit : unit}
      touchPoints={bucketPoints}
      selectedX={selectedX}
      onSelect={onSelect}
    >
      <ChartGradient gradientId={gradientId} color={colors.accent} />
      <ChartDots data={sessionPoints} color={colors.textMuted} radius={dotRadius} opacity={0.5} />
      {bucketPoints.length > 1 && (
        <VictoryArea
          data={createLineData(trend.buckets, range)}
          interpolation="monotoneX"
          groupComponent={<G />}
          style={{ data: { ...LINE_STYLE, fill: `url(#${gradientId})`, stroke: colors.accent } }}
        />
      )}
      <ChartDots data={bucketPoints} color={colors.accent} radius={dotRadius} />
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
