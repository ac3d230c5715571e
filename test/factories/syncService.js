import {
  createStyleContribution, createStylePart, encodeDocument, GRADING_VERSION, OWNER_PROFILE_ID,
  parseDocument, phoneMessageFormat, TRANSFER_SCHEMA_VERSION, watchReportFormat,
} from '@tinless/core';
import { createSyncService } from '../../apps/phone/src/services/sync/syncService.js';
import { createFakeHealth } from '../health.fake.js';
import { createFakeWatchLink } from '../watchLink.fake.js';
import { createTestDatabase } from './database.js';
import { createSessionPayload, createSwings } from './session.js';

/** Returns the text of a watch report that uploads the owner's part, of 1 swing, for sessionId. */
export function createReportText(sessionId) {
  const swings = createSwings(1);
  const contribution = createStyleContribution({ swings, gradingVersion: GRADING_VERSION });
  const profiles = [{
    id: OWNER_PROFILE_ID,
    ...createSessionPayload().profileState,
    styleParts: [createStylePart(sessionId, 1, contribution)],
  }];
  return encodeDocument({ transferVersion: TRANSFER_SCHEMA_VERSION, profiles }, watchReportFormat);
}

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

/** Returns a phone with an empty database, and functions that act as its watch. */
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
