import { FOCUS_DRILL_SETS } from '@tinless/core';
import {
  beforeEach, describe, expect, it, vi,
} from 'vitest';
import { createFocusMergeStatements } from '../../../apps/phone/src/database/focus.js';
import {
  createProfile, deleteProfile, listProfiles, updateSkillLevel,
} from '../../../apps/phone/src/database/profiles.js';
import { importTestSession } from '../../factories/database.js';
import { createDevices } from '../../factories/devices.js';
import { createSyncingPhone } from '../../factories/syncService.js';

describe('settings for the watch', () => {
  let phone;

  const getLastSettings = () => phone.listMessages('settings').at(-1);

  async function pushSettings() {
    await phone.syncService.pushChanges('mph');
    return getLastSettings();
  }

  beforeEach(async () => {
    phone = await createSyncingPhone();
    await phone.syncService.syncNow();
    await pushSettings();
  });

  it('hold the unit and the profiles', () => {
    expect(getLastSettings()).toMatchObject({ speedUnit: 'mph', profiles: [{ id: 'owner', name: 'Me' }] });
  });

  it('omit the unassigned profile', async () => {
    await importTestSession(phone.database, { profileId: 'deleted-student' });

    expect((await pushSettings()).profiles).toHaveLength(1);
  });

  it('include a student named Unassigned', async () => {
    await createProfile(phone.database, { id: 'student', name: 'Unassigned', nowMs: 1 });

    expect((await pushSettings()).profiles[1].name).toBe('Unassigned');
  });

  it('list a deleted profile', async () => {
    await createProfile(phone.database, { id: 'student', name: 'Asha', nowMs: 1 });
    await deleteProfile(phone.database, 'student');

    expect((await pushSettings()).deletedProfileIds).toEqual(['student']);
  });

  it('name each recent opponent once, latest first', async () => {
    for (const [startedAt, opponentName] of ['Jonas', 'Priya', 'Jonas'].entries()) {
      await importTestSession(phone.database, {
        id: `match-${startedAt}`, startedAt, opponentName, gameScores: [[11, 5]],
      });
    }

    expect((await pushSettings()).profiles[0].recentOpponentNames).toEqual(['Jonas', 'Priya']);
  });

  it('hold the drill of a focus', async () => {
    const focus = { shotType: 'drive', strokeSide: 'backhand', measurement: 'peakSpeed' };
    await phone.database.sqlBatch(createFocusMergeStatements('owner', {
      ...focus, startedAt: 1, endedAt: null, sourceSessionId: null, baseline: null,
    }));

    const { profiles: [owner] } = await pushSettings();

    expect(owner.focusDrill).toEqual({ ...focus, ...FOCUS_DRILL_SETS });
  });

  it('are not sent again when nothing has changed', async () => {
    await pushSettings();

    expect(phone.listMessages('settings')).toHaveLength(1);
  });

  it('carry a new sync request after a sync in which nothing arrived', async () => {
    const { id } = getLastSettings().syncRequest;

    await phone.syncService.syncNow();

    expect(getLastSettings().syncRequest.id).not.toBe(id);
  });

  it('keep their sync request while sessions arrive', async () => {
    const { id } = getLastSettings().syncRequest;
    phone.sendSession('a');

    await phone.syncService.syncNow();

    expect(getLastSettings().syncRequest.id).toBe(id);
  });

  it('omit the checksum of a snapshot sent after the sync request', async () => {
    await phone.syncService.syncNow();
    phone.sendSession('a');

    await phone.syncService.syncNow();

    expect(getLastSettings().syncRequest.styleChecksumByProfileId).toEqual({});
  });

  it('are not sent to a watch without the app', async () => {
    phone.link.setStatus('notInstalled');
    vi.spyOn(phone.link.watchLink, 'pushSettings');

    await phone.syncService.syncNow();

    expect(phone.link.watchLink.pushSettings).not.toHaveBeenCalled();
  });

  it('do not count as sent after a push that failed', async () => {
    phone.sendSession('a');
    await phone.syncService.syncNow();
    vi.spyOn(phone.link.watchLink, 'pushSettings').mockRejectedValueOnce(new Error('link is inactive'));

    await phone.syncService.pushChanges('kmh');

    expect(phone.syncService.getState().areSettingsSent).toBe(false);
  });

  it('are retried by the next sync after a failure', async () => {
    vi.spyOn(phone.link.watchLink, 'pushSettings').mockRejectedValueOnce(new Error('link is inactive'));
    await phone.syncService.pushChanges('kmh');

    await phone.syncService.syncNow();

    expect(getLastSettings().speedUnit).toBe('kmh');
  });
});

describe('a level set on the watch', () => {
  let devices;

  const getPhoneLevel = async () => (await listProfiles(devices.getDatabase()))[0].skillLevel;
  const setWatchLevel = () => devices.watch.tapControls('openScreen:player', 'selectSkillLevel:advanced');

  beforeEach(async () => {
    devices = await createDevices();
  });

  it('is reported without waiting for a sync request', async () => {
    await devices.syncDevices();

    await setWatchLevel();

    expect(await devices.watch.link.watchLink.pullPending()).toHaveLength(1);
  });

  it.each([
    ['an earlier', -1000, 'advanced'],
    ['a later', 1000, 'beginner'],
  ])('and %s edit on the phone leave the later level', async (_, offsetMs, expectedLevel) => {
    await setWatchLevel();
    await devices.watch.host.launchApp();
    const nowMs = devices.watch.host.readClock().epochMs + offsetMs;
    await updateSkillLevel(devices.getDatabase(), { profileId: 'owner', skillLevel: 'beginner', nowMs });

    await devices.syncDevices();

    expect(await getPhoneLevel()).toBe(expectedLevel);
  });
});
