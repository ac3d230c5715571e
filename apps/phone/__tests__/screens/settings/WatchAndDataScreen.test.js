import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeHealth } from '../../../../../test/health.fake.js';
import { renderRoute } from '../../support/renderApp.js';

async function renderWithHealth(permissionStatus, options) {
  const health = createFakeHealth({ permissionStatus });
  return { health, ...await renderRoute('WatchAndData', undefined, { services: { health }, ...options }) };
}

it.each([
  ['unreachable', /Sessions wait on your watch/],
  ['notInstalled', /^Get Tinless from the app store/],
  ['notPaired', /^Pair your watch/],
])('says what to do when the watch is %s', async (watchStatus, expectedAdvice) => {
  const { link } = await renderRoute('WatchAndData');

  link.setStatus(watchStatus);

  expect(await screen.findByText(expectedAdvice)).toBeVisible();
});

it('writes the waiting workouts once a player without Pro allows it', async () => {
  const { user, health } = await renderWithHealth('undetermined', {
    isPro: false, sessions: [{ id: 'waiting', healthState: 'pending' }],
  });

  await user.press(await screen.findByRole('button', { name: 'Continue' }));

  await waitFor(() => expect(health.writtenSessionIds).toEqual(['waiting']));
});

it('opens the system settings after a denial', async () => {
  const { user, health } = await renderWithHealth('denied');
  const openSettings = jest.spyOn(health, 'openSettings');

  await user.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('reads the permission again when the app returns to the foreground', async () => {
  AppState.addEventListener.mockClear();
  const { health } = await renderWithHealth('denied');
  await screen.findByText('Access is off');
  const changeAppState = (appState) => AppState.addEventListener.mock.calls
    .forEach(([, listener]) => listener(appState));

  changeAppState('background');
  health.setPermissionStatus('granted');
  changeAppState('active');

  expect(await screen.findByText('Saving workouts')).toBeVisible();
});

it('reports a permission request that fails', async () => {
  const { user, health } = await renderWithHealth('undetermined');
  health.requestPermission = () => Promise.reject(new Error('No activity'));

  await user.press(await screen.findByRole('button', { name: 'Continue' }));

  expect(await screen.findByRole('alert', { name: /Apple Health didn’t open/ })).toBeOnTheScreen();
});
