import {
  createPlayerStyle, createStylePart, encodeDocument, OWNER_PROFILE_ID, TRANSFER_SCHEMA_VERSION,
  watchReportFormat,
} from '@tinless/core';
import { getPlayerStyle } from '../../../apps/phone/src/database/styles.js';
import { createSessionPayload } from '../../../test/factories/session.js';
import { createTestSyncService } from '../../../test/factories/syncService.js';
import { createFakeWatchLink } from '../../../test/watchLink.fake.js';

const REPORT = {
  transferVersion: TRANSFER_SCHEMA_VERSION,
  profiles: [{
    id: OWNER_PROFILE_ID,
    skillLevel: 'advanced',
    skillLevelUpdatedAt: 1,
    styleResetAt: 0,
    styleParts: [createStylePart('lost', 1, createPlayerStyle())],
  }],
};

/** Runs the queries of a sync that imports a session and a report, and refuses two sessions. */
export async function runSyncWorkload(database) {
  const { watchLink, watchEndpoint, clearInbox } = createFakeWatchLink();
  const errors = [];
  const logError = (_, error) => errors.push(error);
  const syncService = createTestSyncService({ database, watchLink, logError });
  watchEndpoint.sendSession('synced', JSON.stringify(createSessionPayload({ id: 'synced' })));
  watchEndpoint.sendSession('report-1', encodeDocument(REPORT, watchReportFormat));
  watchEndpoint.sendSession('invalid', '{}');
  watchEndpoint.sendSession('newer', '{"schemaVersion":99}');

  await getPlayerStyle(database, OWNER_PROFILE_ID);
  await Promise.all([syncService.syncNow(), syncService.pushChanges('kmh')]);
  if (syncService.getState().status === 'failed') throw new AggregateError(errors, 'The sync failed');
  await syncService.dismissRefusedSessions('invalid');
  clearInbox();
  await syncService.syncNow();
}
