import { convertSpeed, formatTip, getDurationMinutes } from '@tinless/core';

/** Leaves room for the level beside the name on the smallest screen. */
const MAX_SHORT_NAME_LENGTH = 7;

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

export function shortenName(name) {
  const characters = [...name.split(' ')[0]];
  if (characters.length <= MAX_SHORT_NAME_LENGTH) return characters.join('');
  return `${characters.slice(0, MAX_SHORT_NAME_LENGTH - 1).join('')}…`;
}

/** Returns tip's cue, after the name of its shot unless that is shownShotType. */
export function formatCue(tip, { t, speedUnit, shownShotType = null }) {
  const { cue } = formatTip(tip, { t, speedUnit });
  if (tip.shotType === shownShotType) return cue;
  return t('live.shotCue', { shot: t(`terms:shotType.${tip.shotType}`), cue });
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
