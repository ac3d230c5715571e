import { countMatchRallies, getDurationMinutes, GRADES } from '@tinless/core';
import { formatSessionDate } from '../../utils/formatDates.js';
import { formatNumber, formatScore } from '../../utils/formatNumbers.js';
import {
  formatGameScores, formatSessionKind, getHeadlineScore, joinWithDots,
} from '../../utils/formatSessions.js';

const MAX_FIGURE_COUNT = 3;

/** Rounds the running total, not each share, so that the percentages add up to 100. */
function listGradeShares({ swingCount, greenCount, yellowCount }, t) {
  if (swingCount === 0) return [];
  const green = Math.round((greenCount / swingCount) * 100);
  const greenAndYellow = Math.round(((greenCount + yellowCount) / swingCount) * 100);
  const percentByGrade = { green, yellow: greenAndYellow - green, red: 100 - greenAndYellow };
  return GRADES.map((grade) => (
    t('share:gradeShare', { percent: percentByGrade[grade], grade: t(`terms:grade.${grade}`) })
  ));
}

function getHeadline(session, minuteCount, t) {
  if (session.matchResult) {
    return {
      overline: t(`share:result.${session.matchResult}`),
      headline: formatScore(...getHeadlineScore(session)),
      caption: joinWithDots([formatGameScores(session), session.retiredPlayer && t('share:byRetirement')]),
    };
  }
  const hasQuality = session.qualityScore !== null;
  return {
    overline: formatSessionKind(session, t),
    headline: formatNumber(hasQuality ? session.qualityScore : minuteCount),
    caption: hasQuality ? t('share:swingQuality') : t('share:minutesOnCourt', { count: minuteCount }),
  };
}

/** Returns the first three figures that the session has and its headline does not show. */
function listFigures(record, minuteCount, t) {
  const { session } = record;
  const { qualityScore, topShotType, swingCount } = session;
  const isMatch = session.matchResult !== null;
  const hasSwings = swingCount > 0;
  const { rallyCount, wonCount } = countMatchRallies(record);
  const createFigure = (label, value) => ({ label, value: formatNumber(value) });
  return [
    isMatch && hasSwings && createFigure(t('quality'), qualityScore),
    topShotType && { label: t('topShot'), value: t(`terms:shotType.${topShotType}`) },
    hasSwings && createFigure(t('session:figure.swings', { count: swingCount }), swingCount),
    rallyCount > 0 && createFigure(t('share:ralliesWon', { count: wonCount }), wonCount),
    rallyCount > 0 && createFigure(t('share:rallies', { count: rallyCount }), rallyCount),
    (isMatch || hasSwings) && { label: t('onCourt'), value: t('minuteCount', { count: minuteCount }) },
  ].filter(Boolean).slice(0, MAX_FIGURE_COUNT);
}

/** Returns the text and grade counts of a session record's card. It holds no name or note. */
export function createCardContent(record, t) {
  const { session } = record;
  const { greenCount, yellowCount, redCount } = session;
  const minuteCount = getDurationMinutes(session.playedMs);
  return {
    date: formatSessionDate(session, 'dayMonthYear'),
    ...getHeadline(session, minuteCount, t),
    gradeCounts: { greenCount, yellowCount, redCount },
    gradeShares: listGradeShares(session, t),
    figures: listFigures(record, minuteCount, t),
  };
}
