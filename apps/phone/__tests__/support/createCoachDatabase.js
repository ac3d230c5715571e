import { createTestDatabase, importTestSession } from '../../../../test/factories/database.js';
import { createProfile } from '../../src/database/profiles.js';

/** Returns a database with the owner's practice and two lob drills of Amira, a beginner. */
export async function createCoachDatabase() {
  const database = await createTestDatabase();
  await createProfile(database, {
    id: 'amira', name: 'Amira', skillLevel: 'beginner', nowMs: 1,
  });
  const baselines = [{
    shotType: 'lob', meanSpeed: 40, meanScore: 70, n: 6,
  }];
  const drill = { profileId: 'amira', drillType: 'lob', profileState: { baselines } };
  await importTestSession(database, { id: 'practice' });
  await importTestSession(database, { id: 'drill-1', ...drill });
  await importTestSession(database, { id: 'drill-2', ...drill });
  return database;
}
