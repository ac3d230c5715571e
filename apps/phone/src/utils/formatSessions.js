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
  const { playedMs, swingCount } = session;
  return joinWithDots([
    formatSessionDate(session, dateStyle),
    t('common:minuteCount', { count: getDurationMinutes(playedMs) }),
    formatSwingCount(swingCount, t),
  ]);
}

/** Returns "Amira v Sam", "v Sam", "Amira" or null. It omits the owner's default name. */
export function formatPlayerNames({ profileKind, profileName, opponentName }, t) {
  const hasDefaultName = profileKind === 'owner' && profileName === t('terms:ownerProfileName');
  const parts = [!hasDefaultName && profileName, opponentName && t('session:versus', { opponentName })];
  return parts.filter(Boolean).join(' ') || null;
}

/** Adds a word joiner, U+2060, after each dash of text, so that no score breaks across lines. */
export function joinScores(text) {
  return text.replaceAll('–', '–\u2060');
}

/** Returns `[mine, theirs]`: the points of a match with one scored game, otherwise games won. */
export function getHeadlineScore({ gameScores, myGameCount, oppGameCount }) {
  return gameScores.length === 1 ? gameScores[0] : [myGameCount, oppGameCount];
}

/** Returns "Won 3–1" or "Lost 9–11", or null for a session without a matchResult. */
export function formatMatchResult(session, t) {
  if (!session.matchResult) return null;
  const [myGames, oppGames] = getHeadlineScore(session);
  return t(`terms:matchResult.${session.matchResult}`, { myGames, oppGames });
}

/** Returns "11–7 · 9–11", or null when getHeadlineScore already gives the only game's points. */
export function formatGameScores({ gameScores }) {
  if (gameScores.length < 2) return null;
  return joinScores(joinWithDots(gameScores.map((points) => formatScore(...points))));
}

/** Returns "Opponent retired", "You retired" or "Amira retired", or null when nobody did. */
export function formatRetirement({ retiredPlayer, profileKind, profileName }, t) {
  return retiredPlayer && t(`session:retired.${retiredPlayer}`, { context: profileKind, profileName });
}

/** Returns "11–7" for a game, or for the score after a rally. */
export function formatPoints({ myPoints, oppPoints }) {
  return formatScore(myPoints, oppPoints);
}
