import { getDurationMinutes } from '@tinless/core';
import { formatSessionDate } from './formatDates.js';

/** Joins the non-empty parts with middle dots. */
export function joinWithDots(parts) {
  return parts.filter(Boolean).join(' · ');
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

/** Returns "18:30 · 48 min · 412 swings", with the start formatted in dateStyle. */
export function formatSessionDetails(session, dateStyle, t) {
  const { startedAt, endedAt, swingCount } = session;
  return joinWithDots([
    formatSessionDate(session, dateStyle),
    t('common:minuteCount', { count: getDurationMinutes(endedAt - startedAt) }),
    swingCount > 0 ? t('common:swingCount', { count: swingCount }) : t('common:noSwings'),
  ]);
}

/** Returns "Won 3–1", or null for a session without a matchResult. */
export function formatMatchResult({ matchResult, myGameCount, oppGameCount }, t) {
  if (!matchResult) return null;
  return t(`terms:matchResult.${matchResult}`, { myGames: myGameCount, oppGames: oppGameCount });
}

/** Returns "11–7 · 9–11". */
export function formatGameScores(games) {
  return joinWithDots(games.map((game) => `${game.myPoints}–${game.oppPoints}`));
}
