import { getDayIndex } from '@tinless/core';

/** Returns SectionList sections, latest day first. Each session uses its utcOffsetMinutes. */
export function groupSessionsByDay(sessions) {
  const sessionsByDayIndex = new Map();
  for (const session of sessions) {
    const dayIndex = getDayIndex(session.startedAt, session.utcOffsetMinutes);
    if (!sessionsByDayIndex.has(dayIndex)) sessionsByDayIndex.set(dayIndex, []);
    sessionsByDayIndex.get(dayIndex).push(session);
  }
  return [...sessionsByDayIndex]
    .sort(([firstDayIndex], [secondDayIndex]) => secondDayIndex - firstDayIndex)
    .map(([dayIndex, data]) => ({ key: String(dayIndex), data }));
}
