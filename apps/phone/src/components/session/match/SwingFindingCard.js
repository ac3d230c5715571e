import { formatShotName } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { TipCard } from '../../../design-system/index.js';
import { useMeasurementFormat } from '../../../hooks/useMeasurementFormat.js';
import { changePropType } from '../propTypes.js';

export default function SwingFindingCard({ finding: { code, change, ...gameIndexes } }) {
  const { t } = useTranslation();
  const { formatValue } = useMeasurementFormat(change.measurement);
  const title = t(`session:finding.swing.${change.measurement}.${change.status}`, {
    shot: formatShotName(change, t),
    earlierValue: formatValue(change.earlier.mean),
    laterValue: formatValue(change.later.mean),
  });
  const body = t(`session:finding.sample.${code}`, {
    ...gameIndexes, earlierCount: change.earlier.swingCount, laterCount: change.later.swingCount,
  });
  return <TipCard icon="stats-chart" title={title} body={body} />;
}

SwingFindingCard.propTypes = {
  finding: PropTypes.shape({
    code: PropTypes.string.isRequired,
    change: changePropType.isRequired,
  }).isRequired,
};
