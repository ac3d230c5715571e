import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { Card } from '../../design-system/index.js';
import { useSpeedFormat } from '../../hooks/useSpeedFormat.js';
import { valueComparisonPropType } from './comparePropTypes.js';
import ComparisonRow from './ComparisonRow.js';

/** A row for each of comparisons. Renders nothing when there are none. */
export default function MetricsCard({ title, accessory = null, comparisons }) {
  const { t } = useTranslation();
  const { speedUnitLabel } = useSpeedFormat();
  if (comparisons.length === 0) return null;

  return (
    <Card title={title} accessory={accessory}>
      {comparisons.map((comparison) => (
        <ComparisonRow
          key={comparison.metric}
          label={t(`compare:metric.${comparison.metric}`, { speedUnitLabel })}
          comparison={comparison}
        />
      ))}
    </Card>
  );
}

MetricsCard.propTypes = {
  title: PropTypes.string.isRequired,
  accessory: PropTypes.string,
  comparisons: PropTypes.arrayOf(valueComparisonPropType).isRequired,
};
