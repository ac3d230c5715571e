import { dropSparseRows } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';
import { VictoryLine } from 'victory-native';
import ChartDots from '../../components/charts/ChartDots.js';
import ChartFrame from '../../components/charts/ChartFrame.js';
import ChartMarks from '../../components/charts/ChartMarks.js';
import ChartZone from '../../components/charts/ChartZone.js';
import { assessmentPropType } from '../../components/focus/focusPropTypes.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useMeasurementFormat } from '../../hooks/useMeasurementFormat.js';
import { formatDate } from '../../utils/formatDates.js';
import { formatSessionKind, joinWithDots } from '../../utils/formatSessions.js';

const MAX_LARGE_DOT_COUNT = 24;
/** Margin for the labels of the zone and the start, as a fraction of the values' range. */
const Y_MARGIN_RATIO = 0.2;

/** Returns an extent that covers points and the nearer bound of the zone from min to max. */
function getYExtent(points, min, max) {
  const values = points.map((point) => point.y);
  const lowest = Math.min(...values, max ?? Infinity);
  const highest = Math.max(...values, min ?? -Infinity);
  const margin = Math.max(1, Y_MARGIN_RATIO * (highest - lowest));
  return [Math.max(0, lowest - margin), highest + margin];
}

/** One point for each session of assessment, evenly spaced, against the target for a mean. */
export default function FocusChart({ assessment }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { focus, meanZone } = assessment;
  const { axisUnit, convertValue, formatValue } = useMeasurementFormat(focus.measurement);
  const rows = dropSparseRows(assessment.rows);
  if (rows.length === 0) return null;

  const dates = rows.map((row) => formatDate(row.startedAt, 'dayMonth', row.utcOffsetMinutes));
  const points = rows.map((row, index) => ({
    x: index,
    y: convertValue(row.mean),
    title: formatValue(row.mean),
    caption: joinWithDots([formatSessionKind(row, t), dates[index]]),
  }));
  const getPoints = (group) => points.filter(({ x }) => rows[x].group === group);
  const linePoints = [...getPoints('before'), ...getPoints('matches')];
  const startX = getPoints('before').length - 0.5;
  const [min, max] = [meanZone.min, meanZone.max].map(convertValue);
  const dotRadius = points.length > MAX_LARGE_DOT_COUNT ? 2.5 : 4;

  return (
    <ChartFrame
      height={200}
      summary={t('focus:chart.summary', {
        measurement: t(`terms:measurement.${focus.measurement}`),
        first: points[0].title,
        last: points.at(-1).title,
      })}
      xDomain={[-1, points.length]}
      xTicks={[...new Set(dates)].map((label) => ({ value: dates.indexOf(label), label }))}
      yValues={getYExtent(points, min, max)}
      yUnit={axisUnit}
      touchPoints={points}
    >
      <ChartZone min={min} max={max} label={t('focus:chart.target')} />
      <ChartMarks
        isLabelAbove
        xValues={[startX]}
        label={t('focus:chart.start', { date: formatDate(focus.startedAt, 'dayMonth') })}
      />
      {linePoints.length > 1 && (
        <VictoryLine
          data={linePoints}
          groupComponent={<G />}
          style={{ data: { stroke: colors.accent, strokeWidth: 2, strokeLinejoin: 'round' } }}
        />
      )}
      <ChartDots data={getPoints('before')} color={colors.textMuted} radius={dotRadius} />
      <ChartDots data={getPoints('matches')} color={colors.accent} radius={dotRadius} />
      <ChartDots
        data={getPoints('practice')}
        color={colors.surface}
        outlineColor={colors.text}
        radius={dotRadius}
      />
    </ChartFrame>
  );
}

FocusChart.propTypes = { assessment: assessmentPropType.isRequired };
