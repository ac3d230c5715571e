import { screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../../../../dev/billing.fake.js';
import { createFakeKeyValueStore } from '../../../../../dev/phoneServices.fake.js';
import { cacheEntitlement } from '../../../../../test/factories/entitlement.js';
import { renderRoute } from '../../support/renderApp.js';

function findButton(name) {
  return screen.findByRole('button', { name });
}

describe('the Pro section of Profiles', () => {
  it('shows when the current period ends', async () => {
    const keyValueStore = createFakeKeyValueStore();
    await cacheEntitlement(keyValueStore, { expiresAt: Date.UTC(2127, 9, 14) });

    await renderRoute('Profiles', undefined, { isPro: false, services: { keyValueStore } });

    expect(await screen.findByText('Current period ends 14 October 2127')).toBeOnTheScreen();
  });

  it('does not present a provisional expiry as the end of the plan', async () => {
    const billing = createFakeBilling({ ownedPlan: 'yearly' });

    await renderRoute('Profiles', undefined, { isPro: false, services: { billing } });

    expect(await screen.findByText('Active · confirming your purchase')).toBeOnTheScreen();
  });

  it('confirms a restore', async () => {
    const billing = createFakeBilling({ ownedPlan: 'yearly' });
    const { user } = await renderRoute('Profiles', undefined, { services: { billing } });

    await user.press(await findButton(/Restore purchases/));

    expect(await screen.findByText('Your purchase is restored.')).toBeOnTheScreen();
  });

  it('says where to manage the subscription when the store does not open', async () => {
    const { user, services } = await renderRoute('Profiles');
    services.billing.setStoreAvailable(false);

    await user.press(await findButton(/Manage subscription/));

    expect(await screen.findByText(/Look under Subscriptions/)).toBeOnTheScreen();
  });
});

describe('switching to lifetime', () => {
  it('buys nothing when the subscriber declines the warning', async () => {
    const { user, services } = await renderRoute('ProPlan');
    services.dialogs.setAnswer(false);

    await user.press(await findButton('Buy Lifetime · £79.99'));

    expect(services.dialogs.requests).toMatchObject([{ title: 'Your subscription keeps running' }]);
    expect(await services.billing.getOwnedPurchases()).toEqual([]);
  });

  it('reminds the buyer to stop the subscription', async () => {
    const { user } = await renderRoute('ProPlan');

    await user.press(await findButton('Buy Lifetime · £79.99'));

    expect(await screen.findByText(/Had a subscription before/)).toBeOnTheScreen();
  });
});
