import { convertSpeed, getDurationMinutes } from '@tinless/core';

export function joinPhrases(firstPhrase, secondPhrase) {
  return `${firstPhrase} · ${secondPhrase}`;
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

export function formatGameCount({ myGames, oppGames }, t) {
  return t('live.games', { myGames, oppGames });
}

export function formatProfileName(profile, t) {
  return profile.name ?? t('terms:ownerProfileName');
}

export function formatPracticeKind({ drillType }, t) {
  if (!drillType) return t('terms:sessionKind.practice');
  return t('terms:sessionKind.drill', { shot: t(`terms:shotType.${drillType}`) });
}

/** Returns, for example, "412 swings · 48 min". */
export function formatSessionSize(log, t) {
  const minutes = getDurationMinutes(log.getEndTimeMs() - log.data.startedAt);
  return joinPhrases(t('swingCount', { count: log.data.swings.length }), t('minuteCount', { minutes }));
}
