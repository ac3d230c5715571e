import { phoneMessageSchema } from '@tinless/core';
import * as v from 'valibot';
import {
  beforeEach, describe, expect, it, vi,
} from 'vitest';
import { createProfile } from '../../../apps/phone/src/database/profiles.js';
import { deleteSession, getSession } from '../../../apps/phone/src/database/sessions.js';
import { createSyncService } from '../../../apps/phone/src/services/sync/syncService.js';
import { createTestDatabase, importTestSession } from '../../factories/database.js';
import { createSessionPayload } from '../../factories/session.js';
import { createFakeHealth } from '../../health.fake.js';
import { createFakeWatchLink } from '../../watchLink.fake.js';

let database;
let link;
let health;
let watchMessages;
let onDatabaseChange;
let onStudentSessions;
let syncService;

beforeEach(async () => {
  database = await createTestDatabase();
  link = createFakeWatchLink();
  health = createFakeHealth();
  watchMessages = [];
  onDatabaseChange = vi.fn();
  onStudentSessions = vi.fn();
  link.watchEndpoint.onMessage((text) => {
    watchMessages.push(v.parse(phoneMessageSchema, JSON.parse(text)));
  });
  syncService = createSyncService({
    database, watchLink: link.watchLink, health, onDatabaseChange, onStudentSessions,
  });
});

function sendSession(id, options) {
  link.watchEndpoint.sendSession(id, JSON.stringify(createSessionPayload({ id, ...options })));
}

const listMessages = (kind) => watchMessages.filter((message) => message.kind === kind);
const listAcknowledgedIds = () => listMessages('ack').flatMap((message) => message.sessionIds);

describe('sessions from the watch', () => {
  it('are stored as synced and acknowledged', async () => {
    sendSession('a');

    await syncService.syncNow();

    expect(await getSession(database, 'a')).toMatchObject({ syncState: 'synced' });
    expect(listAcknowledgedIds()).toEqual(['a']);
  });

  it('unlock achievements', async () => {
    sendSession('a');

    await syncService.syncNow();

    expect(await database.executeSql('SELECT code FROM achievements')).toContainEqual({ code: 'firstSession' });
  });

  it('are reported by name for students only', async () => {
    await createProfile(database, { id: 'student', name: 'Asha', nowMs: 1 });
    sendSession('own');
    sendSession('lesson', { profileId: 'student' });

    await syncService.syncNow();

    expect(onStudentSessions.mock.calls).toEqual([[['Asha']]]);
  });

  it('wait while the watch is out of reach', async () => {
    link.setReachable(false);
    sendSession('a');

    await syncService.syncNow();

    expect(await getSession(database, 'a')).toBeNull();
    expect(syncService.getState().watchStatus).toBe('unreachable');
  });

  it('are not acknowledged when the commit fails, and block no other', async () => {
    sendSession('a');
    sendSession('b');
    vi.spyOn(database, 'sqlBatch').mockRejectedValueOnce(new Error('database or disk is full'));

    await syncService.syncNow();

    expect(listAcknowledgedIds()).toEqual(['b']);
    expect(syncService.getState().status).toBe('failed');
  });

  it('are not held up by an inbox file that cannot be read', async () => {
    sendSession('good');
    const unreadableSession = { sessionId: 'bad', readPayloadText: () => Promise.reject(new Error('I/O error')) };
    const pendingSessions = [unreadableSession, ...await link.watchLink.pullPending()];
    vi.spyOn(link.watchLink, 'pullPending').mockResolvedValue(pendingSessions);

    await syncService.syncNow();

    expect(listAcknowledgedIds()).toEqual(['good']);
  });

  it('reach the screens even when the acknowledgement fails', async () => {
    sendSession('a');
    vi.spyOn(link.watchLink, 'ack').mockRejectedValueOnce(new Error('link is inactive'));

    await syncService.syncNow();

    expect(onDatabaseChange).toHaveBeenCalled();
  });

  it('are acknowledged when they were deleted on the phone', async () => {
    await importTestSession(database, { id: 'a' });
    await deleteSession(database, 'a');
    sendSession('a');

    await syncService.syncNow();

    expect(listAcknowledgedIds()).toEqual(['a']);
  });

  it.each([
    ['unreadableCount', '{"schemaVersion":1,"sess'],
    ['newerVersionCount', '{"schemaVersion":2}'],
  ])('stay on the watch and add to %s', async (countName, payloadText) => {
    link.watchEndpoint.sendSession('bad', payloadText);
    sendSession('good');

    await syncService.syncNow();

    expect(listAcknowledgedIds()).toEqual(['good']);
    expect(syncService.getState()).toMatchObject({ status: 'synced', [countName]: 1 });
  });
});

describe('health workouts', () => {
  it('are written once when two syncs overlap', async () => {
    sendSession('a', { healthState: 'pending' });

    await Promise.all([syncService.syncNow(), syncService.syncNow()]);

    expect(health.writtenSessionIds).toEqual(['a']);
    expect(await getSession(database, 'a')).toMatchObject({ healthState: 'written', healthWorkoutId: 'workout-a' });
  });

  it('do not block a session when access is denied', async () => {
    health.setPermissionStatus('denied');
    sendSession('a', { healthState: 'pending' });

    await syncService.syncNow();

    expect(await getSession(database, 'a')).toMatchObject({ healthState: 'pending', healthWorkoutId: null });
  });

  it('are written once access is granted', async () => {
    health.setPermissionStatus('undetermined');
    sendSession('a', { healthState: 'pending' });
    await syncService.syncNow();
    await health.requestPermission();

    await syncService.syncNow();

    expect(health.writtenSessionIds).toEqual(['a']);
  });

  it('are retried after a failure', async () => {
    health.setFailing(true);
    sendSession('a', { healthState: 'pending' });
    await syncService.syncNow();
    health.setFailing(false);

    await syncService.syncNow();

    expect(health.writtenSessionIds).toEqual(['a']);
  });

  it.each([
    ['a student played', { profileId: 'student', healthState: 'pending' }],
    ['the watch wrote its own', { healthState: 'written', healthWorkoutId: 'from-watch' }],
  ])('are not written when %s', async (_, options) => {
    await createProfile(database, { id: 'student', name: 'Asha', nowMs: 1 });
    sendSession('a', options);

    await syncService.syncNow();

    expect(health.writtenSessionIds).toEqual([]);
  });
});

describe('settings for the watch', () => {
  beforeEach(async () => {
    await syncService.syncNow();
    await syncService.pushSettings('mph');
  });

  it('hold the unit and the profiles', () => {
    expect(listMessages('settings')).toMatchObject([{ speedUnit: 'mph', profiles: [{ id: 'owner', name: 'Me' }] }]);
  });

  it('leave out the Unassigned profile', async () => {
    await importTestSession(database, { profileId: 'deleted-student' });

    await syncService.pushSettings('kmh');

    expect(listMessages('settings').at(-1).profiles).toHaveLength(1);
  });

  it('are not sent again when nothing has changed', async () => {
    await syncService.pushSettings('mph');

    expect(listMessages('settings')).toHaveLength(1);
  });

  it('are sent again at each sync, in case the watch is new', async () => {
    await syncService.syncNow();

    expect(listMessages('settings')).toHaveLength(2);
  });

  it('are not sent to a watch without the app', async () => {
    link.setStatus('notInstalled');
    vi.spyOn(link.watchLink, 'pushSettings');

    await syncService.syncNow();

    expect(link.watchLink.pushSettings).not.toHaveBeenCalled();
  });

  it('are retried by the next sync after a failure', async () => {
    vi.spyOn(link.watchLink, 'pushSettings').mockRejectedValueOnce(new Error('link is inactive'));
    await syncService.pushSettings('kmh');

    await syncService.syncNow();

    expect(listMessages('settings').at(-1).speedUnit).toBe('kmh');
  });
});
