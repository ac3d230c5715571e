import { getDurationMinutes } from '@tinless/core';
import { formatSessionDate } from './formatDates.js';
import { formatScore } from './formatNumbers.js';

/** Joins the non-empty parts with middle dots, none of which can start a line. */
export function joinWithDots(parts) {
  return parts.filter(Boolean).join('\u00A0· ');
}

/** Returns "Match", "Practice" or "Drive drill". */
export function formatSessionKind({ kind, drillType }, t) {
  if (drillType) return t('terms:sessionKind.drill', { shot: t(`terms:shotType.${drillType}`) });
  return t(`terms:sessionKind.${kind}`);
}

/** Returns "Match v Sam" for a named opponent, otherwise the session's kind. */
export function formatSessionTitle(session, t) {
  const { opponentName } = session;
  return opponentName ? t('common:matchAgainst', { opponentName }) : formatSessionKind(session, t);
}

/** Returns "Fri 8 Jan · 18:30". */
export function formatSessionStart(session) {
  return joinWithDots([formatSessionDate(session, 'weekdayDayMonth'), formatSessionDate(session, 'time')]);
}

/** Returns "412 swings" or "No swings". */
export function formatSwingCount(swingCount, t) {
  return swingCount > 0 ? t('common:swingCount', { count: swingCount }) : t('common:noSwings');
}

/** Returns "18:30 · 48 min · 412 swings", with the start formatted in dateStyle. */
export function formatSessionDetails(session, dateStyle, t) {
  const { startedAt, endedAt, swingCount } = session;
  return joinWithDots([
    formatSessionDate(session, dateStyle),
    t('common:minuteCount', { count: getDurationMinutes(endedAt - startedAt) }),
    formatSwingCount(swingCount, t),
  ]);
}

/** Returns "Won 3–1", or null for a session without a matchResult. */
export function formatMatchResult({ matchResult, myGameCount, oppGameCount }, t) {
  if (!matchResult) return null;
  return t(`terms:matchResult.${matchResult}`, { myGames: myGameCount, oppGames: oppGameCount });
}

/** Returns "11–7" for a game, or for the score after a rally. */
export function formatPoints({ myPoints, oppPoints }) {
  return formatScore(myPoints, oppPoints);
}

/** Returns "11–7 · 9–11". A word joiner after each dash keeps a score on one line. */
export function formatGameScores(games) {
  return joinWithDots(games.map(formatPoints)).replaceAll('–', '–\u2060');
}
