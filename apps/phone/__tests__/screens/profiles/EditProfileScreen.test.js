import { screen, waitFor } from '@testing-library/react-native';
import { listProfiles } from '../../../src/database/profiles.js';
import { createCoachDatabase } from '../../support/createCoachDatabase.js';
import { failStatements } from '../../support/failStatements.js';
import { renderRoute } from '../../support/renderApp.js';

async function openProfile(name) {
  const result = await renderRoute('Profiles', undefined, { database: await createCoachDatabase() });
  await result.user.press(await screen.findByText(name));
  return result;
}

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

it('renames a player', async () => {
  const { user } = await openProfile('Amira');
  await user.paste(screen.getByLabelText('Name'), 'Amira K');

  await pressButton(user, 'Save');

  expect(await screen.findByText('Amira K')).toBeVisible();
});

it('changes the level', async () => {
  const { user, database } = await openProfile('Amira');
  await user.press(screen.getByRole('radio', { name: /Advanced/ }));

  await pressButton(user, 'Save');

  await screen.findByRole('heading', { name: 'Profiles' });
  expect((await listProfiles(database))[1].skillLevel).toBe('advanced');
});

it('explains the Unassigned player', async () => {
  const { user } = await renderRoute('Profiles', undefined, { sessions: [{ profileId: 'deleted' }] });

  await user.press(await screen.findByText('Unassigned'));

  expect(await screen.findByText('Sessions without a player')).toBeVisible();
});

it('opens History filtered by the player', async () => {
  const { user } = await openProfile('Amira');

  await pressButton(user, /View history/);

  expect(await screen.findAllByText('Lob drill')).toHaveLength(2);
});

describe('the learned style', () => {
  it('shows how many swings it comes from', async () => {
    await openProfile('Amira');

    expect(await screen.findByText('Learned from 6 swings')).toBeVisible();
  });

  it('sends a reset to the watch', async () => {
    const { user, services } = await openProfile('Amira');
    const pushSettings = jest.spyOn(services.watchLink, 'pushSettings');

    await pressButton(user, /Reset learned style/);

    await waitFor(() => {
      const [{ profiles: [, amira] }] = pushSettings.mock.lastCall;
      expect(amira.styleResetAt).toBeGreaterThan(0);
    });
  });
});

describe('deleting', () => {
  it('is not offered for the owner', async () => {
    await openProfile('Me');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Me');
    expect(screen.queryByRole('button', { name: 'Delete player' })).toBeNull();
  });

  it('gives the session count in the confirmation', async () => {
    const { user, services } = await openProfile('Amira');

    await pressButton(user, 'Delete player');

    expect(services.dialogs.requests[0].message).toMatch(/^Their 2 sessions/);
  });

  it('returns to a list without the player, even with unsaved edits', async () => {
    const { user, services } = await openProfile('Amira');
    await user.paste(screen.getByLabelText('Name'), 'Am');

    await pressButton(user, 'Delete player');

    await screen.findByRole('heading', { name: 'Profiles' });
    expect(screen.queryByText('Amira')).toBeNull();
    expect(services.dialogs.requests).toHaveLength(1);
  });

  it('returns the filter to the owner', async () => {
    const { user } = await openProfile('Amira');
    await pressButton(user, /View history/);
    await pressButton(user, 'Profiles');

    await pressButton(user, 'Delete player');

    await screen.findByRole('heading', { name: 'Profiles' });
    await pressButton(user, 'History');
    expect(await screen.findByRole('button', { name: 'Player: Me' })).toBeVisible();
  });

  it('reports a failure', async () => {
    const { user, database } = await openProfile('Amira');
    failStatements(database, /DELETE FROM profiles/);

    await pressButton(user, 'Delete player');

    expect(await screen.findByRole('alert', { name: /Amira wasn’t deleted/ })).toBeOnTheScreen();
  });
});
