import { getDurationMinutes } from '@tinless/core';
import { getLocale } from './locale.js';

export const MISSING_VALUE = '–';

/** Returns value as a grouped integer ("1,186"), or a dash when value is null. */
export function formatNumber(value) {
  if (!Number.isFinite(value)) return MISSING_VALUE;
  return getLocale().numberFormat.format(Math.round(value));
}

/** Returns "11–7", for points, games or matches. */
export function formatScore(wonCount, lostCount) {
  return `${formatNumber(wonCount)}–${formatNumber(lostCount)}`;
}

/** Returns "Up 4" or "Down 2" for a non-zero delta. */
export function formatDelta(delta, t) {
  return t(delta > 0 ? 'common:delta.up' : 'common:delta.down', { amount: formatNumber(Math.abs(delta)) });
}

/** Returns durationMs as hours and minutes: "2:14". */
export function formatHoursAndMinutes(durationMs) {
  const minuteCount = getDurationMinutes(durationMs);
  return `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`;
}
