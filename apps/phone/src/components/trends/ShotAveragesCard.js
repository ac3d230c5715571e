import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { Card } from '../../design-system/index.js';
import { useMeasurementFormat } from '../../hooks/useMeasurementFormat.js';
import MeterRow from '../common/MeterRow.js';
import { trendPointPropType } from './trendPropTypes.js';
import { MAX_SCORE } from './trendSeries.js';

export default function ShotAveragesCard({ shotMeans, metric }) {
  const { t } = useTranslation();
  const { formatValue } = useMeasurementFormat(metric);
  const fullBarValue = Math.max(MAX_SCORE, ...shotMeans.map(({ mean }) => mean));

  return (
    <Card title={t('trends:history.byShot')}>
      {shotMeans.map(({ shotType, mean, swingCount }) => (
        <MeterRow
          key={shotType}
          label={t(`terms:shotType.${shotType}`)}
          labelNote={t('swingCount', { count: swingCount })}
          value={formatValue(mean)}
          fraction={mean / fullBarValue}
        />
      ))}
    </Card>
  );
}

ShotAveragesCard.propTypes = {
  shotMeans: PropTypes.arrayOf(trendPointPropType).isRequired,
  metric: PropTypes.string.isRequired,
};
