import { formatShotName } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { TipCard } from '../../design-system/index.js';
import { useMeasurementFormat } from '../../hooks/useMeasurementFormat.js';
import { formatSessionChange } from '../../utils/formatSessionChange.js';
import { changePropType } from '../session/propTypes.js';
import { comparisonPropType } from './comparePropTypes.js';

/** States one of comparison.changes: as a change when pairing is 'sameKind', else a difference. */
export default function ChangeCard({ comparison, change }) {
  const { t } = useTranslation();
  const { formatValue } = useMeasurementFormat(change.measurement);
  const { earlierSession, laterSession, pairing } = comparison;
  const title = pairing === 'sameKind'
    ? formatSessionChange(change, laterSession, t)
    : t(`compare:difference.${pairing}`);
  const body = t('compare:evidence', {
    context: pairing,
    shot: formatShotName(change, t),
    measurement: t(`compare:measurementNoun.${change.measurement}`),
    earlierName: earlierSession.profileName,
    laterName: laterSession.profileName,
    earlierValue: formatValue(change.earlier.mean),
    laterValue: formatValue(change.later.mean),
    earlierCount: change.earlier.swingCount,
    laterCount: change.later.swingCount,
  });
  return <TipCard icon="analytics" title={title} body={body} />;
}

ChangeCard.propTypes = {
  comparison: comparisonPropType.isRequired,
  change: changePropType.isRequired,
};
