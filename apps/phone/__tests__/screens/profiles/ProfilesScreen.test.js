import { screen, waitFor } from '@testing-library/react-native';
import { THEMES } from '../../../src/design-system/themes.js';
import { loadSettings } from '../../../src/services/settings/settingsStore.js';
import { renderRoute } from '../../support/renderApp.js';

describe('the speed unit', () => {
  async function chooseMph(user) {
    await user.press(await screen.findByRole('radio', { name: 'mph' }));
  }

  it('is stored', async () => {
    const { user, services } = await renderRoute('Profiles');

    await chooseMph(user);

    expect(await loadSettings(services.keyValueStore)).toMatchObject({ speedUnit: 'mph' });
  });

  it('is sent to the watch', async () => {
    const { user, services } = await renderRoute('Profiles');
    const pushSettings = jest.spyOn(services.watchLink, 'pushSettings');

    await chooseMph(user);

    await waitFor(() => expect(pushSettings.mock.lastCall).toMatchObject([{ speedUnit: 'mph' }]));
  });

  it('stays as it was when saving fails', async () => {
    const { user, services } = await renderRoute('Profiles');
    services.keyValueStore.setItem = () => Promise.reject(new Error('disk full'));

    await chooseMph(user);

    await screen.findByRole('alert', { name: /wasn’t saved/ });
    expect(screen.getByRole('radio', { name: 'km/h' })).toBeChecked();
  });
});

describe('the appearance', () => {
  async function chooseHighContrast(user) {
    await user.press(await screen.findByRole('button', { name: /Appearance/ }));
    await user.press(screen.getByRole('radio', { name: /High contrast/ }));
  }

  it('recolours the app', async () => {
    const { user } = await renderRoute('Profiles');

    await chooseHighContrast(user);

    const title = screen.getByRole('heading', { name: 'Profiles' });
    await waitFor(() => expect(title).toHaveStyle({ color: THEMES.highContrast.colors.text }));
  });

  it('sets the colour scheme of system dialogs', async () => {
    const setColorScheme = jest.fn();
    const { user } = await renderRoute('Profiles', undefined, { services: { setColorScheme } });

    await chooseHighContrast(user);

    await waitFor(() => expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]));
  });
});
