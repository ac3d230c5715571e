import { getTargetZone, OWNER_PROFILE_ID } from '@tinless/core';
import moment from 'moment';
import { startFocus } from '../../apps/phone/src/database/focus.js';
import { createProfile } from '../../apps/phone/src/database/profiles.js';
import { createTestDatabase, importTestSession } from './database.js';
import { BACKHAND_FINISH } from './measurements.js';
import { createSwings } from './session.js';
import { createSessionOn } from './time.js';

const { min, max } = getTargetZone({ ...BACKHAND_FINISH, skillLevel: 'intermediate' });

/** Follow-through angles of a drive, relative to an intermediate's target zone. */
export const FINISH_DEGREES = {
  shortest: 2,
  short: min - 32,
  nearlyFull: min - 2,
  full: Math.round((min + max) / 2),
  long: max + 20,
};

export const MATCH = { gameScores: [[11, 5], [11, 6], [11, 7]] };
export const DRILL = { drillType: 'drive' };
export const STUDENT = { id: 'amira', name: 'Amira', nowMs: 1 };

export const FINISH_TIP = {
  shotType: 'drive',
  level: 'intermediate',
  text: 'Finish your backhand drive',
  code: 'followThrough',
  parameters: { strokeSide: 'backhand', swingCount: 20, faultCount: 20 },
};

export const FOCUS_STARTED_AT = Date.parse('2026-12-14T09:00Z');

/**
 * Returns the options of sessionCount sessions, two days apart from firstDate. Each has 20 backhand
 * drives with the follow-through FINISH_DEGREES[finish].
 */
export function createFinishSessions(sessionCount, firstDate, finish, overrides = {}) {
  const swings = createSwings(20, { strokeSide: 'backhand', followThroughDegrees: FINISH_DEGREES[finish] });
  return Array.from({ length: sessionCount }, (_, index) => {
    const date = moment.utc(firstDate).add(2 * index, 'days').format('YYYY-MM-DD');
    const id = [overrides.profileId, date].filter(Boolean).join('-');
    return createSessionOn(date, 75, { id, swings, ...overrides });
  });
}

/** Starts a focus on BACKHAND_FINISH at FOCUS_STARTED_AT, for the owner by default. */
export function startFinishFocus(database, overrides = {}) {
  return startFocus(database, {
    profileId: OWNER_PROFILE_ID, subject: BACKHAND_FINISH, nowMs: FOCUS_STARTED_AT, ...overrides,
  });
}

/** Returns a database with the profile STUDENT and sessions, as options of importTestSession. */
export async function createDatabaseWithStudent(sessions = []) {
  const database = await createTestDatabase();
  await createProfile(database, STUDENT);
  for (const session of sessions) await importTestSession(database, session);
  return database;
}
