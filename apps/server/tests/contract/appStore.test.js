import { describe, expect, it } from 'vitest';
import { createSigningAuthority } from '../support/certificates.js';
import { createAppStore } from './support/appStore.js';
import { startSystem } from './support/system.js';

describe('a server with the wrong root certificate', () => {
  async function purchaseWithWrongCertificate() {
    const system = await startSystem(createAppStore());
    system.configureServer(createSigningAuthority().rootCertificate);
    await system.launchAndPurchase('lifetime');
    return system;
  }

  it('logs the rejection reason', async () => {
    const { readServerLog } = await purchaseWithWrongCertificate();

    expect(readServerLog()).toContain('"store":"apple","rejectionReason":"VERIFICATION_FAILURE"');
  });

  it('does not cause a second purchase', async () => {
    const { store, launchAndPurchase } = await purchaseWithWrongCertificate();

    await launchAndPurchase('yearly');

    expect(store.purchases).toHaveLength(1);
  });

  it('verifies the purchase at the first launch after it is repaired', async () => {
    const { configureServer, launchPhone } = await purchaseWithWrongCertificate();

    configureServer();

    expect((await launchPhone()).getEntitlement())
      .toMatchObject({ active: true, isProvisional: false });
  });
});

it('schedules a change from monthly to yearly for the next renewal', async () => {
  const { launchAndPurchase } = await startSystem(createAppStore());
  await launchAndPurchase('monthly');

  expect((await launchAndPurchase('yearly')).outcome).toBe('scheduled');
});
