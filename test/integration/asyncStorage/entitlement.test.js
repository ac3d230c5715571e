import { expect, it } from 'vitest';
import { loadEntitlementRecord } from '../../../apps/phone/src/services/entitlement/entitlementCache.js';
import { createReleasedKeyValueStore } from '../../factories/keyValueStore.js';

it('loads the entitlement record of schemaVersion 1', async () => {
  const keyValueStore = await createReleasedKeyValueStore();

  const record = await loadEntitlementRecord({ keyValueStore });

  expect(record).toMatchObject({
    serverEntitlement: { active: true, plan: 'yearly', expiresAt: Date.parse('2028-01-04T12:00:00Z') },
    purchases: [
      { receipt: 'lifetime-receipt', verificationStatus: 'pending' },
      { receipt: 'yearly-receipt', verificationStatus: 'active' },
      { receipt: 'monthly-receipt', verificationStatus: 'invalid' },
    ],
  });
});

it('clears a refusal of schemaVersion 1 for the plan that the server has since granted', async () => {
  const keyValueStore = await createReleasedKeyValueStore();
  const text = await keyValueStore.getItem('entitlement');
  await keyValueStore.setItem('entitlement', text.replace('"verdict":"active"', '"verdict":"inactive"'));

  const { purchases } = await loadEntitlementRecord({ keyValueStore });

  expect(purchases[1]).toMatchObject({ plan: 'yearly', verificationStatus: 'active' });
});
