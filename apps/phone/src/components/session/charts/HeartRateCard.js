import { createHeartRateSeries } from '@tinless/core';
import PropTypes from 'prop-types';
import { memo, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { VictoryArea } from 'victory-native';
import { useTheme } from '../../../context/ThemeContext.js';
import { AppText, Card } from '../../../design-system/index.js';
import ChartDots from '../../charts/ChartDots.js';
import ChartFrame from '../../charts/ChartFrame.js';
import ChartGradient from '../../charts/ChartGradient.js';
import { timeAxisPropType } from '../propTypes.js';

const HEIGHT = 140;

function HeartRateCard({ samples, timeAxis }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const gradientId = useId();
  const series = createHeartRateSeries(samples);
  const { xDomain, xTicks } = timeAxis.getScale(series.flat().map((sample) => sample.t));
  const runs = series.map((run) => run.map((sample) => ({
    x: timeAxis.getX(sample.t),
    y: sample.bpm,
    title: t('session:heartRate.value', { bpm: sample.bpm }),
    caption: timeAxis.formatTime(sample.t),
  })));
  const rates = samples.map(([, bpm]) => Math.round(bpm));
  const range = { lowest: Math.min(...rates), peak: Math.max(...rates) };
  const areaStyle = { stroke: colors.accent, strokeWidth: 2, fill: `url(#${gradientId})` };
  return (
    <Card title={t('session:figure.heartRate')} accessory={t('session:heartRate.peak', range)}>
      <ChartFrame
        height={HEIGHT}
        summary={t('session:heartRate.summary', range)}
        xDomain={xDomain}
        xTicks={xTicks}
        yValues={rates}
        touchPoints={runs.flat()}
      >
        <ChartGradient gradientId={gradientId} color={colors.accent} />
        {runs.map((run) => (run.length > 1
          ? <VictoryArea key={run[0].x} data={run} interpolation="monotoneX" style={{ data: areaStyle }} />
          : <ChartDots key={run[0].x} data={run} color={colors.accent} radius={2} />))}
      </ChartFrame>
      {runs.length > 1 && (
        <AppText variant="caption" color="textMuted">{t('session:heartRate.gap')}</AppText>
      )}
    </Card>
  );
}

HeartRateCard.propTypes = {
  samples: PropTypes.arrayOf(PropTypes.arrayOf(PropTypes.number)).isRequired,
  timeAxis: timeAxisPropType.isRequired,
};

export default memo(HeartRateCard);
