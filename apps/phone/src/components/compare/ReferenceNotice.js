import { useTranslation } from 'react-i18next';
import { TipCard } from '../../design-system/index.js';
import { useMeasurementFormat } from '../../hooks/useMeasurementFormat.js';
import { comparisonPropType } from './comparePropTypes.js';

/** Explains each of comparison.referenceChanges, which must not be empty. */
export default function ReferenceNotice({ comparison }) {
  const { t } = useTranslation();
  const { formatValue: formatSpeed } = useMeasurementFormat('peakSpeed');
  const { earlierSession, laterSession, referenceChanges } = comparison;
  const formatValues = (change) => (change.kind === 'speed' ? {
    // Speeds 1 km/h apart can be the same figure in mph.
    context: formatSpeed(change.earlierSpeed) === formatSpeed(change.laterSpeed) ? 'slight' : undefined,
    shots: t(`terms:shotNoun.${change.shotType}`, { count: 2 }),
    earlierValue: formatSpeed(change.earlierSpeed),
    laterValue: formatSpeed(change.laterSpeed),
  } : {
    earlierValue: t(`terms:skillLevel.${earlierSession.skillLevel}`),
    laterValue: t(`terms:skillLevel.${laterSession.skillLevel}`),
  });
  const reasons = referenceChanges
    .map((change) => t(`compare:reference.${change.kind}.body`, formatValues(change)));
  return (
    <TipCard
      icon="podium"
      title={t(`compare:reference.${referenceChanges[0].kind}.title`)}
      body={[...reasons, t('compare:reference.consequence')].join(' ')}
    />
  );
}

ReferenceNotice.propTypes = { comparison: comparisonPropType.isRequired };
