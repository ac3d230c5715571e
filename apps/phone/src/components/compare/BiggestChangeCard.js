import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { TipCard } from '../../design-system/index.js';

/** Words change as a sentence, or says why there is none. */
export default function BiggestChangeCard({ change = null, hasSwings }) {
  const { t } = useTranslation();
  if (!hasSwings) {
    return <TipCard icon="information-circle" title={t('compare:noSwings.title')} body={t('compare:noSwings.body')} />;
  }
  if (!change) return <TipCard title={t('compare:noChange.title')} body={t('compare:noChange.body')} />;

  const { earlierValue, laterValue, component } = change;
  const direction = change.delta > 0 ? 'up' : 'down';
  return (
    <TipCard
      title={t('compare:biggestChange.title', { shots: t(`terms:shotNoun.${change.shotType}`, { count: 2 }) })}
      body={t(`compare:biggestChange.${direction}.${component}`, { earlierValue, laterValue })}
    />
  );
}

BiggestChangeCard.propTypes = {
  change: PropTypes.shape({
    shotType: PropTypes.string.isRequired,
    component: PropTypes.string.isRequired,
    earlierValue: PropTypes.number.isRequired,
    laterValue: PropTypes.number.isRequired,
    delta: PropTypes.number.isRequired,
  }),
  hasSwings: PropTypes.bool.isRequired,
};
