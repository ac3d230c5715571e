import { getWeekIndex, OWNER_PROFILE_ID } from '@tinless/core';
import { loadAchievements, markAchievementsSeen } from '../../../apps/phone/src/database/achievements.js';
import { countChangedSessions, deleteAllData, getDatabaseSizeBytes } from '../../../apps/phone/src/database/backup.js';
import { loadComparison } from '../../../apps/phone/src/database/comparison.js';
import { connectDatabase } from '../../../apps/phone/src/database/connection.js';
import { MIGRATIONS } from '../../../apps/phone/src/database/migrations/index.js';
import { listOpponentRecords } from '../../../apps/phone/src/database/opponentRecords.js';
import { listPreviousMonthRows } from '../../../apps/phone/src/database/previousMonth.js';
import {
  createProfile, deleteProfile, renameProfile, resetProfileStyle, updateSkillLevel,
} from '../../../apps/phone/src/database/profiles.js';
import { isOwnBackup } from '../../../apps/phone/src/database/restore.js';
import {
  deleteSession, listSessionPage, moveSession, updateSessionMatch, updateSessionNotes,
  updateSessionOpponent,
} from '../../../apps/phone/src/database/sessions.js';
import { createInsertStatements } from '../../../apps/phone/src/database/statements.js';
import { loadStreak, loadWeekSummary } from '../../../apps/phone/src/database/weeks.js';
import { dumpDatabase, importTestSession, openTestDatabase } from '../../../test/factories/database.js';
import { createBackupBytes, openFileBytes } from '../../../test/factories/dataFiles.js';
import { createSessionRecord, createSwings } from '../../../test/factories/session.js';
import { readFixture } from '../../../test/fixtures/readFixture.js';
import { runProgressWorkload } from './progressWorkload.js';
import { runSyncWorkload } from './syncWorkload.js';

const NOW_MS = Date.parse('2027-01-06T18:30:00Z');
const WEEK_MS = 7 * 24 * 3600000;

/** Copies the version 2 fixture, which has the profile 'student', to database and migrates it. */
async function migrateReleasedData(database) {
  const fixture = await openTestDatabase(readFixture('database-v2.sqlite'));
  const statements = [...MIGRATIONS.slice(0, 2).flat(), 'PRAGMA user_version = 2', 'DELETE FROM profiles'];
  await database.sqlBatch(statements.map((sql) => [sql, []]));
  for (const tableName of ['profiles', 'sessions', 'heartRates', 'swings', 'games', 'points', 'tips', 'achievements']) {
    const rows = await fixture.executeSql(`SELECT * FROM ${tableName}`);
    await database.sqlBatch(createInsertStatements(tableName, Object.keys(rows[0]), rows));
  }
  const connection = await connectDatabase(async () => database);
  if (connection.kind !== 'ready') throw connection.error;
}

async function importSessions(database) {
  await createProfile(database, { id: 'new-student', name: 'Ben', nowMs: NOW_MS });
  for (const weeksAgo of [0, 2, 1, 5, 4]) {
    await importTestSession(database, {
      id: `week-${weeksAgo}`,
      startedAt: NOW_MS - weeksAgo * WEEK_MS,
      swings: createSwings(120, { score: 90 - weeksAgo, peakSpeed: 80.5 + weeksAgo }),
      gameScores: [[11, 7], [11, 9], [11, 2]],
      opponentName: 'Søren',
      healthState: 'pending',
    });
  }
  await importTestSession(database, { id: 'late', profileId: 'deleted-student' });
}

async function editData(database) {
  await updateSessionNotes(database, { sessionId: 'week-0', notes: "Didn't volley 🥶" });
  await updateSessionOpponent(database, { sessionId: 'week-2', opponentName: 'Sam' });
  await moveSession(database, { sessionId: 'week-1', profileId: 'student' });
  await deleteSession(database, 'week-4');
  const { session, ...matchRows } = createSessionRecord({ id: 'week-5', gameScores: [[3, 1]], retiredPlayer: 'me' });
  await updateSessionMatch(database, { ...session, ...matchRows, sessionId: session.id });
  await renameProfile(database, { profileId: 'student', name: 'Asha K' });
  await updateSkillLevel(database, { profileId: 'student', skillLevel: 'advanced', nowMs: NOW_MS });
  await resetProfileStyle(database, { profileId: 'student', nowMs: NOW_MS });
  await markAchievementsSeen(database, { profileId: 'student', codes: ['firstSession'] });
  await deleteProfile(database, 'late');
}

async function deleteAndRestore(database) {
  const backupBytes = await createBackupBytes(database);
  await deleteAllData(database);
  await importTestSession(database, { id: 'waiting', profileId: 'student' });
  await openFileBytes(database, backupBytes);
  // The second restore finds every session stored.
  await openFileBytes(database, backupBytes);
  await moveSession(database, { sessionId: 'week-0', profileId: 'student' });
  await openFileBytes(database, backupBytes, { profileId: 'new-student' });
}

async function readData(database) {
  const options = { profileId: OWNER_PROFILE_ID, weekIndex: getWeekIndex(NOW_MS, 0), speedUnit: 'kmh' };
  await loadWeekSummary(database, options);
  await loadWeekSummary(database, { ...options, profileId: null });
  await loadStreak(database, options);
  await loadAchievements(database, OWNER_PROFILE_ID);
  await listOpponentRecords(database, OWNER_PROFILE_ID);
  await listSessionPage(database, { ...options, opponentName: 'søren' });
  await loadComparison(database, { ...options, sessionId: 'week-0' });
  await listPreviousMonthRows(database, {
    ...options, startedAt: NOW_MS, isDrill: false, shotType: 'drive',
  });
  await isOwnBackup(database, []);
  await countChangedSessions(database, 1);
  await getDatabaseSizeBytes(database);
  await dumpDatabase(database);
}

/** Runs every query of the phone app on database, which must be empty. */
export async function runWorkload(database) {
  const steps = [
    migrateReleasedData, importSessions, runSyncWorkload, runProgressWorkload, editData,
    deleteAndRestore,
  ];
  for (const runStep of steps) {
    await runStep(database);
    await readData(database);
  }
}
