import { MIN_BEST_QUALITY_SWING_COUNT } from '@tinless/core';
import { formatSessionDate } from '../../utils/formatDates.js';

/** Returns `{ title, goal, status, spokenLabel }`. status is the date earned, or the progress. */
export function formatAchievement({
  code, target, progress, unlockedAt, utcOffsetMinutes,
}, t) {
  const isLocked = unlockedAt === null;
  const text = {
    title: t(`trends:achievement.${code}.title`, { target }),
    goal: t(`trends:achievement.${code}.goal`, { target, swingCount: MIN_BEST_QUALITY_SWING_COUNT }),
    status: isLocked
      ? t('trends:achievements.progress', { progress, target })
      : formatSessionDate({ startedAt: unlockedAt, utcOffsetMinutes }, 'dayMonth'),
  };
  const spokenLabel = isLocked
    ? t('trends:achievements.spokenLocked', text)
    : t('trends:achievements.spokenUnlocked', text);
  return { ...text, spokenLabel };
}
