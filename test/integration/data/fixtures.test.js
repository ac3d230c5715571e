import { readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { connectDatabase } from '../../../apps/phone/src/database/connection.js';
import { getSessionRecord } from '../../../apps/phone/src/database/sessionRecords.js';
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

describe('every released format still opens', () => {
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

describe('released migrations are never edited', () => {
  it.each(listFixtures('database'))('%s migrates to the schema of a new database', async (fileName) => {
    const { database } = await connectFixture(fileName);

    expect(await readSchema(database)).toEqual(await readSchema(await createTestDatabase()));
  });
});
