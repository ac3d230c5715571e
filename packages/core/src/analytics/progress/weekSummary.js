import { sum } from 'simple-statistics';
import { DAYS_PER_WEEK, getDayIndex } from './calendar.js';

/** Returns the totals of one week's sessions. playedDays holds seven booleans, Monday first. */
export function summarizeWeek(sessions) {
  const weekdayIndexes = sessions.map(
    (session) => getDayIndex(session.startedAt, session.utcOffsetMinutes) % DAYS_PER_WEEK,
  );
  return {
    sessionCount: sessions.length,
    durationMs: sum(sessions.map((session) => session.playedMs)),
    swingCount: sum(sessions.map((session) => session.swingCount)),
    playedDays: Array.from({ length: DAYS_PER_WEEK }, (_, index) => weekdayIndexes.includes(index)),
  };
}
