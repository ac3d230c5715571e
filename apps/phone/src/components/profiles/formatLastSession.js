import { DAYS_PER_WEEK, getDayIndex } from '@tinless/core';
import { formatSessionDate } from '../../utils/formatDates.js';

const MAX_RELATIVE_WEEK_COUNT = 8;

/** Returns "Played today", "Played Saturday", "Played 3 weeks ago" or "Played 4 Mar". */
export function formatLastSession(session, currentDayIndex, t) {
  if (!session) return t('profiles:lastSession.none');
  const dayCount = currentDayIndex - getDayIndex(session.startedAt, session.utcOffsetMinutes);
  const weekCount = Math.floor(dayCount / DAYS_PER_WEEK);
  if (dayCount === 0) return t('profiles:lastSession.today');
  if (dayCount === 1) return t('profiles:lastSession.yesterday');
  if (weekCount > 0 && weekCount <= MAX_RELATIVE_WEEK_COUNT) {
    return t('profiles:lastSession.weeksAgo', { count: weekCount });
  }
  return t('profiles:lastSession.date', {
    date: formatSessionDate(session, weekCount === 0 ? 'weekday' : 'dayMonth'),
  });
}
