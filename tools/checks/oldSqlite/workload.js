import { getWeekIndex, OWNER_PROFILE_ID } from '@tinless/core';
import { markAchievementsSeen } from '../../../apps/phone/src/database/achievements.js';
import { deleteAllData } from '../../../apps/phone/src/database/backup.js';
import { loadComparison } from '../../../apps/phone/src/database/comparison.js';
import { connectDatabase } from '../../../apps/phone/src/database/connection.js';
import { listOpponentRecords, loadHeadToHead } from '../../../apps/phone/src/database/opponentRecords.js';
import {
  createProfile, deleteProfile, renameProfile, resetProfileStyle, updateSkillLevel,
} from '../../../apps/phone/src/database/profiles.js';
import {
  deleteSession, moveSession, updateSessionNotes, updateSessionOpponent,
} from '../../../apps/phone/src/database/sessions.js';
import { loadTrendHistory, loadTrends } from '../../../apps/phone/src/database/trends.js';
import { loadWeekSummary } from '../../../apps/phone/src/database/weeks.js';
import { writePendingWorkouts } from '../../../apps/phone/src/services/sync/writePendingWorkouts.js';
import { dumpDatabase, importTestSession } from '../../../test/factories/database.js';
import { createBackupBytes, openFileBytes } from '../../../test/factories/dataFiles.js';
import { createSwings } from '../../../test/factories/session.js';
import { createFakeHealth } from '../../../test/health.fake.js';

const NOW_MS = Date.parse('2027-01-06T18:30:00Z');
const WEEK_MS = 7 * 24 * 3600000;

/** The weeks arrive out of order, so that the triggers join streaks and redate achievements. */
async function importSessions(database) {
  await createProfile(database, { id: 'student', name: 'Asha', nowMs: NOW_MS });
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
  await writePendingWorkouts({ database, health: createFakeHealth() });
}

async function editData(database) {
  await updateSessionNotes(database, { sessionId: 'week-0', notes: "Didn't volley 🥶" });
  await updateSessionOpponent(database, { sessionId: 'week-2', opponentName: 'Sam' });
  await moveSession(database, { sessionId: 'week-1', profileId: 'student' });
  await deleteSession(database, 'week-4');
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
}

async function readData(database) {
  const options = {
    profileId: OWNER_PROFILE_ID, rangeName: 'fourWeeks', weekIndex: getWeekIndex(NOW_MS, 0), speedUnit: 'kmh',
  };
  await loadWeekSummary(database, options);
  await loadTrends(database, options);
  await loadTrendHistory(database, { ...options, metric: 'avgSpeed', shotType: null });
  await loadTrendHistory(database, { ...options, metric: 'qualityScore', shotType: 'drive' });
  await listOpponentRecords(database, OWNER_PROFILE_ID);
  await loadHeadToHead(database, { ...options, opponentName: 'søren' });
  await loadComparison(database, { ...options, sessionId: 'week-0' });
  await dumpDatabase(database);
}

/** Runs every query of the phone app on database, which must be empty. */
export async function runWorkload(database) {
  const connection = await connectDatabase(async () => database);
  if (connection.kind !== 'ready') throw connection.error;
  for (const writeData of [importSessions, editData, deleteAndRestore]) {
    await writeData(database);
    await readData(database);
  }
}
