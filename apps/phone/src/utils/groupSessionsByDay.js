import { getDayIndex, groupBy } from '@tinless/core';

/** Returns SectionList sections, latest day first. Each session uses its utcOffsetMinutes. */
export function groupSessionsByDay(sessions) {
  const sessionsByDayIndex = groupBy(
    sessions,
    (session) => getDayIndex(session.startedAt, session.utcOffsetMinutes),
  );
  return [...sessionsByDayIndex]
    .sort(([firstDayIndex], [secondDayIndex]) => secondDayIndex - firstDayIndex)
    .map(([dayIndex, data]) => ({ key: String(dayIndex), data }));
}
