import { getPlayedMs } from '@tinless/core';
import { formatDate, formatSessionDate } from '../../utils/formatDates.js';
import { formatSessionDetails, formatSessionTitle, joinWithDots } from '../../utils/formatSessions.js';

function describeSessionRange(sessions, t) {
  if (sessions.length === 0) return t('data:restore.noSessions');
  const sortedSessions = [...sessions].sort((first, second) => first.startedAt - second.startedAt);
  const firstDate = formatSessionDate(sortedSessions[0], 'dayMonthYear');
  const lastDate = formatSessionDate(sortedSessions[sessions.length - 1], 'dayMonthYear');
  const values = { count: sessions.length, firstDate, lastDate };
  return firstDate === lastDate ? t('data:restore.sessionsOnDate', values) : t('data:restore.sessionsInRange', values);
}

/** Returns the backup's owner profile with a null name if it was never set, or null if damaged. */
export function getBackupOwner({ profiles }) {
  const owner = profiles.find(({ kind }) => kind === 'owner');
  return owner ? { ...owner, name: owner.nameUpdatedAt > 0 ? owner.name : null } : null;
}

/** Returns the owner's name, creation date, session count and date range of a backup's contents. */
export function describeBackup(contents, t) {
  const name = getBackupOwner(contents)?.name;
  const date = formatDate(contents.createdAt, 'dayMonthYear');
  const studentCount = contents.profiles.filter(({ kind }) => kind === 'student').length;
  return [
    name ? t('data:restore.savedBy', { name, date }) : t('data:restore.savedOn', { date }),
    describeSessionRange(contents.sessions, t),
    studentCount > 0 && t('data:restore.otherPlayers', { count: studentCount }),
  ].filter(Boolean).join('\n');
}

export function describeSharedSession({ session, swings }, t) {
  const summary = { ...session, swingCount: swings.length, playedMs: getPlayedMs(session) };
  return joinWithDots([formatSessionTitle(summary, t), formatSessionDetails(summary, 'dayMonth', t)]);
}
