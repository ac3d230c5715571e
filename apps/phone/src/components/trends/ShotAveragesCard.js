import { isNeutralMetric } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { Card } from '../../design-system/index.js';
import { formatNumber } from '../../utils/formatNumbers.js';
import MeterRow from '../common/MeterRow.js';
import { MAX_SCORE } from './trendSeries.js';

/** Each shot type's average over the range, and its change on the period before. */
export default function ShotAveragesCard({ comparisons }) {
  const { t } = useTranslation();
  const fullBarValue = Math.max(MAX_SCORE, ...comparisons.map(({ laterValue }) => laterValue));

  return (
    <Card title={t('trends:history.byShot')}>
      {comparisons.map(({
        shotType, metric, laterValue, delta,
      }) => (
        <MeterRow
          key={shotType}
          label={t(`terms:shotType.${shotType}`)}
          value={formatNumber(laterValue)}
          delta={delta}
          isNeutral={isNeutralMetric(metric, shotType)}
          fraction={laterValue / fullBarValue}
        />
      ))}
    </Card>
  );
}

ShotAveragesCard.propTypes = {
  comparisons: PropTypes.arrayOf(PropTypes.shape({
    shotType: PropTypes.string.isRequired,
    metric: PropTypes.string.isRequired,
    laterValue: PropTypes.number.isRequired,
    delta: PropTypes.number,
  })).isRequired,
};
