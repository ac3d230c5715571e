import { OWNER_PROFILE_ID } from '@tinless/core';
import Chance from 'chance';
import { createDemoPayload } from '../../dev/demoSeason/createDemoPayload.js';
import { createSwingPool } from '../../dev/demoSeason/swingPool.js';
import { importTestSession } from '../../test/factories/database.js';

const NOW_MS = Date.parse('2027-01-08T21:00:00Z');
const LONG_NAME = 'Alexandra Featherstonehaugh-Cholmondeley';
const MATCH_PLAN = {
  kind: 'match',
  profileId: OWNER_PROFILE_ID,
  skillLevel: 'intermediate',
  meanQuality: 0.6,
  startedAt: Date.parse('2027-01-08T18:30:00Z'),
  utcOffsetMinutes: 0,
};

async function importSparseSessions(database) {
  const chance = new Chance(1);
  const drawSwing = createSwingPool(chance, MATCH_PLAN.skillLevel);
  const { session, swings } = createDemoPayload({ chance, drawSwing }, MATCH_PLAN);
  const importSession = (id, options) => importTestSession(database, {
    id, startedAt: session.startedAt, heartRateSamples: session.heartRateSamples, ...options,
  });
  await importSession('unfinished', {
    gameScores: [[16, 14], [4, 6]], opponentName: LONG_NAME, swings: swings.slice(0, 200),
  });
  await importSession('score-only', {
    gameScores: [[11, 7], [9, 11], [12, 14], [11, 6], [10, 12]], swings: [],
  });
  await importSession('one-swing', {
    swings: swings.slice(0, 1), avgHeartRate: null, heartRateSamples: [], calories: null,
  });
  await importSession('no-swings', { swings: [] });
}

/** Preview options for a History that starts with matches, a drill and a practice. */
export const TYPICAL_SESSIONS = { demoWeekCount: 4, nowMs: NOW_MS };

/** Preview options for sessions that each lack something. */
export const SPARSE_SESSIONS = { prepareDatabase: importSparseSessions, nowMs: NOW_MS };

/** The History label of each of SPARSE_SESSIONS, by the name of its pictures. */
export const SPARSE_LABEL_BY_NAME = {
  unfinished: /Unfinished/,
  'score-only': /Lost 2–3/,
  'one-swing-no-heart-rate': /1 swing\b/,
  'no-swings': /^Practice.*No swings/,
};
