import { expect, it } from 'vitest';
import { loadEntitlementRecord } from '../../../apps/phone/src/services/entitlement/entitlementCache.js';
import { createReleasedKeyValueStore } from '../../factories/keyValueStore.js';

it('loads the entitlement record of schemaVersion 1', async () => {
  const record = await loadEntitlementRecord(await createReleasedKeyValueStore());

  expect(record).toMatchObject({
    serverEntitlement: { active: true, plan: 'yearly', expiresAt: Date.parse('2028-01-04T12:00:00Z') },
    purchases: [{ receipt: 'lifetime-receipt' }, { receipt: 'yearly-receipt' }, { receipt: 'monthly-receipt' }],
  });
});
