import { expect, it } from 'vitest';
import { loadLastBackup } from '../../../apps/phone/src/services/backup/lastBackupStore.js';
import { createReleasedKeyValueStore } from '../../factories/keyValueStore.js';

it('loads the last backup time of schemaVersion 1', async () => {
  const { createdAt } = await loadLastBackup(await createReleasedKeyValueStore());

  expect(createdAt).toBe(Date.parse('2027-01-04T12:00:00Z'));
});
