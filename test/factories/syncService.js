import { parseDocument, phoneMessageFormat } from '@tinless/core';
import { createSyncService } from '../../apps/phone/src/services/sync/syncService.js';
import { createFakeHealth } from '../health.fake.js';
import { createFakeWatchLink } from '../watchLink.fake.js';
import { createTestDatabase } from './database.js';
import { createSessionPayload } from './session.js';

/** Returns a sync service on the database and watchLink of options, with defaults for the rest. */
export function createTestSyncService(options) {
  return createSyncService({
    health: createFakeHealth(),
    logError() {},
    onDatabaseChange() {},
    onStudentSessions() {},
    ...options,
  });
}

/** Returns a phone with an empty database, and the means to act as its watch. */
export async function createSyncingPhone(overrides) {
  const database = await createTestDatabase();
  const link = createFakeWatchLink();
  const health = createFakeHealth();
  const messages = [];
  link.watchEndpoint.onMessage((text) => {
    messages.push(parseDocument(text, phoneMessageFormat).value);
  });
  const launchApp = () => createTestSyncService({
    database, health, watchLink: link.watchLink, ...overrides,
  });
  const listMessages = (kind) => messages.filter((message) => message.kind === kind);

  return {
    database,
    link,
    health,
    launchApp,
    syncService: launchApp(),
    listMessages,
    listAcknowledgedIds: () => listMessages('ack').flatMap((message) => message.sessionIds),
    sendSession(id, options) {
      link.watchEndpoint.sendSession(id, JSON.stringify(createSessionPayload({ id, ...options })));
    },
  };
}
