import {
  beforeEach, describe, expect, it, vi,
} from 'vitest';
import { createProfile } from '../../../apps/phone/src/database/profiles.js';
import { deleteSession, updateSessionNotes } from '../../../apps/phone/src/database/sessions.js';
import {
  createInheritedStyleStatements, listInheritedStyles,
} from '../../../apps/phone/src/database/styles.js';
import { getPlayerStyle } from '../../../apps/phone/src/database/styleSnapshots.js';
import { createReportText, createSyncingPhone } from '../../factories/syncService.js';
import { countBaselineSwings } from '../../factories/watchStyle.js';

let phone;
let pushStyle;

beforeEach(async () => {
  phone = await createSyncingPhone();
  await createProfile(phone.database, { id: 'student', name: 'Asha', nowMs: 1 });
  phone.sendSession('first', { startedAt: 2000 });
  await phone.syncService.syncNow();
  pushStyle = vi.spyOn(phone.link.watchLink, 'pushStyle');
});

const listPushedProfileIds = () => pushStyle.mock.calls.map(([style]) => style.profileId);

describe('style snapshots', () => {
  it('are sent only for the profile of an arriving session', async () => {
    phone.sendSession('lesson', { profileId: 'student' });

    await phone.syncService.syncNow();

    expect(listPushedProfileIds()).toEqual(['student']);
  });

  it('are not sent again at launch', async () => {
    await phone.launchApp().syncNow();

    expect(pushStyle).not.toHaveBeenCalled();
  });

  it('are not sent after an edit that leaves the sessions as they are', async () => {
    await updateSessionNotes(phone.database, { sessionId: 'first', notes: 'Tired', nowMs: 1 });

    await phone.syncService.pushChanges('kmh');

    expect(pushStyle).not.toHaveBeenCalled();
  });

  it('are sent again after a failure', async () => {
    pushStyle.mockRejectedValueOnce(new Error('link is inactive'));
    phone.sendSession('second');
    await phone.syncService.syncNow();

    await phone.syncService.syncNow();

    expect(listPushedProfileIds()).toEqual(['owner', 'owner']);
  });

  it('are sent once, when the watch app is installed', async () => {
    phone.link.setStatus('notInstalled');
    await deleteSession(phone.database, 'first');
    await phone.syncService.syncNow();
    pushStyle.mockClear();

    phone.link.setStatus('connected');
    await phone.syncService.syncNow();

    expect(listPushedProfileIds()).toEqual(['owner']);
  });

  it('are extended without reading the contributions that they already hold', async () => {
    await phone.database.executeSql("UPDATE sessionStyles SET contribution = 'not JSON'");
    phone.sendSession('second', { startedAt: 3000 });

    await phone.syncService.syncNow();

    expect(countBaselineSwings(pushStyle.mock.lastCall[0].snapshot.contribution)).toBe(6);
  });

  it('include a session that arrives after a later one', async () => {
    phone.sendSession('earlier', { startedAt: 1000 });

    await phone.syncService.syncNow();

    expect(countBaselineSwings(pushStyle.mock.lastCall[0].snapshot.contribution)).toBe(6);
  });
});

describe('an uploaded style part', () => {
  it('is not stored when its session arrives in the same sync', async () => {
    phone.link.watchEndpoint.sendSession('report-1', createReportText('second'));
    phone.sendSession('second');

    await phone.syncService.syncNow();

    expect(await listInheritedStyles(phone.database, 'owner')).toEqual([]);
  });
});

describe('getPlayerStyle', () => {
  it('includes an inherited part before the stored snapshot is updated', async () => {
    const [{ styleParts }] = JSON.parse(createReportText('lost')).profiles;

    await phone.database.sqlBatch(createInheritedStyleStatements('owner', styleParts));

    expect(countBaselineSwings(await getPlayerStyle(phone.database, 'owner'))).toBe(4);
  });

  it('omits a deleted session before the stored snapshot is updated', async () => {
    await deleteSession(phone.database, 'first');

    expect((await getPlayerStyle(phone.database, 'owner')).baselines).toEqual([]);
  });
});
