import { screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../../../../dev/billing.fake.js';
import { createFakeKeyValueStore } from '../../../../../dev/phoneServices.fake.js';
import { cacheEntitlement } from '../../../../../test/factories/entitlement.js';
import { renderRoute } from '../../support/renderApp.js';

function findButton(name) {
  return screen.findByRole('button', { name });
}

function renderWithOwnedPlans(routeName, plans) {
  const billing = createFakeBilling();
  plans.forEach(billing.grantPlan);
  return renderRoute(routeName, undefined, { isPro: false, services: { billing } });
}

describe('the Pro section of Profiles', () => {
  it('shows when the current period ends', async () => {
    const keyValueStore = createFakeKeyValueStore();
    await cacheEntitlement(keyValueStore, { expiresAt: Date.UTC(2127, 9, 14) });

    await renderRoute('Profiles', undefined, { isPro: false, services: { keyValueStore } });

    expect(await screen.findByText('Current period ends 14 October 2127')).toBeOnTheScreen();
  });

  it('does not present a provisional expiry as the end of the plan', async () => {
    await renderWithOwnedPlans('Profiles', ['yearly']);

    expect(await screen.findByText('Active · confirming your purchase')).toBeOnTheScreen();
  });

  it('links to a subscription that continues beside Lifetime', async () => {
    await renderWithOwnedPlans('Profiles', ['monthly', 'lifetime']);

    expect(await findButton(/Manage subscription/)).toHaveTextContent(/You still have a Monthly plan/);
  });

  it('has no subscription link for Lifetime alone', async () => {
    await renderWithOwnedPlans('Profiles', ['lifetime']);

    await findButton(/Restore purchases/);
    expect(screen.queryByText('Manage subscription')).toBeNull();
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

describe('switching to yearly', () => {
  it('replaces the monthly plan', async () => {
    const { user } = await renderWithOwnedPlans('ProPlan', ['monthly']);

    await user.press(await findButton('Switch · £29.99 a year'));

    expect(await screen.findByRole('heading', { name: 'Yearly' })).toBeOnTheScreen();
  });

  it('is not offered for a plan of another store account', async () => {
    const keyValueStore = createFakeKeyValueStore();
    await cacheEntitlement(keyValueStore, { plan: 'monthly' });

    await renderRoute('ProPlan', undefined, { isPro: false, services: { keyValueStore } });

    await screen.findByText('Switch to Lifetime');
    expect(screen.queryByText('Switch to Yearly')).toBeNull();
  });
});

describe('switching to lifetime', () => {
  it('buys nothing when the subscriber declines the warning', async () => {
    const { user, services } = await renderRoute('ProPlan');
    services.dialogs.setAnswer(false);

    await user.press(await findButton(/^Buy Lifetime/));

    expect(services.dialogs.requests).toMatchObject([{ title: 'Your subscription keeps running' }]);
    expect(await services.billing.getOwnedPurchases()).toEqual([]);
  });

  it('reminds the buyer to stop the subscription', async () => {
    const { user } = await renderWithOwnedPlans('ProPlan', ['yearly']);

    await user.press(await findButton(/^Buy Lifetime/));

    expect(await screen.findByText(/cancel it in your store account so that it doesn’t renew/)).toBeOnTheScreen();
  });
});
