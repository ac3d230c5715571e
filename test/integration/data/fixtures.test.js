import { readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { connectDatabase } from '../../../apps/phone/src/database/connection.js';
import { getLatestFocus } from '../../../apps/phone/src/database/focus.js';
import { getSessionRecord } from '../../../apps/phone/src/database/sessionRecords.js';
import { listInheritedStyles } from '../../../apps/phone/src/database/styles.js';
import { createTestDatabase, importPayloadText, openTestDatabase } from '../../factories/database.js';
import { openFileBytes } from '../../factories/dataFiles.js';
import { readFixture } from '../../fixtures/readFixture.js';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../../fixtures');

const connectFixture = (fileName) => connectDatabase(() => openTestDatabase(readFixture(fileName)));
const readSchema = (database) => database.executeSql('SELECT name, sql FROM sqlite_master ORDER BY name');

function listFixtures(formatName) {
  const fileNames = readdirSync(FIXTURE_DIRECTORY).filter((name) => name.startsWith(`${formatName}-v`));
  if (fileNames.length === 0) throw new Error(`No fixture has the formatName "${formatName}"`);
  return fileNames;
}

function expectFixtureMatch(record) {
  expect(record).toMatchObject({
    session: { matchResult: 'won', opponentName: 'Søren', notes: 'Cold court 🥶\nVolleyed more' },
    swings: Array(3).fill({ type: 'drive', score: 75, peakSpeed: 80 }),
    games: [{ oppPoints: 1 }, { oppPoints: 0 }, { oppPoints: 2 }],
    points: Array(36).fill({ undone: false }),
    tips: [{ text: 'Push through' }],
  });
}

describe('opening a fixture', () => {
  it.each(listFixtures('database'))('%s', async (fileName) => {
    const { database } = await connectFixture(fileName);

    expectFixtureMatch(await getSessionRecord(database, 'match'));
  });

  it.each(listFixtures('payload'))('%s', async (fileName) => {
    const database = await createTestDatabase();

    await importPayloadText(database, readFixture(fileName).toString());

    expectFixtureMatch(await getSessionRecord(database, 'match'));
  });

  it.each(listFixtures('backup'))('%s', async (fileName) => {
    const database = await createTestDatabase();

    await openFileBytes(database, readFixture(fileName));

    expectFixtureMatch(await getSessionRecord(database, 'match'));
  });

  it.each(listFixtures('session'))('%s', async (fileName) => {
    const { record } = await openFileBytes(await createTestDatabase(), readFixture(fileName));

    expectFixtureMatch(record);
  });
});

async function restoreFixture(fileName) {
  const database = await createTestDatabase();
  await openFileBytes(database, readFixture(fileName));
  return { database };
}

describe.each([
  ['database-v12.sqlite', connectFixture], ['backup-v2.jsonl', restoreFixture],
])('%s', (fileName, openFixture) => {
  it.each([
    ['a drill with a pause', (database) => getSessionRecord(database, 'drill'), {
      session: { playedMs: 25 * 60000, gradingVersion: 2, drill: { setCount: 3 } },
      swings: Array(3).fill({ followThroughDegrees: 90 }),
    }],
    ['a retirement after a set score', (database) => getSessionRecord(database, 'retired'), {
      session: { retiredPlayer: 'opp', gameScores: [[7, 4]] },
      points: [...Array(3).fill({ kind: 'rally' }), { kind: 'setScore' }],
    }],
    ['a focus', (database) => getLatestFocus(database, 'owner'), { measurement: 'followThroughDegrees' }],
    ['an inherited style', (database) => listInheritedStyles(database, 'owner'), [{ sessionKeys: [1] }]],
  ])('holds %s', async (_, readValue, expectedValue) => {
    const { database } = await openFixture(fileName);

    expect(await readValue(database)).toMatchObject(expectedValue);
  });
});

describe('the migrations', () => {
  it.each(listFixtures('database'))('%s migrates to the schema of a new database', async (fileName) => {
    const { database } = await connectFixture(fileName);

    expect(await readSchema(database)).toEqual(await readSchema(await createTestDatabase()));
  });
});
