import { upgradeSessionRecordToVersion2 } from '@tinless/core';
import { pruneAllSeenAchievements } from './achievements.js';
import { createRecordStatements, getSessionRecord } from './sessionRecords.js';
import { listChildRows } from './statements.js';

async function getVersion1Record(database, sessionId) {
  const listRows = (tableName) => listChildRows(database, { tableName, columns: ['*'] }, sessionId);
  const points = await listRows('releasedPoints');
  return {
    ...await getSessionRecord(database, sessionId),
    swings: await listRows('releasedSwings'),
    points: points.map((point) => ({ ...point, kind: 'rally', change: null })),
  };
}

/**
 * Rewrites each session stored by database version 2 as the importer stores it now, because SQL
 * cannot derive its measurements and style. Each session has its own transaction, so an
 * interrupted run resumes and needs little free storage. onProgress receives a fraction, 0 to 1.
 */
export async function convertReleasedSessions(database, onProgress) {
  const sessions = await database.executeSql('SELECT id FROM sessions WHERE sessionKey IS NULL');
  for (const [index, { id }] of sessions.entries()) {
    onProgress(index / sessions.length);
    const record = upgradeSessionRecordToVersion2(await getVersion1Record(database, id));
    await database.sqlBatch([['DELETE FROM sessions WHERE id = ?', [id]], ...createRecordStatements(record)]);
  }
  // Version 2 kept an achievement after its sessions were moved or deleted.
  if (sessions.length > 0) await pruneAllSeenAchievements(database);
}
