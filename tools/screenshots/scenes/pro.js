import { goBack } from '../../../test/acceptance/support/sessionActions.js';

const SESSIONS = [{ id: 'first' }, { id: 'second' }, { id: 'third' }];

function tapButton(phone, name) {
  return phone.getByRole('button', { name }).click();
}

async function playPurchaseStates({
  phone, captureScreen, capturePages, selectSetting, clickControl,
}) {
  await phone.getByRole('radio', { name: 'Yearly' }).waitFor();
  await capturePages('paywall');

  await tapButton(phone, 'Restore');
  await captureScreen('paywall-nothing-to-restore');

  await selectSetting('purchaseOutcome', 'failed');
  await tapButton(phone, 'Continue');
  await captureScreen('paywall-failed');

  await selectSetting('purchaseOutcome', 'pending');
  await selectSetting('store', 'slow');
  await phone.getByRole('radio', { name: 'Lifetime' }).click();
  await tapButton(phone, 'Try again');
  await captureScreen('paywall-buying');
  await phone.getByText('Waiting for approval').waitFor();
  await captureScreen('paywall-pending');

  await clickControl('Restart phone app');
  await phone.getByRole('button', { name: 'Continue', exact: true }).scrollIntoViewIfNeeded();
  await captureScreen('paywall-loading');
  await selectSetting('store', 'failing');
  await clickControl('Restart phone app');
  await phone.getByText('Can’t reach the store').scrollIntoViewIfNeeded();
  await captureScreen('paywall-store-unavailable');
}

async function playServerStates({
  page, phone, captureScreen, selectSetting, clickControl,
}) {
  await page.route('**/entitlement', (route) => (
    route.request().method() === 'POST' ? route.fulfill({ status: 422, json: {} }) : route.continue()
  ));
  await tapButton(phone, /^Continue ·/);
  await phone.getByText('We couldn’t confirm that purchase').scrollIntoViewIfNeeded();
  await captureScreen('paywall-invalid');

  await selectSetting('server', 'slow');
  await selectSetting('store', 'failing');
  await page.evaluate(() => window.devices.phone.services.keyValueStore.removeItem('entitlement'));
  await clickControl('Restart phone app');
  await phone.getByText('Checking your plan').waitFor();
  await captureScreen('paywall-checking');
}

async function playSubscriberStates({
  phone, captureScreen, capturePages, clickControl,
}) {
  await phone.getByText('Profiles', { exact: true }).click();
  await phone.getByText('Current period ends').waitFor();
  await phone.getByRole('button', { name: 'Terms' }).scrollIntoViewIfNeeded();
  await captureScreen('plan-settings');

  for (const [rowName, screenName] of [['Yearly', 'plan'], ['Privacy', 'privacy'], ['Terms', 'terms']]) {
    await tapButton(phone, rowName);
    await capturePages(screenName);
    await goBack(phone);
  }

  await clickControl('Expire plan');
  await phone.getByText('Your plan ended on').waitFor();
  await captureScreen('paywall-lapsed');
}

export default [
  {
    name: 'paywall-purchase', device: 'phone', options: { sessions: SESSIONS, parameters: { ownedPlan: '' } }, playScene: playPurchaseStates,
  },
  {
    name: 'paywall-server', device: 'phone', options: { parameters: { ownedPlan: '' } }, playScene: playServerStates,
  },
  {
    name: 'paywall-subscriber', device: 'phone', options: { sessions: SESSIONS }, playScene: playSubscriberStates,
  },
];
