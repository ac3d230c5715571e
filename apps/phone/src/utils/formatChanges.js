import { formatShotName } from '@tinless/core';

/** Returns the i18next options that select a key's `_student` form when playerName is set. */
export function getPlayerOptions(playerName) {
  return playerName ? { context: 'student', name: playerName } : {};
}

/** Returns "Backhand drive · finish". */
export function formatSubject(subject, t) {
  return t('trends:subject', {
    shot: formatShotName(subject, t), measurement: t(`trends:shortMeasurement.${subject.measurement}`),
  });
}

/** Formats a change for which hasChanged is true. rating is the result of rateChange. */
export function formatChangeHeadline(change, { t, rating, playerName }) {
  const shot = t(`coaching:sideShot.${change.strokeSide}`, {
    shot: t(`terms:shotNoun.${change.shotType}`, { count: 1 }),
  });
  return t(`trends:change.${change.measurement}.${change.status}`, {
    context: rating, shot: t('trends:playerShot', { ...getPlayerOptions(playerName), shot }),
  });
}
