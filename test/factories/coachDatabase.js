import { OWNER_PROFILE_ID } from '@tinless/core';
import { createProfile, renameProfile } from '../../apps/phone/src/database/profiles.js';
import { createTestDatabase, importTestSession, markAllAchievementsSeen } from './database.js';

export const COACH_MATCH_OPTIONS = {
  id: 'match',
  startedAt: Date.parse('2027-01-06T18:30:00Z'),
  utcOffsetMinutes: 60,
  gameScores: [[11, 1], [11, 0], [11, 2]],
  opponentName: 'Søren',
  notes: 'Cold court 🥶\nVolleyed more',
  tips: [{
    shotType: 'drive',
    level: 'intermediate',
    text: 'Push through',
    code: 'followThrough',
    parameters: {
      strokeSide: 'forehand', swingCount: 3, faultCount: 3, successCount: 0, componentScore: 75, speed: 80, referenceSpeed: 80,
    },
  }],
  profileState: {
    skillLevel: 'advanced',
    skillLevelUpdatedAt: Date.parse('2027-01-06T18:00:00Z'),
  },
};

/** Returns a database with the owner's won match, 'match', and a student's 'practice'. */
export async function createCoachDatabase() {
  const database = await createTestDatabase();
  await renameProfile(database, { profileId: OWNER_PROFILE_ID, name: 'Zoë' });
  await createProfile(database, {
    id: 'student', name: 'Asha', skillLevel: 'beginner', nowMs: Date.parse('2027-01-04T09:00:00Z'),
  });
  await importTestSession(database, COACH_MATCH_OPTIONS);
  await importTestSession(database, {
    id: 'practice', profileId: 'student', startedAt: Date.parse('2027-01-05T10:00:00Z'),
  });
  await markAllAchievementsSeen(database);
  return database;
}
