import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { Delta } from '../../design-system/index.js';
import { usePreviousQuality } from '../../hooks/useRecentSessions.js';
import { sessionPropType } from './propTypes.js';

/** qualityScore against the player's average before session, for shotType or for all shots. */
export default function AverageComparison({ session, qualityScore = null, shotType = null }) {
  const { t } = useTranslation();
  const { data: averageQuality = null } = usePreviousQuality(session, shotType);
  if (qualityScore === null || averageQuality === null) return null;
  const suffix = shotType
    ? t('session:average.shot', { shot: t(`terms:shotNoun.${shotType}`, { count: 1 }) })
    : t('session:average.session');
  return <Delta value={qualityScore - averageQuality} suffix={suffix} />;
}

AverageComparison.propTypes = {
  session: sessionPropType.isRequired,
  qualityScore: PropTypes.number,
  shotType: PropTypes.string,
};
