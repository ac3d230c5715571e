import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { createFakeKeyValueStore } from '../../../dev/phoneServices.fake.js';
import { Button } from '../src/design-system/index.js';
import { renderApp, renderComponent } from './support/renderApp.js';

function CrashButton() {
  const [shouldThrow, setShouldThrow] = useState(false);
  if (shouldThrow) throw new Error('Render failed');
  return <Button label="Crash" onPress={() => setShouldThrow(true)} />;
}

describe('the entitlement gate', () => {
  it('opens History for a player with Pro', async () => {
    await renderApp();

    expect(await screen.findByRole('heading', { name: 'History' })).toBeVisible();
  });

  it('shows neither the paywall nor History while the cached entitlement is loading', async () => {
    const keyValueStore = {
      ...createFakeKeyValueStore(),
      getItem: (key) => (key === 'settings' ? Promise.resolve(null) : new Promise(() => {})),
    };

    await renderApp({ services: { keyValueStore } });

    await expect(screen.findAllByText(/Tinless Pro|History/, {}, { timeout: 300 })).rejects.toThrow('Unable to find');
  });

  it('lets a player without Pro reach the watch and data settings', async () => {
    const { user } = await renderApp({ isPro: false });

    await user.press(await screen.findByText('Watch and data'));

    expect(await screen.findByText('Watch connected')).toBeVisible();
  });

  it('opens History when the entitlement becomes active on another screen', async () => {
    const { user, services } = await renderApp({ isPro: false });
    await user.press(await screen.findByText('Watch and data'));

    await act(async () => services.billing.grantPlan('yearly'));

    expect(await screen.findByRole('heading', { name: 'History' })).toBeVisible();
  });
});

describe('the error boundary', () => {
  afterEach(() => jest.restoreAllMocks());

  it('restarts the app after a render error', async () => {
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { user } = await renderComponent(<CrashButton />);
    await user.press(screen.getByRole('button', { name: 'Crash' }));

    await user.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByRole('button', { name: 'Crash' })).toBeVisible();
  });

  it('logs a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { user, services } = await renderComponent(<CrashButton />);

    await user.press(screen.getByRole('button', { name: 'Crash' }));

    expect(await services.readErrorLog()).toContainEqual(expect.objectContaining({
      operation: 'render', description: expect.stringContaining('Render failed'),
    }));
  });
});

describe('the locale', () => {
  it('formats the times in History', async () => {
    await renderApp({ sessions: [{}], services: { locale: { languageTag: 'en-US', is24Hour: false } } });

    expect(await screen.findByText(/^6:30\sPM/)).toBeVisible();
  });
});
