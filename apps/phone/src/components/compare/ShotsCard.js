import { MIN_CHANGE_SWING_COUNT, SHOT_METRICS } from '@tinless/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, SelectChip } from '../../design-system/index.js';
import { useSpeedFormat } from '../../hooks/useSpeedFormat.js';
import { shotComparisonsPropType } from './comparePropTypes.js';
import ComparisonRow from './ComparisonRow.js';

/** A row for each of shots, in the metric that the player selects. */
export default function ShotsCard({ shots }) {
  const { t } = useTranslation();
  const { speedUnitLabel } = useSpeedFormat();
  const [metric, setMetric] = useState('qualityScore');
  if (shots.length === 0) return null;

  const options = SHOT_METRICS.map((value) => ({
    value, label: t(`compare:metric.${value}`, { speedUnitLabel }),
  }));
  return (
    <Card
      title={t('compare:shots')}
      accessory={<SelectChip label={t('compare:shotMetric')} options={options} value={metric} onChange={setMetric} />}
    >
      {shots.map(({ shotType, swingCounts, comparisonByMetric }) => (
        <ComparisonRow
          key={shotType}
          label={t(`terms:shotType.${shotType}`)}
          comparison={comparisonByMetric[metric]}
          swingCounts={swingCounts}
        />
      ))}
      {shots.some((shot) => shot.comparisonByMetric[metric].delta === null) && (
        <AppText variant="caption" color="textMuted">
          {t('compare:noDelta', { minSwingCount: MIN_CHANGE_SWING_COUNT })}
        </AppText>
      )}
    </Card>
  );
}

ShotsCard.propTypes = { shots: shotComparisonsPropType.isRequired };
