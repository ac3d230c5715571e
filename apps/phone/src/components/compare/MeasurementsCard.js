import { compareValues } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { Card } from '../../design-system/index.js';
import { useSpeedFormat } from '../../hooks/useSpeedFormat.js';
import { formatShotName } from '../../utils/formatChanges.js';
import { changePropType } from '../session/propTypes.js';
import ComparisonRow from './ComparisonRow.js';

/** A row for each of changes. Only ChangeCard rates a change, so every delta here is neutral. */
export default function MeasurementsCard({ changes }) {
  const { t } = useTranslation();
  const { speedUnit, speedUnitLabel } = useSpeedFormat();
  if (changes.length === 0) return null;

  return (
    <Card title={t('compare:measurements')}>
      {changes.map(({
        measurement, earlier, later, ...shot
      }) => {
        const metric = measurement === 'peakSpeed' ? 'avgSpeed' : measurement;
        const values = compareValues(metric, [earlier.mean, later.mean], speedUnit);
        const label = `${formatShotName(shot, t)}\n${t(`compare:metric.${metric}`, { speedUnitLabel })}`;
        return (
          <ComparisonRow
            key={label}
            label={label}
            comparison={{ ...values, isNeutral: true }}
            swingCounts={[earlier.swingCount, later.swingCount]}
          />
        );
      })}
    </Card>
  );
}

MeasurementsCard.propTypes = { changes: PropTypes.arrayOf(changePropType).isRequired };
