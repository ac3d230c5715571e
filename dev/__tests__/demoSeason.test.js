import { expect, it } from 'vitest';
import { createTestDatabase } from '../../test/factories/database.js';
import { FIXED_NOW_MS } from '../../test/factories/time.js';
import { importDemoSeason } from '../demoSeason/index.js';

it('fills the database with matches and practices', async () => {
  const database = await createTestDatabase();

  await importDemoSeason(database, { weekCount: 2, nowMs: FIXED_NOW_MS });

  expect(await database.executeSql('SELECT DISTINCT kind FROM sessions ORDER BY kind'))
    .toEqual([{ kind: 'match' }, { kind: 'practice' }]);
});
