import { MAX_NOTES_LENGTH } from '@tinless/core';
import { getSessionRecord } from '../../apps/phone/src/database/sessionRecords.js';
import { listSessionPage } from '../../apps/phone/src/database/sessions.js';
import { importTestSession } from '../../test/factories/database.js';
import { FIXED_NOW_MS } from '../../test/factories/time.js';
import { LONG_NAME } from './longName.js';

const SPARSE_STARTED_AT = Date.parse('2027-01-08T20:00:00Z');
const NOTE = 'Much better length on the backhand today. Next week: volleys, and getting back to the T after every shot.';

/** Adds sessions that reuse the swings and heart rate of the newest one in database. */
async function importSparseSessions(database) {
  const { sessions: [newestSession] } = await listSessionPage(database);
  const { session, swings } = await getSessionRecord(database, newestSession.id);
  const heartRateSamples = session.heartRateSamples
    .map(([timeMs, bpm]) => [timeMs - session.startedAt + SPARSE_STARTED_AT, bpm]);
  const importSession = (id, options) => importTestSession(database, {
    id, startedAt: SPARSE_STARTED_AT, heartRateSamples, ...options,
  });
  await importSession('unfinished', {
    gameScores: [[16, 14], [4, 6]],
    opponentName: LONG_NAME,
    swings: swings.slice(0, 200),
    notes: `${NOTE} `.repeat(5).slice(0, MAX_NOTES_LENGTH),
  });
  await importSession('single-game', {
    gameScores: [[13, 11]],
    format: { bestOf: 1 },
    swings: swings.slice(0, 80),
    notes: NOTE,
    heartRateSamples: [...heartRateSamples.slice(0, 20), ...heartRateSamples.slice(-20)],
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
export const TYPICAL_SESSIONS = { demoWeekCount: 4, nowMs: FIXED_NOW_MS };

/** Preview options for sessions that each lack something. */
export const SPARSE_SESSIONS = { ...TYPICAL_SESSIONS, prepareDatabase: importSparseSessions };

/** The History label of each of SPARSE_SESSIONS, by the name of its pictures. */
export const SPARSE_LABEL_BY_NAME = {
  unfinished: /Unfinished/,
  'single-game': /Won 13–11/,
  'score-only': /Lost 2–3/,
  'one-swing-no-heart-rate': /1 swing\b/,
  'no-swings': /^Practice.*No swings/,
};
