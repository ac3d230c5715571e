import { OWNER_PROFILE_ID } from '@tinless/core';
import { getPlayerStyle } from '../../../apps/phone/src/database/styleSnapshots.js';
import { createSessionPayload } from '../../../test/factories/session.js';
import { createReportText, createTestSyncService } from '../../../test/factories/syncService.js';
import { createFakeWatchLink } from '../../../test/watchLink.fake.js';

/** Runs the queries of a sync that imports sessions and a report, and refuses two sessions. */
export async function runSyncWorkload(database) {
  const { watchLink, watchEndpoint, clearInbox } = createFakeWatchLink();
  const errors = [];
  const logError = (_, error) => errors.push(error);
  const syncService = createTestSyncService({ database, watchLink, logError });
  watchEndpoint.sendSession('synced', JSON.stringify(createSessionPayload({ id: 'synced' })));
  watchEndpoint.sendSession('report-1', createReportText('lost'));
  watchEndpoint.sendSession('invalid', '{}');
  watchEndpoint.sendSession('newer', '{"schemaVersion":99}');

  await getPlayerStyle(database, OWNER_PROFILE_ID);
  await Promise.all([syncService.syncNow(), syncService.pushChanges('kmh')]);
  if (syncService.getState().status === 'failed') throw new AggregateError(errors, 'The sync failed');
  await syncService.dismissRefusedSessions('invalid');
  clearInbox();
  watchEndpoint.sendSession('lost', JSON.stringify(createSessionPayload({ id: 'lost' })));
  await syncService.syncNow();
}
