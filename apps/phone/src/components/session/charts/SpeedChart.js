import {
  convertSpeed, createSpeedSeries, getSwingNameKey, GRADES,
} from '@tinless/core';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { VictoryLine } from 'victory-native';
import { useTheme } from '../../../context/ThemeContext.js';
import { useSpeedFormat } from '../../../hooks/useSpeedFormat.js';
import { joinWithDots } from '../../../utils/formatSessions.js';
import ChartDots from '../../charts/ChartDots.js';
import ChartFrame from '../../charts/ChartFrame.js';
import { swingsPropType, timeAxisPropType } from '../propTypes.js';

const HEIGHT = 170;
const MAX_SPARSE_SWING_COUNT = 40;
const DOT_RADIUS = { sparse: 3.5, dense: 2 };

function describeSwing(swing, t) {
  return joinWithDots([t(getSwingNameKey(swing)), t(`terms:grade.${swing.grade}`)]);
}

function SpeedChart({ swings, timeAxis, summary }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { speedUnit, speedUnitLabel, formatSpeed } = useSpeedFormat();
  const { plottedSwings, trend } = createSpeedSeries(swings);
  const toPoint = (row) => ({ x: timeAxis.getX(row.t), y: convertSpeed(row.peakSpeed, speedUnit) });
  const { xDomain, xTicks } = timeAxis.getScale(plottedSwings.map((swing) => swing.t));
  const touchPoints = plottedSwings.map((swing) => ({
    ...toPoint(swing),
    title: `${formatSpeed(swing.peakSpeed)} ${speedUnitLabel}`,
    caption: describeSwing(swing, t),
  }));
  return (
    <ChartFrame
      height={HEIGHT}
      summary={summary}
      xDomain={xDomain}
      xTicks={xTicks}
      yValues={touchPoints.map((point) => point.y)}
      touchPoints={touchPoints}
    >
      {GRADES.map((grade) => (
        <ChartDots
          key={grade}
          data={plottedSwings.filter((swing) => swing.grade === grade).map(toPoint)}
          color={colors.gradeFill[grade]}
          radius={swings.length > MAX_SPARSE_SWING_COUNT ? DOT_RADIUS.dense : DOT_RADIUS.sparse}
          opacity={0.75}
        />
      ))}
      {trend.length > 0 && (
        <VictoryLine
          data={trend.map(toPoint)}
          interpolation="monotoneX"
          style={{ data: { stroke: colors.text, strokeWidth: 2.5, strokeLinecap: 'round' } }}
        />
      )}
    </ChartFrame>
  );
}

SpeedChart.propTypes = {
  swings: swingsPropType.isRequired,
  timeAxis: timeAxisPropType.isRequired,
  summary: PropTypes.string.isRequired,
};

export default memo(SpeedChart);
