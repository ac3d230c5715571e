import { compareSessions } from '@tinless/core';
import { getSession, listSessionPage } from './sessions.js';

/**
 * Returns the session to compare with until one is chosen. In order of preference: the player's
 * previous session of the same kind, their previous session, their latest, anyone's latest.
 */
async function findDefaultCounterpart(database, session) {
  const { profileId, kind, drillType } = session;
  for (const filter of [{ profileId, cursor: session }, { profileId }, {}]) {
    const page = await listSessionPage(database, filter);
    const candidates = page.sessions.filter(({ id }) => id !== session.id);
    if (candidates.length > 0) {
      const isSameKind = (other) => other.kind === kind && other.drillType === drillType;
      return candidates.find(isSameKind) ?? candidates[0];
    }
  }
  return null;
}

async function addShotsAndGames(database, session) {
  const shotSummaries = await database.executeSql(
    'SELECT * FROM shotSummaries WHERE sessionId = ?',
    [session.id],
  );
  const games = await database.executeSql(
    'SELECT myPoints, oppPoints FROM games WHERE sessionId = ?',
    [session.id],
  );
  return { ...session, shotSummaries, games };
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
    [otherSession, session].map((row) => addShotsAndGames(database, row)),
  );
  return compareSessions(sessionPair, speedUnit);
}
