import { getGrade } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { AppText, Delta } from '../../design-system/index.js';
import { usePreviousQuality } from '../../hooks/useRecentSessions.js';
import { sessionPropType } from './propTypes.js';

/**
 * qualityScore against the player's average before session, for shotType or for all shots.
 * Without an average, it names the grade.
 */
export default function AverageComparison({ session, qualityScore = null, shotType = null }) {
  const { t } = useTranslation();
  const { data: averageQuality = null, isPending } = usePreviousQuality(session, shotType);
  if (qualityScore === null) return null;
  // A blank line keeps the headline from moving when the average arrives.
  if (isPending) return <AppText variant="label" aria-hidden>{' '}</AppText>;
  if (averageQuality === null) {
    const grade = getGrade(qualityScore);
    return (
      <AppText variant="label" color={grade}>
        {t('labelledValue', { label: t('quality'), value: t(`terms:grade.${grade}`) })}
      </AppText>
    );
  }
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
