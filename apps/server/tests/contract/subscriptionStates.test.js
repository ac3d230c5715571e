import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../support/testApp.js';
import { createAppStore } from './support/appStore.js';
import { createGooglePlay } from './support/googlePlay.js';
import { skipTime, startSystem } from './support/system.js';

const CREATE_STORE_BY_NAME = { 'Google Play': createGooglePlay, 'App Store': createAppStore };

/** Every SubscriptionState of Google's API and every Status of Apple's, 31 days after purchase. */
describe.each`
  storeName        | state                          | expiryInDays | active   | blockingReason
  ${'Google Play'} | ${'ACTIVE'}                    | ${29}        | ${true}  | ${undefined}
  ${'Google Play'} | ${'ACTIVE'}                    | ${-0.5}      | ${true}  | ${undefined}
  ${'Google Play'} | ${'IN_GRACE_PERIOD'}           | ${6}         | ${true}  | ${undefined}
  ${'Google Play'} | ${'CANCELED'}                  | ${29}        | ${true}  | ${undefined}
  ${'Google Play'} | ${'ON_HOLD'}                   | ${-1}        | ${false} | ${'suspended'}
  ${'Google Play'} | ${'PAUSED'}                    | ${-1}        | ${false} | ${'suspended'}
  ${'Google Play'} | ${'PENDING'}                   | ${-1}        | ${false} | ${'pendingPayment'}
  ${'Google Play'} | ${'PENDING_PURCHASE_CANCELED'} | ${-1}        | ${false} | ${undefined}
  ${'Google Play'} | ${'EXPIRED'}                   | ${-1}        | ${false} | ${undefined}
  ${'Google Play'} | ${'UNSPECIFIED'}               | ${29}        | ${false} | ${undefined}
  ${'App Store'}   | ${'ACTIVE'}                    | ${29}        | ${true}  | ${undefined}
  ${'App Store'}   | ${'ACTIVE'}                    | ${-0.5}      | ${true}  | ${undefined}
  ${'App Store'}   | ${'BILLING_GRACE_PERIOD'}      | ${-1}        | ${true}  | ${undefined}
  ${'App Store'}   | ${'BILLING_RETRY'}             | ${-1}        | ${false} | ${'suspended'}
  ${'App Store'}   | ${'EXPIRED'}                   | ${-1}        | ${false} | ${undefined}
  ${'App Store'}   | ${'REVOKED'}                   | ${29}        | ${false} | ${undefined}
`('$storeName subscription in state $state, expiring in $expiryInDays days', ({
  storeName, state, expiryInDays, active, blockingReason,
}) => {
  async function startInState() {
    const system = await startSystem(CREATE_STORE_BY_NAME[storeName]());
    await system.launchAndPurchase('monthly');
    const purchasedTransactions = system.store.listTransactions();
    skipTime(31 * DAY_MS);
    system.updatePurchase({
      state,
      expiresAt: Date.now() + expiryInDays * DAY_MS,
      gracePeriodExpiresDate: Date.now() + 15 * DAY_MS,
    });
    return { ...system, purchasedTransactions };
  }

  it(`has active ${active} from the server`, async () => {
    const { launchPhone } = await startInState();

    expect((await launchPhone()).getEntitlement()).toMatchObject({ active, isProvisional: false });
  });

  it(`has active ${active} when the on-device list is stale`, async () => {
    const { launchPhone, conditions, purchasedTransactions } = await startInState();
    conditions.staleTransactions = purchasedTransactions;

    expect((await launchPhone()).getEntitlement()).toMatchObject({ active, isProvisional: false });
  });

  it(`has active ${active} when the server is unreachable`, async () => {
    const { launchPhone, conditions } = await startInState();
    conditions.isServerReachable = false;

    expect((await launchPhone()).statuses).toEqual([active ? 'active' : 'inactive']);
  });

  it(`has blocking reason ${blockingReason}`, async () => {
    const { launchPhone } = await startInState();

    expect((await launchPhone()).getData().blockingPurchase?.reason).toBe(blockingReason);
  });
});
