import { convertSpeed, getDurationMinutes, getPlayedMs } from '@tinless/core';

/** Joins the phrases that are not null with a middle dot. */
export function joinPhrases(...phrases) {
  return phrases.filter(Boolean).join(' · ');
}

export function roundSpeed(speedKmh, speedUnit) {
  return Math.round(convertSpeed(speedKmh, speedUnit));
}

export function formatSpeed(speedKmh, speedUnit, t) {
  return t('speed', { speed: roundSpeed(speedKmh, speedUnit), unit: t(`terms:speedUnit.${speedUnit}`) });
}

export function formatCountdown(secondCount) {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

export function formatGameScore({ myPoints, oppPoints }) {
  return `${myPoints}–${oppPoints}`;
}

/** A single game has no game count, and shows its length in points. */
export function formatGameCount({ format: { bestOf, pointsToWin }, myGames, oppGames }, t) {
  if (bestOf === 1) return t('live.singleGame', { pointsToWin });
  return t('live.games', { myGames, oppGames });
}

/** Appends the chevron that marks a control which opens or switches a screen. */
export function formatLinkLabel(text) {
  return `${text} ›`;
}

export function formatPracticeKind({ drillType }, t) {
  if (!drillType) return t('terms:sessionKind.practice');
  return t('terms:sessionKind.drill', { shot: t(`terms:shotType.${drillType}`) });
}

/** Returns, for example, "412 swings · 48 min". */
export function formatSessionSize(data, t) {
  const minutes = getDurationMinutes(getPlayedMs(data));
  return joinPhrases(t('swingCount', { count: data.swings.length }), t('minuteCount', { minutes }));
}
