import {
  afterEach, beforeEach, describe, expect, it, vi,
} from 'vitest';
import { deleteAllData } from '../../../apps/phone/src/database/backup.js';
import { resetProfileStyle } from '../../../apps/phone/src/database/profiles.js';
import { deleteSession } from '../../../apps/phone/src/database/sessions.js';
import { importTestSession } from '../../factories/database.js';
import { createBackupBytes, openFileBytes } from '../../factories/dataFiles.js';
import { createDevices } from '../../factories/devices.js';
import { createSyncingPhone } from '../../factories/syncService.js';
import { readVersion1WatchFiles } from '../../factories/version1WatchFiles.js';

const DAY_MS = 24 * 3600000;
const VERSION_1_PAYLOAD_TEXT = readVersion1WatchFiles().get('outbox-session-1.json');

function countExamples(watch) {
  return watch.getStyle().drills.flatMap((drill) => drill.signatures).length;
}

afterEach(() => vi.useRealTimers());

describe('a version 1 watch', () => {
  let phone;

  beforeEach(async () => {
    phone = await createSyncingPhone();
    phone.link.watchEndpoint.sendSession('session-1', VERSION_1_PAYLOAD_TEXT);
    await Promise.all([phone.syncService.syncNow(), phone.syncService.pushChanges('kmh')]);
  });

  it('has its session acknowledged', () => {
    expect(phone.listAcknowledgedIds()).toEqual(['session-1']);
  });

  it('is reported as outdated, and without the settings', () => {
    expect(phone.syncService.getState())
      .toMatchObject({ isWatchOutdated: true, areSettingsSent: false });
  });

  it('is no longer outdated after a session of the current version', async () => {
    phone.sendSession('new', { startedAt: 1 });

    await phone.syncService.syncNow();

    expect(phone.syncService.getState())
      .toMatchObject({ isWatchOutdated: false, areSettingsSent: true });
  });

  it('is not outdated again by a session from before its update', async () => {
    const { endedAt } = JSON.parse(VERSION_1_PAYLOAD_TEXT).session;
    vi.setSystemTime(endedAt + DAY_MS);
    phone.sendSession('new', { startedAt: endedAt });
    phone.link.watchEndpoint.sendSession('session-1', VERSION_1_PAYLOAD_TEXT);

    await phone.syncService.syncNow();

    expect(phone.syncService.getState().isWatchOutdated).toBe(false);
  });
});

describe('a watch updated from version 1', () => {
  let devices;

  beforeEach(async () => {
    devices = await createDevices({ files: readVersion1WatchFiles() });
    await devices.syncDevices();
  });

  it('counts each swing of its outbox and its journal once', () => {
    expect(devices.watch.countSwings()).toBe(5);
  });

  it('has the same style as the phone', async () => {
    expect(await devices.getPhoneStyle()).toEqual(devices.watch.getStyle());
  });

  it('keeps only the drill examples of a deleted version 1 session', async () => {
    await deleteSession(devices.getDatabase(), 'session-1');

    await devices.syncDevices();

    expect([devices.watch.countSwings(), countExamples(devices.watch)]).toEqual([2, 3]);
  });

  it('keeps its drill examples after Delete all data', async () => {
    await deleteAllData(devices.getDatabase());

    await devices.syncDevices();

    expect([devices.watch.countSwings(), countExamples(devices.watch)]).toEqual([0, 3]);
  });

  it('passes its drill examples through a backup to a new watch', async () => {
    const backupBytes = await createBackupBytes(devices.getDatabase());
    const newWatch = await devices.replaceWatches();
    await devices.reinstallPhone();

    await openFileBytes(devices.getDatabase(), backupBytes);
    await devices.syncDevices();

    expect(countExamples(newWatch)).toBe(3);
  });

  it('loses its drill examples at a reset', async () => {
    await resetProfileStyle(devices.getDatabase(), { profileId: 'owner', nowMs: Date.now() });

    await devices.syncDevices();

    expect(countExamples(devices.watch)).toBe(0);
  });
});

describe('version 1 baselines whose session the phone lacks', () => {
  const createUpdatedDevices = () => createDevices({ files: readVersion1WatchFiles(['style-owner.json']) });

  it('are kept', async () => {
    const devices = await createUpdatedDevices();

    await devices.syncDevices();

    expect(devices.watch.countSwings()).toBe(3);
  });

  it('are not added to the version 1 sessions that they include but do not list', async () => {
    const devices = await createUpdatedDevices();
    await importTestSession(devices.getDatabase(), { id: 'unlisted', gradingVersion: 1 });

    await devices.syncDevices();

    expect(devices.watch.countSwings()).toBe(3);
  });
});

describe('an updated watch that has only a version 1 outbox', () => {
  it('is not reported as outdated', async () => {
    const devices = await createDevices({ files: readVersion1WatchFiles(['outbox-session-1.json']) });

    await devices.syncDevices();

    expect(devices.getSyncState().isWatchOutdated).toBe(false);
  });
});
