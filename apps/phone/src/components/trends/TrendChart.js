import { dropSparseRows, listScoreBreaks } from '@tinless/core';
import PropTypes from 'prop-types';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';
import { VictoryArea, VictoryLine } from 'victory-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useMeasurementFormat } from '../../hooks/useMeasurementFormat.js';
import ChartDots from '../charts/ChartDots.js';
import ChartFrame from '../charts/ChartFrame.js';
import ChartGradient from '../charts/ChartGradient.js';
import ChartMarks from '../charts/ChartMarks.js';
import { formatMetricName } from './formatMetricName.js';
import { trendPropType } from './trendPropTypes.js';
import {
  createDateTicks, formatBucketDate, getBucketX, getYExtent, insertGaps,
} from './trendSeries.js';

const LINE_STYLE = { strokeWidth: 2.25, strokeLinecap: 'round', strokeLinejoin: 'round' };
/** The area's outline shows only where the line has a gap. */
const GAP_STYLE = { strokeWidth: 1.5, strokeLinecap: 'round', strokeDasharray: '1 4' };

/** Added to each end of the x axis, as a fraction of its length, for the outer dots and labels. */
const X_MARGIN_RATIO = 0.04;
const MAX_LARGE_DOT_COUNT = 20;

function formatSummary(metric, buckets, formatValue, t) {
  const means = buckets.map((bucket) => bucket.mean);
  return t('trends:chart.summary', {
    metric: formatMetricName(metric, t),
    first: formatValue(means[0]),
    last: formatValue(means.at(-1)),
    lowest: formatValue(Math.min(...means)),
    highest: formatValue(Math.max(...means)),
  });
}

/**
 * The line through trend.buckets, of which there is at least one. A bucket of few swings is only a
 * muted dot. isDetailed adds height and a dot for each session. selectedX, onSelect and onTap are
 * those of ChartFrame.
 */
export default function TrendChart({
  trend, isDetailed = false, selectedX = null, onSelect = null, onTap = null,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const gradientId = useId();
  const { metric, firstDayIndex, lastDayIndex } = trend;
  const { axisUnit, convertValue, formatValue } = useMeasurementFormat(metric);

  const bucketPoints = trend.buckets.map(({ points, ...bucket }) => ({
    ...bucket,
    x: getBucketX(bucket, trend),
    y: convertValue(bucket.mean),
    title: formatValue(bucket.mean),
    caption: formatBucketDate(bucket, trend, t),
  }));
  const linePoints = dropSparseRows(bucketPoints);
  const mutedPoints = isDetailed
    ? trend.points.map((point) => ({ x: point.dayIndex, y: convertValue(point.mean) }))
    : bucketPoints.filter((point) => !linePoints.includes(point));
  const scoreBreaks = metric === 'score' ? listScoreBreaks(trend.points) : [];
  const lastBreak = scoreBreaks.at(-1);
  const xMargin = Math.max(0.25, X_MARGIN_RATIO * (lastDayIndex - firstDayIndex));
  const dotRadius = bucketPoints.length > MAX_LARGE_DOT_COUNT ? 1.75 : 3;

  return (
    <ChartFrame
      height={isDetailed ? 220 : 140}
      summary={formatSummary(metric, linePoints, formatValue, t)}
      xDomain={[firstDayIndex - xMargin, lastDayIndex + xMargin]}
      xTicks={createDateTicks(trend)}
      yValues={getYExtent([...bucketPoints, ...mutedPoints], metric)}
      yUnit={isDetailed ? axisUnit : null}
      touchPoints={bucketPoints}
      selectedX={selectedX}
      onSelect={onSelect}
      onTap={onTap}
    >
      <ChartGradient gradientId={gradientId} color={colors.accent} />
      {linePoints.length > 1 && (
        <VictoryArea
          data={linePoints}
          groupComponent={<G />}
          style={{ data: { ...GAP_STYLE, fill: `url(#${gradientId})`, stroke: colors.accent } }}
        />
      )}
      {lastBreak && (
        <ChartMarks
          xValues={scoreBreaks.map((scoreBreak) => scoreBreak.dayIndex)}
          label={t(`trends:scoreBreak.${lastBreak.kind}.mark`, {
            level: t(`terms:skillLevel.${lastBreak.skillLevel}`),
          })}
        />
      )}
      <ChartDots data={mutedPoints} color={colors.textMuted} radius={dotRadius} opacity={0.5} />
      {linePoints.length > 1 && (
        <VictoryLine
          data={insertGaps(linePoints)}
          groupComponent={<G />}
          style={{ data: { ...LINE_STYLE, stroke: colors.accent } }}
        />
      )}
      <ChartDots data={linePoints} color={colors.accent} radius={dotRadius} />
      <ChartDots data={linePoints.slice(-1)} color={colors.accent} radius={5} />
    </ChartFrame>
  );
}

TrendChart.propTypes = {
  trend: trendPropType.isRequired,
  isDetailed: PropTypes.bool,
  selectedX: PropTypes.number,
  onSelect: PropTypes.func,
  onTap: PropTypes.func,
};
