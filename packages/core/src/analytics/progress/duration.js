const MS_PER_MINUTE = 60000;

/** Returns durationMs in whole minutes. Any positive duration counts as at least one. */
export function getDurationMinutes(durationMs) {
  return durationMs > 0 ? Math.max(1, Math.round(durationMs / MS_PER_MINUTE)) : 0;
}

/** Returns the total length of a session's playIntervals in milliseconds. */
export function getPlayedMs({ playIntervals }) {
  return playIntervals.reduce((totalMs, [startMs, endMs]) => totalMs + endMs - startMs, 0);
}
