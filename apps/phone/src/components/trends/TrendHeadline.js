import { useTranslation } from 'react-i18next';
import { Figure } from '../../design-system/index.js';
import { useMeasurementFormat } from '../../hooks/useMeasurementFormat.js';
import { trendPropType } from './trendPropTypes.js';

export default function TrendHeadline({ trend }) {
  const { t } = useTranslation();
  const { value, unit } = useMeasurementFormat(trend.metric).getFigure(trend.mean);
  const label = t('trends:average', {
    context: trend.metric, metric: t(`trends:shortMeasurement.${trend.metric}`),
  });
  return <Figure size="large" label={label} value={value} unit={unit} />;
}

TrendHeadline.propTypes = { trend: trendPropType.isRequired };
