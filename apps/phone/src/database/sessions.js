import { nameSchema, notesSchema } from '@tinless/core';
import * as v from 'valibot';
import { getNameKey } from '../utils/getNameKey.js';
import { unlockAchievements } from './achievements.js';

const SESSION_PAGE_SIZE = 30;
const FIRST_PAGE_CURSOR = { startedAt: Number.MAX_SAFE_INTEGER, id: '' };

const SELECT_SESSIONS = `SELECT sessions.*,
  (SELECT name FROM profiles WHERE profiles.id = sessions.profileId) AS profileName FROM sessions`;

export function decodeSessionRow(row) {
  return { ...row, matchFormat: JSON.parse(row.matchFormat) };
}

/** Returns the session with its summary figures and profileName, or null for an unknown id. */
export async function getSession(database, sessionId) {
  const [row] = await database.executeSql(`${SELECT_SESSIONS} WHERE id = ?`, [sessionId]);
  return row ? decodeSessionRow(row) : null;
}

/**
 * Returns `{ sessions, nextCursor }`, newest first. A null profileId selects every profile,
 * a null cursor selects the first page, and nextCursor is null on the last page.
 */
export async function listSessionPage(database, { profileId = null, cursor = null } = {}) {
  const { startedAt, id } = cursor ?? FIRST_PAGE_CURSOR;
  const rows = await database.executeSql(
    `${SELECT_SESSIONS}
      WHERE startedAt <= ? AND (startedAt < ? OR id < ?) ${profileId ? 'AND profileId = ?' : ''}
      ORDER BY startedAt DESC, id DESC LIMIT ${SESSION_PAGE_SIZE + 1}`,
    [startedAt, startedAt, id, ...(profileId ? [profileId] : [])],
  );
  const sessions = rows.slice(0, SESSION_PAGE_SIZE).map(decodeSessionRow);
  if (rows.length <= SESSION_PAGE_SIZE) return { sessions, nextCursor: null };
  const lastSession = sessions[SESSION_PAGE_SIZE - 1];
  return { sessions, nextCursor: { startedAt: lastSession.startedAt, id: lastSession.id } };
}

export async function countSessionsImportedAfter(database, epochMs) {
  const [{ sessionCount }] = await database.executeSql(
    'SELECT COUNT(*) AS sessionCount FROM sessions WHERE importedAt > ?',
    [epochMs],
  );
  return sessionCount;
}

/** Awaits visitSession(session, visitedFraction) for every session, newest first, page by page. */
export async function visitSessions(database, visitSession) {
  const sessionCount = await countSessionsImportedAfter(database, 0);
  let visitedCount = 0;
  let cursor = null;
  do {
    const page = await listSessionPage(database, { cursor });
    for (const session of page.sessions) {
      visitedCount += 1;
      await visitSession(session, Math.min(1, visitedCount / sessionCount));
    }
    cursor = page.nextCursor;
  } while (cursor);
}

export async function updateSessionNotes(database, { sessionId, notes }) {
  await database.executeSql(
    'UPDATE sessions SET notes = ? WHERE id = ?',
    [v.parse(notesSchema, notes), sessionId],
  );
}

/** A null or blank opponentName removes the opponent. */
export async function updateSessionOpponent(database, { sessionId, opponentName }) {
  const name = opponentName?.trim() ? v.parse(nameSchema, opponentName) : null;
  await database.executeSql(
    'UPDATE sessions SET opponentName = ?, opponentKey = ? WHERE id = ?',
    [name, name && getNameKey(name), sessionId],
  );
}

export async function moveSession(database, { sessionId, profileId }) {
  await database.executeSql(
    'UPDATE sessions SET profileId = ?, originalProfileId = NULL WHERE id = ?',
    [profileId, sessionId],
  );
  await unlockAchievements(database, profileId);
}

/** Deletes the session. Foreign keys delete its children, and a trigger writes its tombstone. */
export async function deleteSession(database, sessionId) {
  await database.executeSql('DELETE FROM sessions WHERE id = ?', [sessionId]);
}
