import { useTranslation } from 'react-i18next';
import { AppText } from '../../design-system/index.js';
import {
  formatGameScores, formatMatchResult, formatPlayerNames, formatRetirement, formatSwingCount,
  joinWithDots,
} from '../../utils/formatSessions.js';
import { sessionPropType } from './propTypes.js';
import QualityHeadline from './QualityHeadline.js';

function formatTopShot({ topShotType, drillType }, t) {
  if (!topShotType || drillType) return null;
  return t('labelledValue', { label: t('topShot'), value: t(`terms:shotType.${topShotType}`) });
}

export default function SessionHeadline({ session }) {
  const { t } = useTranslation();
  const playerNames = formatPlayerNames(session, t);
  const caption = session.matchResult
    ? joinWithDots([formatGameScores(session), formatRetirement(session, t)])
    : formatTopShot(session, t);
  return (
    <QualityHeadline
      session={session}
      qualityScore={session.qualityScore}
      title={formatMatchResult(session, t) ?? formatSwingCount(session.swingCount, t)}
    >
      {playerNames && <AppText variant="label">{playerNames}</AppText>}
      {Boolean(caption) && <AppText variant="caption" color="textMuted">{caption}</AppText>}
    </QualityHeadline>
  );
}

SessionHeadline.propTypes = { session: sessionPropType.isRequired };
