import { listTaughtShots } from '@tinless/core';
import {
  afterEach, beforeEach, describe, expect, it, vi,
} from 'vitest';
import { deleteAllData } from '../../../apps/phone/src/database/backup.js';
import { resetProfileStyle } from '../../../apps/phone/src/database/profiles.js';
import { deleteSession, moveSession } from '../../../apps/phone/src/database/sessions.js';
import { importTestSession } from '../../factories/database.js';
import { createBackupBytes, openFileBytes } from '../../factories/dataFiles.js';
import { createDevices } from '../../factories/devices.js';
import { LAUNCH_EPOCH_MS } from '../../factories/watch.js';

const DAY_MS = 24 * 3600000;
const TEN_YEARS_MS = 3653 * DAY_MS;

let devices;
let watch;
let database;

beforeEach(async () => {
  vi.setSystemTime(LAUNCH_EPOCH_MS + DAY_MS);
  devices = await createDevices();
  ({ watch } = devices);
  database = devices.getDatabase();
  await devices.addStudent('junior');
  await devices.syncDevices();
});

afterEach(() => vi.useRealTimers());

async function syncPractice(swingCount) {
  const sessionId = await watch.savePractice(swingCount);
  await devices.syncDevices();
  return sessionId;
}

async function moveAndSync(sessionId, profileId) {
  await moveSession(database, { sessionId, profileId });
  await devices.syncDevices();
}

const resetOwnerStyle = () => resetProfileStyle(database, { profileId: 'owner', nowMs: Date.now() });

describe('a moved session', () => {
  it('takes its swings to the other profile’s baselines', async () => {
    await syncPractice(2);
    const sessionId = await syncPractice(3);

    await moveAndSync(sessionId, 'junior');

    expect([watch.countSwings(), watch.countSwings('junior')]).toEqual([2, 3]);
  });

  it('takes its drill examples to the other profile', async () => {
    const sessionId = await watch.saveDrill('drop', 6);
    const learnedStyle = watch.getStyle();
    await devices.syncDevices();

    await moveAndSync(sessionId, 'junior');

    expect(watch.getStyle('junior')).toEqual(learnedStyle);
  });

  it('leaves a profile that it was first moved to', async () => {
    const sessionId = await syncPractice(3);
    await moveAndSync(sessionId, 'junior');

    await moveAndSync(sessionId, 'owner');

    expect([watch.countSwings(), watch.countSwings('junior')]).toEqual([3, 0]);
  });
});

describe('a deleted session', () => {
  it('leaves no baseline when it was the only one', async () => {
    await deleteSession(database, await syncPractice(3));

    await devices.syncDevices();

    expect(watch.getStyle().baselines).toEqual([]);
  });

  it('counts again when a backup is restored after Delete all data', async () => {
    await syncPractice(3);
    const backupBytes = await createBackupBytes(database);
    await deleteAllData(database);
    await devices.syncDevices();

    await openFileBytes(database, backupBytes);
    await devices.syncDevices();

    expect(watch.countSwings()).toBe(3);
  });
});

describe('a new watch', () => {
  it('adds its first session to the phone’s', async () => {
    await syncPractice(5);
    const newWatch = await devices.replaceWatches();
    await newWatch.savePractice(3);

    await devices.syncDevices();

    expect(newWatch.countSwings()).toBe(8);
  });

  it('receives the drill examples of the watch that it replaces', async () => {
    await watch.saveDrill('drop', 6);
    await devices.syncDevices();
    const newWatch = await devices.replaceWatches();

    await devices.syncDevices();

    expect(listTaughtShots(newWatch.getStyle())).toMatchObject([{ shotType: 'drop', swingCount: 6 }]);
  });

  it('receives the drill examples of a backup', async () => {
    await watch.saveDrill('drop', 6);
    await devices.syncDevices();
    const backupBytes = await createBackupBytes(database);
    const newWatch = await devices.replaceWatches();
    await devices.reinstallPhone();

    await openFileBytes(devices.getDatabase(), backupBytes);
    await devices.syncDevices();

    expect(newWatch.getStyle()).toEqual(watch.getStyle());
  });
});

describe('two watches', () => {
  it('both hold the sum of their sessions', async () => {
    const secondWatch = await devices.addWatch();
    await watch.savePractice(2);
    await secondWatch.savePractice(3);

    await devices.syncDevices();

    expect([watch.countSwings(), secondWatch.countSwings()]).toEqual([5, 5]);
  });

  it('add a pending session to a snapshot that lacks it', async () => {
    const secondWatch = await devices.addWatch();
    vi.spyOn(secondWatch.link.watchEndpoint, 'sendSession').mockImplementation(() => {});
    await secondWatch.savePractice(3);

    await syncPractice(2);

    expect([watch.countSwings(), secondWatch.countSwings()]).toEqual([2, 5]);
  });
});

describe('a session saved with the watch’s clock ten years ahead', () => {
  beforeEach(async () => {
    watch.host.shiftWallClock(TEN_YEARS_MS);
    await watch.saveDrill('drive', 5);
    watch.host.shiftWallClock(2 * DAY_MS - TEN_YEARS_MS);
    await devices.syncDevices();
    vi.setSystemTime(LAUNCH_EPOCH_MS + 3 * DAY_MS);
  });

  it('does not stop later sessions from counting', async () => {
    await syncPractice(2);

    expect(watch.countSwings()).toBe(7);
  });

  it('does not remain the latest drill', async () => {
    await watch.saveDrill('drive', 6);

    await devices.syncDevices();

    expect(listTaughtShots(await devices.getPhoneStyle())).toMatchObject([{ swingCount: 6 }]);
  });

  it('does not make a reset exclude a later session from another watch', async () => {
    await resetOwnerStyle();
    vi.setSystemTime(LAUNCH_EPOCH_MS + 4 * DAY_MS);
    await importTestSession(database, { id: 'later', startedAt: Date.now() });

    await devices.syncDevices();

    expect(watch.countSwings()).toBe(3);
  });

  it('is removed by a reset', async () => {
    await resetOwnerStyle();

    await devices.syncDevices();

    expect(watch.countSwings()).toBe(0);
  });
});

describe('a reset', () => {
  it('leaves only later sessions, even when the watch’s clock is behind', async () => {
    await syncPractice(3);
    await resetOwnerStyle();
    await devices.syncDevices();

    await syncPractice(2);

    expect(watch.countSwings()).toBe(2);
  });

  it('removes stored sessions even when the phone’s clock is behind', async () => {
    await syncPractice(3);

    await resetProfileStyle(database, { profileId: 'owner', nowMs: 1 });
    await devices.syncDevices();

    expect(watch.countSwings()).toBe(0);
  });

  it('divides the sessions of an unreachable watch by their start time', async () => {
    watch.link.setReachable(false);
    await watch.savePractice(3);
    await resetOwnerStyle();
    watch.host.skipTime(2 * DAY_MS);
    await watch.savePractice(2);
    vi.setSystemTime(LAUNCH_EPOCH_MS + 3 * DAY_MS);

    watch.link.setReachable(true);
    await devices.syncDevices();

    expect(watch.countSwings()).toBe(2);
  });

  it('is not undone by an older backup', async () => {
    const sessionId = await syncPractice(3);
    const backupBytes = await createBackupBytes(database);
    await deleteSession(database, sessionId);
    await resetOwnerStyle();

    await openFileBytes(database, backupBytes);
    await devices.syncDevices();

    expect(watch.countSwings()).toBe(0);
  });

  it('does not stop an earlier session that is moved in afterwards from counting', async () => {
    const sessionId = await syncPractice(3);
    await resetProfileStyle(database, { profileId: 'junior', nowMs: Date.now() });

    await moveAndSync(sessionId, 'junior');

    expect(watch.countSwings('junior')).toBe(3);
  });

  it('does not stop a session from teaching the profile that it is moved to', async () => {
    const sessionId = await syncPractice(3);
    await resetOwnerStyle();

    await moveAndSync(sessionId, 'junior');

    expect(watch.countSwings('junior')).toBe(3);
  });
});
