import {
  beforeEach, describe, expect, it, vi,
} from 'vitest';
import { deleteAllData } from '../../../apps/phone/src/database/backup.js';
import { resetProfileStyle } from '../../../apps/phone/src/database/profiles.js';
import { deleteSession, getSession, moveSession } from '../../../apps/phone/src/database/sessions.js';
import { createBackupBytes, openFileBytes } from '../../factories/dataFiles.js';
import { createDevices } from '../../factories/devices.js';

let devices;
let watch;
let firstSessionId;
/** Holds the first session, of 2 swings, but not the second, of 3. */
let partialBackupBytes;
let fullBackupBytes;

beforeEach(async () => {
  devices = await createDevices();
  ({ watch } = devices);
  await devices.addStudent('amy');
  firstSessionId = await watch.savePractice(2);
  await devices.syncDevices();
  partialBackupBytes = await createBackupBytes(devices.getDatabase());
  await watch.savePractice(3);
  await devices.syncDevices();
  fullBackupBytes = await createBackupBytes(devices.getDatabase());
});

async function reinstallAndSync() {
  await devices.reinstallPhone();
  await devices.syncDevices();
}

async function restoreAndSync(backupBytes) {
  await openFileBytes(devices.getDatabase(), backupBytes);
  await devices.syncDevices();
}

describe('the style after a phone reinstall', () => {
  beforeEach(reinstallAndSync);

  it('is unchanged on the watch', () => {
    expect(watch.countSwings()).toBe(5);
  });

  it('is the same on the phone', async () => {
    expect(await devices.getPhoneStyle()).toEqual(watch.getStyle());
  });

  it('survives a second reinstall, with the sessions played between', async () => {
    await watch.savePractice(4);
    await devices.syncDevices();

    await reinstallAndSync();

    expect(watch.countSwings()).toBe(9);
  });

  it('loses only a new session that is deleted', async () => {
    const sessionId = await watch.savePractice(4);
    await devices.syncDevices();

    await deleteSession(devices.getDatabase(), sessionId);
    await devices.syncDevices();

    expect(watch.countSwings()).toBe(5);
  });

  it('counts each session once after a full restore', async () => {
    await restoreAndSync(fullBackupBytes);

    expect(watch.countSwings()).toBe(5);
  });

  it('keeps a session that the restored backup lacks', async () => {
    await restoreAndSync(partialBackupBytes);

    expect(watch.countSwings()).toBe(5);
  });

  it('loses a restored session that is deleted', async () => {
    await restoreAndSync(fullBackupBytes);

    await deleteSession(devices.getDatabase(), firstSessionId);
    await devices.syncDevices();

    expect(watch.countSwings()).toBe(3);
  });

  it('keeps the session that the backup lacks when a restored one is moved', async () => {
    await restoreAndSync(partialBackupBytes);

    await moveSession(devices.getDatabase(), { sessionId: firstSessionId, profileId: 'amy' });
    await devices.syncDevices();

    expect([watch.countSwings(), watch.countSwings('amy')]).toEqual([3, 2]);
  });

  it('keeps the session that the backup lacks when a restored one is deleted', async () => {
    await restoreAndSync(partialBackupBytes);

    await deleteSession(devices.getDatabase(), firstSessionId);
    await devices.syncDevices();

    expect(watch.countSwings()).toBe(3);
  });

  it('is removed by Delete all data', async () => {
    await deleteAllData(devices.getDatabase());

    await devices.syncDevices();

    expect(watch.countSwings()).toBe(0);
  });

  it('returns from a backup after Delete all data', async () => {
    const backupBytes = await createBackupBytes(devices.getDatabase());
    await deleteAllData(devices.getDatabase());
    await devices.syncDevices();

    await restoreAndSync(backupBytes);

    expect(watch.countSwings()).toBe(5);
  });

  it('is in the next backup', async () => {
    const backupBytes = await createBackupBytes(devices.getDatabase());
    const newWatch = await devices.replaceWatches();
    await devices.reinstallPhone();

    await restoreAndSync(backupBytes);

    expect(newWatch.countSwings()).toBe(5);
  });
});

describe('a reinstalled phone', () => {
  it('keeps the watch’s style when a partial backup is restored before the first sync', async () => {
    await devices.reinstallPhone();

    await restoreAndSync(partialBackupBytes);

    expect(watch.countSwings()).toBe(5);
  });

  it('receives a session that was acknowledged but is in no snapshot', async () => {
    await watch.acknowledgeSessions(await watch.savePractice(4));

    await reinstallAndSync();

    expect((await devices.getPhoneStyle()).baselines).toMatchObject([{ n: 9 }]);
  });

  it('learns from the watch of a reset that its backup predates', async () => {
    await resetProfileStyle(devices.getDatabase(), { profileId: 'owner', nowMs: Date.now() });
    await devices.syncDevices();
    await devices.reinstallPhone();

    await restoreAndSync(fullBackupBytes);

    expect((await devices.getPhoneStyle()).baselines).toEqual([]);
  });

  it('receives again a session that was lost with its inbox', async () => {
    const sessionId = await watch.savePractice(1);

    await reinstallAndSync();

    expect(await getSession(devices.getDatabase(), sessionId)).not.toBeNull();
  });

  it('does not store the selected student’s next session as the owner’s', async () => {
    await watch.tapControls('openScreen:player', 'selectProfile:amy');
    await reinstallAndSync();

    const sessionId = await watch.savePractice(1);
    await devices.syncDevices();

    expect(await getSession(devices.getDatabase(), sessionId))
      .toMatchObject({ profileKind: 'unassigned', healthState: 'skipped' });
  });

  it('exchanges no further files once the styles agree', async () => {
    await reinstallAndSync();
    const sendSession = vi.spyOn(watch.link.watchEndpoint, 'sendSession');
    const pushStyle = vi.spyOn(watch.link.watchLink, 'pushStyle');

    await watch.host.launchApp();
    await devices.syncDevices();

    expect([...sendSession.mock.calls, ...pushStyle.mock.calls]).toEqual([]);
  });
});
