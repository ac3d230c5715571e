import {
  beforeEach, describe, expect, it, vi,
} from 'vitest';
import { createProfile } from '../../../apps/phone/src/database/profiles.js';
import { getSession, moveSession } from '../../../apps/phone/src/database/sessions.js';
import { createSyncingPhone } from '../../factories/syncService.js';

let database;
let health;
let sendSession;
let syncService;
let logError;

beforeEach(async () => {
  logError = vi.fn();
  ({
    database, health, sendSession, syncService,
  } = await createSyncingPhone({ logError }));
  await createProfile(database, { id: 'student', name: 'Asha', nowMs: 1 });
});

async function moveAndPush(profileId) {
  await moveSession(database, { sessionId: 'a', profileId });
  await syncService.pushChanges('kmh');
}

describe('a health workout', () => {
  it('is written once when a sync and a push overlap', async () => {
    sendSession('a', { healthState: 'pending' });

    await Promise.all([syncService.syncNow(), syncService.pushChanges('kmh')]);

    expect(health.writtenSessionIds).toEqual(['a']);
    expect(await getSession(database, 'a')).toMatchObject({ healthState: 'written', healthWorkoutId: 'workout-a' });
  });

  it('stays pending when access is denied', async () => {
    health.setPermissionStatus('denied');
    sendSession('a', { healthState: 'pending' });

    await syncService.syncNow();

    expect(await getSession(database, 'a')).toMatchObject({ healthState: 'pending', healthWorkoutId: null });
  });

  it('is written once access is granted', async () => {
    health.setPermissionStatus('undetermined');
    sendSession('a', { healthState: 'pending' });
    await syncService.syncNow();
    await health.requestPermission();

    await syncService.syncNow();

    expect(health.writtenSessionIds).toEqual(['a']);
  });

  it('is retried after a failure', async () => {
    health.setFailing(true);
    sendSession('a', { healthState: 'pending' });
    await syncService.syncNow();
    health.setFailing(false);

    await syncService.syncNow();

    expect(health.writtenSessionIds).toEqual(['a']);
  });

  it('has its failure logged', async () => {
    const error = new Error('Health Connect is updating');
    vi.spyOn(health, 'writeWorkout').mockRejectedValueOnce(error);
    sendSession('a', { healthState: 'pending' });

    await syncService.syncNow();

    expect(logError.mock.calls).toEqual([['health.writeWorkout', error]]);
  });

  it.each([
    ['a student played', { profileId: 'student', healthState: 'pending' }],
    ['the watch wrote its own', { healthState: 'written', healthWorkoutId: 'from-watch' }],
  ])('is not written when %s', async (_, options) => {
    sendSession('a', options);

    await syncService.syncNow();

    expect(health.writtenSessionIds).toEqual([]);
  });

  it('is written for a session moved to the owner', async () => {
    sendSession('a', { profileId: 'student', healthState: 'skipped' });
    await syncService.syncNow();

    await moveAndPush('owner');

    expect(health.writtenSessionIds).toEqual(['a']);
  });

  it('is not written again for a session moved away and back', async () => {
    sendSession('a', { healthState: 'pending' });
    await syncService.syncNow();

    await moveAndPush('student');
    await moveAndPush('owner');

    expect(health.writtenSessionIds).toEqual(['a']);
  });
});
