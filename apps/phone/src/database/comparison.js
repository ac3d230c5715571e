import { compareSessions, countMatchRallies, selectCounterpart } from '@tinless/core';
import { listGames, listPoints } from './matchRows.js';
import { decodeSessionRow, getSession, listSessionPage } from './sessions.js';

/** Bounds the rows read on each side of a session, whatever the length of the history. */
const MAX_CANDIDATE_COUNT = 30;

/** Returns the player's nearest sessions before and after session, with swings if it has any. */
async function listNearbySessions(database, { profileId, startedAt, swingCount }) {
  const listSessions = (operator, direction) => database.executeSql(
    `SELECT * FROM sessions WHERE profileId = ? AND startedAt ${operator} ? AND swingCount >= ?
      ORDER BY startedAt ${direction} LIMIT ${MAX_CANDIDATE_COUNT}`,
    [profileId, startedAt, Math.min(1, swingCount)],
  );
  return [...await listSessions('<=', 'DESC'), ...await listSessions('>', 'ASC')].map(decodeSessionRow);
}

/** Returns the session to compare with until one is chosen, or null when there is no other. */
async function findDefaultCounterpart(database, session) {
  const counterpart = selectCounterpart(session, await listNearbySessions(database, session))
    ?? selectCounterpart(session, (await listSessionPage(database)).sessions);
  return counterpart && getSession(database, counterpart.id);
}

async function addSummaries(database, session) {
  const listRows = (tableName) => (
    database.executeSql(`SELECT * FROM ${tableName} WHERE sessionId = ?`, [session.id])
  );
  const games = await listGames(database, session.id);
  const points = await listPoints(database, session.id);
  return {
    ...session,
    ...countMatchRallies({ session, games, points }),
    shotSummaries: await listRows('shotSummaries'),
    measurementRows: await listRows('measurementSummaries'),
  };
}

/**
 * Returns the result of compareSessions, or null when there are not two sessions to compare.
 * A null or unknown otherSessionId selects a default counterpart.
 */
export async function loadComparison(database, { sessionId, otherSessionId = null, speedUnit }) {
  const session = await getSession(database, sessionId);
  if (!session) return null;
  const chosenSession = otherSessionId && await getSession(database, otherSessionId);
  const otherSession = chosenSession ?? await findDefaultCounterpart(database, session);
  if (!otherSession) return null;
  const sessionPair = await Promise.all(
    [otherSession, session].map((row) => addSummaries(database, row)),
  );
  return compareSessions(sessionPair, speedUnit);
}
