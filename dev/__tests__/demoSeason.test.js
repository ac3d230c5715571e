import { beforeAll, expect, it } from 'vitest';
import { getDayIndex, listTaughtShots, OWNER_PROFILE_ID } from '@tinless/core';
import { loadFocusOverview } from '../../apps/phone/src/database/focusAssessments.js';
import { listProfileSummaries } from '../../apps/phone/src/database/profileSummaries.js';
import { listSessionPage } from '../../apps/phone/src/database/sessions.js';
import { getPlayerStyle } from '../../apps/phone/src/database/styleSnapshots.js';
import { loadTrendsOverview } from '../../apps/phone/src/database/trendsOverview.js';
import { createTestDatabase } from '../../test/factories/database.js';
import { BACKHAND_FINISH } from '../../test/factories/measurements.js';
import { FIXED_NOW_MS } from '../../test/factories/time.js';
import { importDemoSeason } from '../demoSeason/index.js';

const IMPORT_TIMEOUT_MS = 120000;

let database;

beforeAll(async () => {
  database = await createTestDatabase();
  await importDemoSeason(database, { nowMs: FIXED_NOW_MS });
}, IMPORT_TIMEOUT_MS);

it.each(['fourWeeks', 'threeMonths'])('shows a better backhand finish over %s', async (rangeName) => {
  const { progress } = await loadTrendsOverview(database, {
    profileId: OWNER_PROFILE_ID, rangeName, sessionFilter: 'all', dayIndex: getDayIndex(FIXED_NOW_MS, 0),
  });

  expect(progress.changes[0]).toMatchObject({ ...BACKHAND_FINISH, rating: 'better' });
});

it('gives the owner a focus that is better in matches', async () => {
  const { assessment } = await loadFocusOverview(database, OWNER_PROFILE_ID);

  expect(assessment.status).toBe('betterInMatches');
});

it('gives the students different focus statuses', async () => {
  const [, ...students] = await listProfileSummaries(database);

  expect(Object.fromEntries(students.map(({ name, assessment }) => [name, assessment?.status])))
    .toEqual({ Amira: 'reached', 'Sam J': 'steady', 'Sam K': 'tooEarly' });
});

it('includes single games', async () => {
  const { sessions } = await listSessionPage(database, { profileId: OWNER_PROFILE_ID });

  expect(sessions.map((session) => session.matchFormat?.bestOf)).toContain(1);
});

it('teaches the shot of the focus drill', async () => {
  const taughtShots = listTaughtShots(await getPlayerStyle(database, OWNER_PROFILE_ID));

  expect(taughtShots).toContainEqual(expect.objectContaining({ shotType: 'drive', strokeSide: 'backhand' }));
});
