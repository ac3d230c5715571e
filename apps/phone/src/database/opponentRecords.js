import { getNameKey } from '../utils/getNameKey.js';
import { decodeSessionRow } from './sessions.js';

const NO_LIMIT = -1;
const LATEST_MATCH_COUNT = 20;

/** Returns up to maxCount records against named opponents, most recently played first. */
export function listOpponentRecords(database, profileId, maxCount = NO_LIMIT) {
  return database.executeSql(
    `SELECT * FROM opponentRecords WHERE profileId = ?
      ORDER BY lastPlayedAt DESC LIMIT CAST(? AS INTEGER)`,
    [profileId, maxCount],
  );
}

/** Returns the record against opponentName with its latest sessions, or null without a match. */
export async function loadHeadToHead(database, { profileId, opponentName }) {
  const parameters = [profileId, getNameKey(opponentName)];
  const [record] = await database.executeSql(
    'SELECT * FROM opponentRecords WHERE profileId = ? AND opponentKey = ?',
    parameters,
  );
  if (!record) return null;
  const rows = await database.executeSql(
    `SELECT * FROM sessions WHERE profileId = ? AND opponentKey = ?
      ORDER BY startedAt DESC LIMIT ${LATEST_MATCH_COUNT}`,
    parameters,
  );
  return { record, sessions: rows.map(decodeSessionRow) };
}
