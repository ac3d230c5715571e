import {
  createMatchRows, createStyleContribution, GRADING_VERSION, OWNER_PROFILE_ID, retirePlayer,
  setScore,
} from '@tinless/core';
import { updateSessionMatch } from '../../apps/phone/src/database/sessions.js';
import { createInheritedStyleStatements } from '../../apps/phone/src/database/styles.js';
import { createCoachDatabase } from './coachDatabase.js';
import { importTestSession } from './database.js';
import { startFinishFocus } from './focus.js';
import { playMatch } from './match.js';
import { createSwings } from './session.js';

const STARTED_AT = Date.parse('2027-01-02T10:00:00Z');
const MINUTE_MS = 60000;

function importPausedDrill(database) {
  return importTestSession(database, {
    id: 'drill',
    startedAt: STARTED_AT,
    playIntervals: [[0, 10], [25, 40]]
      .map((interval) => interval.map((minuteCount) => STARTED_AT + minuteCount * MINUTE_MS)),
    drillType: 'drive',
    drill: {
      strokeSide: 'forehand', measurement: 'followThroughDegrees', setCount: 3, setSize: 20,
    },
  });
}

async function importRetiredGame(database) {
  const options = { id: 'retired', gameScores: [[2, 1]], format: { bestOf: 1 } };
  await importTestSession(database, { ...options, startedAt: STARTED_AT });
  const score = { gameIndex: 1, myPoints: 7, oppPoints: 4 };
  const match = retirePlayer(setScore(playMatch(options.gameScores, options), score, STARTED_AT), 'opp');
  await updateSessionMatch(database, { sessionId: 'retired', ...createMatchRows(match, 'retired') });
}

function addInheritedStyle(database) {
  const contribution = createStyleContribution({
    swings: createSwings(2), drillType: null, gradingVersion: GRADING_VERSION,
  });
  return database.sqlBatch(createInheritedStyleStatements(OWNER_PROFILE_ID, [{
    sessionKeys: [1], learnedAt: STARTED_AT, includesVersion1Sessions: false, contribution,
  }]));
}

/** Returns createCoachDatabase() plus every other kind of row that a backup holds. */
export async function createFullDatabase() {
  const database = await createCoachDatabase();
  await importPausedDrill(database);
  await importRetiredGame(database);
  await addInheritedStyle(database);
  await startFinishFocus(database);
  return database;
}
