import { useTranslation } from 'react-i18next';
import { AppText } from '../../design-system/index.js';
import { usePlayerNames } from '../../hooks/usePlayerNames.js';
import { formatGameScores, formatMatchResult, formatSwingCount } from '../../utils/formatSessions.js';
import { insightsPropType, sessionPropType } from './propTypes.js';
import QualityHeadline from './QualityHeadline.js';

function formatTopShot({ topShotType, drillType }, t) {
  if (!topShotType || drillType) return null;
  return t('labelledValue', { label: t('topShot'), value: t(`terms:shotType.${topShotType}`) });
}

export default function SessionHeadline({ session, insights = null }) {
  const { t } = useTranslation();
  const playerNames = usePlayerNames(session);
  const caption = insights ? formatGameScores(insights.games) : formatTopShot(session, t);
  return (
    <QualityHeadline
      session={session}
      qualityScore={session.qualityScore}
      title={formatMatchResult(session, t) ?? formatSwingCount(session.swingCount, t)}
    >
      {playerNames && <AppText variant="label">{playerNames}</AppText>}
      {caption && <AppText variant="caption" color="textMuted">{caption}</AppText>}
    </QualityHeadline>
  );
}

SessionHeadline.propTypes = { session: sessionPropType.isRequired, insights: insightsPropType };
