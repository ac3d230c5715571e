import {
  cleanName, createListSchema, getNameKey, nameSchema, notesSchema, OWNER_PROFILE_ID, pointSchema,
  SESSION_LIMITS,
} from '@tinless/core';
import * as v from 'valibot';
import { pruneSeenAchievements } from './achievements.js';
import { createEditStatements } from './sessionEdits.js';
import { createStyleMoveStatement } from './styles.js';

const SESSION_PAGE_SIZE = 30;
const FIRST_PAGE_CURSOR = { startedAt: Number.MAX_SAFE_INTEGER, id: '' };

// CROSS JOIN fixes the join order, so that an index of sessions bounds the query.
const SELECT_SESSIONS = `SELECT sessions.*, profiles.name AS profileName, profiles.kind AS profileKind
  FROM sessions CROSS JOIN profiles ON profiles.id = sessions.profileId`;

export function decodeSessionRow(row) {
  return {
    ...row,
    playIntervals: JSON.parse(row.playIntervals),
    matchFormat: JSON.parse(row.matchFormat),
    gameScores: JSON.parse(row.gameScores),
    drill: JSON.parse(row.drill),
  };
}

/** Returns the session with its summary, profileName and profileKind, or null for an unknown id. */
export async function getSession(database, sessionId) {
  const [row] = await database.executeSql(`${SELECT_SESSIONS} WHERE sessions.id = ?`, [sessionId]);
  return row ? decodeSessionRow(row) : null;
}

/**
 * Returns `{ sessions, nextCursor }`, newest first. A null profileId or opponentName does not
 * filter, a null cursor selects the first page, and nextCursor is null on the last page.
 */
export async function listSessionPage(database, { profileId, opponentName, cursor } = {}) {
  const { startedAt, id } = cursor ?? FIRST_PAGE_CURSOR;
  const opponentKey = opponentName && getNameKey(opponentName);
  const filters = Object.entries({ profileId, opponentKey }).filter(([, value]) => value);
  const rows = await database.executeSql(
    `${SELECT_SESSIONS} WHERE startedAt <= ? AND (startedAt < ? OR sessions.id < ?)
      ${filters.map(([column]) => `AND ${column} = ?`).join(' ')}
      ORDER BY startedAt DESC, sessions.id DESC LIMIT ${SESSION_PAGE_SIZE + 1}`,
    [startedAt, startedAt, id, ...filters.map(([, value]) => value)],
  );
  const sessions = rows.slice(0, SESSION_PAGE_SIZE).map(decodeSessionRow);
  if (rows.length <= SESSION_PAGE_SIZE) return { sessions, nextCursor: null };
  const lastSession = sessions[SESSION_PAGE_SIZE - 1];
  return { sessions, nextCursor: { startedAt: lastSession.startedAt, id: lastSession.id } };
}

/** Awaits visitSession(session, visitedFraction) for every session, newest first, page by page. */
export async function visitSessions(database, visitSession) {
  const [{ sessionCount }] = await database.executeSql('SELECT COUNT(*) AS sessionCount FROM sessions');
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
  const session = { id: sessionId, notes: v.parse(notesSchema, notes) };
  await database.sqlBatch(createEditStatements('notesUpdatedAt', { session }));
}

/** A null or blank opponentName removes the opponent. */
export async function updateSessionOpponent(database, { sessionId, opponentName }) {
  const name = cleanName(opponentName ?? '');
  const session = { id: sessionId, opponentName: name && v.parse(nameSchema, name) };
  await database.sqlBatch(createEditStatements('opponentUpdatedAt', { session }));
}

/** Replaces the format, result, games and points of a match with the output of createMatchRows. */
export async function updateSessionMatch(database, {
  sessionId, matchFormat, matchResult, retiredPlayer, games, points,
}) {
  await database.sqlBatch(createEditStatements('matchUpdatedAt', {
    session: {
      id: sessionId, matchFormat, matchResult, retiredPlayer,
    },
    games,
    points: v.parse(createListSchema(pointSchema, SESSION_LIMITS.pointCount), points),
  }));
}

/** Runs statements that take sessionId out of its profile, which can withdraw achievements. */
async function removeFromProfile(database, sessionId, statements) {
  const session = await getSession(database, sessionId);
  if (!session) return;
  await database.sqlBatch(statements);
  await pruneSeenAchievements(database, session.profileId);
}

/** A move to the owner sets healthState to 'pending', unless the workout is already written. */
export function moveSession(database, { sessionId, profileId }) {
  return removeFromProfile(database, sessionId, [
    ...createEditStatements('profileUpdatedAt', { session: { id: sessionId, profileId } }),
    createStyleMoveStatement({ sessionId, profileId }),
    [
      "UPDATE sessions SET healthState = 'pending' WHERE id = ? AND profileId = ? AND healthState = 'skipped'",
      [sessionId, OWNER_PROFILE_ID],
    ],
  ]);
}

/** Foreign keys delete the session's children, and a trigger writes its tombstone. */
export function deleteSession(database, sessionId) {
  return removeFromProfile(database, sessionId, [['DELETE FROM sessions WHERE id = ?', [sessionId]]]);
}
