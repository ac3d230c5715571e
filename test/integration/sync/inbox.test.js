import { TRANSFER_SCHEMA_VERSION } from '@tinless/core';
import {
  beforeEach, describe, expect, it, vi,
} from 'vitest';
import { createProfile } from '../../../apps/phone/src/database/profiles.js';
import { deleteSession, getSession } from '../../../apps/phone/src/database/sessions.js';
import { addRefusedSession } from '../../../apps/phone/src/database/syncState.js';
import { MAX_ACK_ID_COUNT } from '../../../apps/phone/src/services/sync/importInbox.js';
import { importTestSession } from '../../factories/database.js';
import { createSyncingPhone } from '../../factories/syncService.js';

const INVALID_TEXT = '{"schemaVersion":1,"sess';
const NEWER_TEXT = '{"schemaVersion":99}';

let phone;
let callbacks;

beforeEach(async () => {
  callbacks = { onDatabaseChange: vi.fn(), onStudentSessions: vi.fn(), logError: vi.fn() };
  phone = await createSyncingPhone(callbacks);
});

/** Returns a list that receives the id of each inbox file that the phone reads from now on. */
function recordReads() {
  const readIds = [];
  const { pullPending } = phone.link.watchLink;
  phone.link.watchLink.pullPending = async () => (await pullPending()).map((item) => ({
    ...item,
    readPayloadText() {
      readIds.push(item.sessionId);
      return item.readPayloadText();
    },
  }));
  return readIds;
}

describe('sessions from the watch', () => {
  it('are stored as synced and acknowledged', async () => {
    phone.sendSession('a');

    await phone.syncService.syncNow();

    expect(await getSession(phone.database, 'a')).toMatchObject({ syncState: 'synced' });
    expect(phone.listAcknowledgedIds()).toEqual(['a']);
  });

  it('are reported by name for students only', async () => {
    await createProfile(phone.database, { id: 'student', name: 'Asha', nowMs: 1 });
    phone.sendSession('own');
    phone.sendSession('lesson', { profileId: 'student' });

    await phone.syncService.syncNow();

    expect(callbacks.onStudentSessions.mock.calls).toEqual([[['Asha']]]);
  });

  it('are not imported while the watch is unreachable', async () => {
    phone.link.setReachable(false);
    phone.sendSession('a');

    await phone.syncService.syncNow();

    expect(await getSession(phone.database, 'a')).toBeNull();
  });

  it('are imported when another inbox file cannot be read', async () => {
    phone.sendSession('good');
    const unreadableItem = { sessionId: 'bad', readPayloadText: () => Promise.reject(new Error('I/O error')) };
    const items = [unreadableItem, ...await phone.link.watchLink.pullPending()];
    vi.spyOn(phone.link.watchLink, 'pullPending').mockResolvedValue(items);

    await phone.syncService.syncNow();

    expect(phone.listAcknowledgedIds()).toEqual(['good']);
  });

  it('invalidate the queries even when the acknowledgement fails', async () => {
    phone.sendSession('a');
    vi.spyOn(phone.link.watchLink, 'ack').mockRejectedValueOnce(new Error('link is inactive'));

    await phone.syncService.syncNow();

    expect(callbacks.onDatabaseChange).toHaveBeenCalled();
  });

  it('are acknowledged when they were deleted on the phone', async () => {
    await importTestSession(phone.database, { id: 'a' });
    await deleteSession(phone.database, 'a');
    phone.sendSession('a');

    await phone.syncService.syncNow();

    expect(phone.listAcknowledgedIds()).toEqual(['a']);
  });

  it('are acknowledged in messages of at most MAX_ACK_ID_COUNT ids', async () => {
    for (let index = 0; index <= MAX_ACK_ID_COUNT; index += 1) phone.sendSession(`session-${index}`);

    await phone.syncService.syncNow();

    expect(phone.listMessages('ack').map((ack) => ack.sessionIds.length)).toEqual([MAX_ACK_ID_COUNT, 1]);
  });

  it('are listed once for syncs that were requested together', async () => {
    vi.spyOn(phone.link.watchLink, 'pullPending');

    await Promise.all(Array.from({ length: 10 }, phone.syncService.syncNow));

    expect(phone.link.watchLink.pullPending).toHaveBeenCalledTimes(1);
  });
});

describe('a session whose commit fails', () => {
  const error = new Error('database or disk is full');

  beforeEach(async () => {
    phone.sendSession('a');
    phone.sendSession('b');
    vi.spyOn(phone.database, 'sqlBatch').mockRejectedValueOnce(error);
    await phone.syncService.syncNow();
  });

  it('is the only one left unacknowledged', () => {
    expect(phone.listAcknowledgedIds()).toEqual(['b']);
  });

  it('fails the sync', () => {
    expect(phone.syncService.getState().status).toBe('failed');
  });

  it('is excluded from the sync request', async () => {
    await phone.syncService.pushChanges('kmh');

    expect(phone.listMessages('settings').at(-1).syncRequest.inboxSessionIds).toEqual(['a']);
  });

  it('has its error logged', () => {
    expect(callbacks.logError).toHaveBeenCalledWith('sync.importItem', error);
  });
});

describe.each([
  ['invalid', 'unreadableCount', INVALID_TEXT],
  ['newerVersion', 'newerVersionCount', NEWER_TEXT],
])('a session refused as %s', (kind, countName, payloadText) => {
  beforeEach(async () => {
    phone.link.watchEndpoint.sendSession('bad', payloadText);
    await phone.syncService.syncNow();
  });

  it('is not acknowledged', () => {
    expect(phone.listAcknowledgedIds()).toEqual([]);
  });

  it(`adds to ${countName} without failing the sync`, () => {
    expect(phone.syncService.getState()).toMatchObject({ status: 'synced', [countName]: 1 });
  });

  it('is not read again at the next arrival', async () => {
    const readIds = recordReads();
    phone.sendSession('good');

    await phone.syncService.syncNow();

    expect(readIds).toEqual(['good']);
  });

  it('is excluded from the sync request', async () => {
    await phone.syncService.pushChanges('kmh');

    expect(phone.listMessages('settings').at(-1).syncRequest.inboxSessionIds).toEqual(['bad']);
  });

  it('stays dismissed after a restart', async () => {
    await phone.syncService.dismissRefusedSessions(kind);

    const syncService = phone.launchApp();
    await syncService.syncNow();

    expect(syncService.getState()[countName]).toBe(0);
  });

  it('is not dismissed with the other kind', async () => {
    await phone.syncService.dismissRefusedSessions(kind === 'invalid' ? 'newerVersion' : 'invalid');

    expect(phone.syncService.getState()[countName]).toBe(1);
  });

  it('does not hide a later refusal once dismissed', async () => {
    await phone.syncService.dismissRefusedSessions(kind);
    phone.link.watchEndpoint.sendSession('later', payloadText);

    await phone.syncService.syncNow();

    expect(phone.syncService.getState()[countName]).toBe(1);
  });

  it('is no longer counted when its inbox file is gone', async () => {
    phone.link.clearInbox();

    await phone.syncService.syncNow();

    expect(phone.syncService.getState()[countName]).toBe(0);
  });
});

describe('at launch', () => {
  it.each([
    ['an invalid session is read again', INVALID_TEXT, ['bad']],
    ['a newer-version session is not read again', NEWER_TEXT, []],
  ])('%s', async (_, payloadText, expectedIds) => {
    phone.link.watchEndpoint.sendSession('bad', payloadText);
    await phone.syncService.syncNow();
    const readIds = recordReads();

    await phone.launchApp().syncNow();

    expect(readIds).toEqual(expectedIds);
  });

  it('a session that was too new before an update is imported', async () => {
    await addRefusedSession(phone.database, { sessionId: 'a', schemaVersion: TRANSFER_SCHEMA_VERSION });
    phone.sendSession('a');

    await phone.syncService.syncNow();

    expect(phone.listAcknowledgedIds()).toEqual(['a']);
    expect(phone.syncService.getState().newerVersionCount).toBe(0);
  });
});

describe('an invalid watch report', () => {
  it('is acknowledged and not counted as a session', async () => {
    phone.link.watchEndpoint.sendSession('report-1', INVALID_TEXT);

    await phone.syncService.syncNow();

    expect(phone.listAcknowledgedIds()).toEqual(['report-1']);
    expect(phone.syncService.getState().unreadableCount).toBe(0);
  });
});
