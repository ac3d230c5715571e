import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { Card } from '../../design-system/index.js';
import { useSpeedFormat } from '../../hooks/useSpeedFormat.js';
import { valueComparisonPropType } from './comparePropTypes.js';
import ComparisonRow from './ComparisonRow.js';

/** A row for each of comparisons. Renders nothing when there are none. */
export default function MetricsCard({ title, swingCounts = null, comparisons }) {
  const { t } = useTranslation();
  const { speedUnitLabel } = useSpeedFormat();
  if (comparisons.length === 0) return null;

  const accessory = swingCounts
    && t('compare:sample', { earlierCount: swingCounts[0], laterCount: swingCounts[1] });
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
  swingCounts: PropTypes.arrayOf(PropTypes.number),
  comparisons: PropTypes.arrayOf(valueComparisonPropType).isRequired,
};
