import {
  beforeEach, describe, expect, it, vi,
} from 'vitest';
import { listSeenAchievementCodes, loadAchievements } from '../../../apps/phone/src/database/achievements.js';
import { connectDatabase } from '../../../apps/phone/src/database/connection.js';
import { MIGRATIONS } from '../../../apps/phone/src/database/migrations/index.js';
import { listProfiles } from '../../../apps/phone/src/database/profiles.js';
import { getSession } from '../../../apps/phone/src/database/sessions.js';
import { getPlayerStyle } from '../../../apps/phone/src/database/styleSnapshots.js';
import { dumpDatabase, openTestDatabase } from '../../factories/database.js';
import { readFixture } from '../../fixtures/readFixture.js';

const openVersion2Database = () => openTestDatabase(readFixture('database-v2.sqlite'));

let database;
beforeEach(async () => { database = await openVersion2Database(); });

const migrateDatabase = (onProgress) => connectDatabase(async () => database, onProgress);

async function readSchemaTokens(schemaDatabase) {
  const rows = await schemaDatabase.executeSql('SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name');
  return rows.map(({ sql }) => sql.replace(/\s+/g, ' '));
}

it('creates the schema of version 2 with the first two migrations', async () => {
  const newDatabase = await openTestDatabase();

  await newDatabase.sqlBatch(MIGRATIONS.slice(0, 2).flat().map((sql) => [sql]));

  expect(await readSchemaTokens(newDatabase)).toEqual(await readSchemaTokens(database));
});

describe('migrating a version 2 database', () => {
  it('keeps each session’s duration and grading version', async () => {
    await migrateDatabase();

    expect(await getSession(database, 'match'))
      .toMatchObject({ playedMs: 40 * 60000, gradingVersion: 1, qualityScore: 75 });
  });

  it('replaces a rounded avgSpeed with the mean of the swings', async () => {
    await database.executeSql('UPDATE swings SET peakSpeed = 68.4 + (position = 0) * 0.2');
    await database.executeSql('UPDATE sessions SET avgSpeed = 68.5');

    await migrateDatabase();

    expect((await getSession(database, 'match')).avgSpeed).toBeCloseTo(68.467, 3);
  });

  it('computes meanScore', async () => {
    await migrateDatabase();

    expect(await getSession(database, 'match')).toMatchObject({ meanScore: 75 });
  });

  it('stores measurement summaries', async () => {
    await migrateDatabase();

    expect(await database.executeSql("SELECT swingCount, mean FROM measurementSummaries WHERE measurement = 'peakSpeed'"))
      .toEqual(Array(2).fill({ swingCount: 3, mean: 80 }));
  });

  it('derives each profile’s style from its sessions', async () => {
    await migrateDatabase();

    expect((await getPlayerStyle(database, 'student')).baselines).toMatchObject([{ n: 3, meanSpeed: 80 }]);
  });

  it('computes opponentKey again', async () => {
    await database.executeSql("UPDATE sessions SET opponentName = 'O’Neil', opponentKey = 'o’neil'");

    await migrateDatabase();

    expect(await getSession(database, 'match')).toMatchObject({ opponentKey: "o'neil" });
  });

  it('keeps isNew of each achievement', async () => {
    await database.executeSql("UPDATE achievements SET isNew = 1 WHERE code = 'firstWin'");

    await migrateDatabase();

    const { unlocked } = await loadAchievements(database, 'owner');
    expect(unlocked.filter(({ isNew }) => isNew)).toMatchObject([{ code: 'firstWin' }]);
  });

  it('drops the seen codes that only a moved session had earned', async () => {
    await database.executeSql("UPDATE sessions SET profileId = CASE id WHEN 'match' THEN 'student' ELSE 'owner' END");

    await migrateDatabase();

    expect(await listSeenAchievementCodes(database, 'owner')).toEqual(['firstSession']);
  });

  it('keeps importedAt', async () => {
    await database.executeSql('UPDATE sessions SET importedAt = 1234');

    await migrateDatabase();

    expect(await getSession(database, 'match')).toMatchObject({ importedAt: 1234 });
  });

  it.each([
    ['unassigned', 'generated', 0],
    ['unassigned', 'practice', 5000],
    ['student', 'user-created', 5000],
  ])('sets kind %s for a profile named Unassigned with id %s and skillLevelUpdatedAt %i', async (kind, id, updatedAt) => {
    await database.executeSql(
      "INSERT INTO profiles (id, name, skillLevel, skillLevelUpdatedAt, createdAt) VALUES (?, 'Unassigned', 'beginner', ?, 1)",
      [id, updatedAt],
    );

    await migrateDatabase();

    expect((await listProfiles(database)).at(-1)).toMatchObject({ id, kind });
  });

  it('converts no session at the next launch', async () => {
    await migrateDatabase();
    const onProgress = vi.fn();

    await migrateDatabase(onProgress);

    expect(onProgress).not.toHaveBeenCalled();
  });

  const FIXTURE_SESSION_COUNT = 2;
  const batchIndexes = [...Array(MIGRATIONS.length - 2 + FIXTURE_SESSION_COUNT).keys()];

  it.each(batchIndexes)('gives the same rows when transaction %i fails before its commit', async (failingIndex) => {
    let batchIndex = -1;
    const failingDatabase = {
      ...database,
      sqlBatch(statements) {
        batchIndex += 1;
        return database.sqlBatch(batchIndex === failingIndex ? [...statements, ['FAIL']] : statements);
      },
    };
    const expected = await connectDatabase(openVersion2Database);
    expect(await connectDatabase(async () => failingDatabase)).toMatchObject({ kind: 'failed' });

    await migrateDatabase();

    expect(await dumpDatabase(database)).toEqual(await dumpDatabase(expected.database));
  });
});
