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

/** Returns whether session is a single game, or a match that stopped during game 1. */
function isHeadlinedByPoints({
  matchFormat, gameScores, myGameCount, oppGameCount,
}) {
  return gameScores.length === 1 && (matchFormat.bestOf === 1 || myGameCount + oppGameCount === 0);
}

/** Returns the player's and the opponent's games won, or points when isHeadlinedByPoints. */
export function getHeadlineScore(session) {
  const { gameScores, myGameCount, oppGameCount } = session;
  return isHeadlinedByPoints(session) ? gameScores[0] : [myGameCount, oppGameCount];
}

/** Returns "Won 3–1", "Lost 9–11" or "Won 1–2 ret.", or null without a matchResult. */
export function formatMatchResult(session, t) {
  if (!session.matchResult) return null;
  const [myGames, oppGames] = getHeadlineScore(session);
  const result = t(`terms:matchResult.${session.matchResult}`, { myGames, oppGames });
  return session.retiredPlayer ? t('session:retiredResult', { result }) : result;
}

/** Returns "11–7 · 9–11", or an empty string when getHeadlineScore already gives the points. */
export function formatGameScores(session) {
  if (isHeadlinedByPoints(session)) return '';
  return joinScores(joinWithDots(session.gameScores.map((points) => formatScore(...points))));
}

/** Returns "Opponent retired", "You retired" or "Amira retired", or null when nobody did. */
export function formatRetirement({ retiredPlayer, profileKind, profileName }, t) {
  return retiredPlayer && t(`session:retired.${retiredPlayer}`, { context: profileKind, profileName });
}

/** Returns "11–7" for a game, or for the score after a rally. */
export function formatPoints({ myPoints, oppPoints }) {
  return formatScore(myPoints, oppPoints);
}
