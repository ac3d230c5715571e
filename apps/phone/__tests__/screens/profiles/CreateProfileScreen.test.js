import { act, screen } from '@testing-library/react-native';
import { listProfiles } from '../../../src/database/profiles.js';
import { failStatements } from '../../support/failStatements.js';
import { renderRoute } from '../../support/renderApp.js';
import { blockStatements } from '../../support/blockStatements.js';

async function typeName(name) {
  const result = await renderRoute('CreateProfile');
  await result.user.paste(await screen.findByLabelText('Name'), name);
  return result;
}

function submitForm(user) {
  return user.press(screen.getByRole('button', { name: 'Add player' }));
}

it('adds a player at the chosen level', async () => {
  const { user, database } = await typeName(' Amira ');
  await user.press(screen.getByRole('radio', { name: /Beginner/ }));

  await submitForm(user);

  await screen.findByText('No sessions yet');
  expect((await listProfiles(database))[1]).toMatchObject({ name: 'Amira', skillLevel: 'beginner' });
});

it('closes without a question after saving', async () => {
  const { user, services } = await typeName('Amira');

  await submitForm(user);

  await screen.findByRole('heading', { name: 'Profiles' });
  expect(services.dialogs.requests).toEqual([]);
});

it.each([
  ['  ', 'Enter a name of 1 to 40 characters.'],
  ['\u200B', 'Enter a name of 1 to 40 characters.'],
  ['me', /^Another player has this name/],
])('refuses the name "%s"', async (name, expectedMessage) => {
  const { user } = await typeName(name);

  await submitForm(user);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('keeps the typed name when saving fails', async () => {
  const { user, database } = await typeName('Amira');
  failStatements(database, /INSERT INTO profiles/);

  await submitForm(user);

  await screen.findByRole('alert', { name: /wasn’t saved/ });
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Amira');
});

describe('on slow storage', () => {
  async function submitSlowly() {
    const result = await typeName('Amira');
    const unblockStatements = blockStatements(result.database, /INSERT INTO profiles/);
    await submitForm(result.user);
    return { ...result, unblockStatements };
  }

  it('shows that the save is pending', async () => {
    await submitSlowly();

    expect(screen.getByRole('button', { name: 'Add player' })).toBeBusy();
  });

  it('does not offer to discard a player that is being saved', async () => {
    const { navigation, services } = await submitSlowly();

    await act(async () => navigation.goBack());

    expect(services.dialogs.requests).toEqual([]);
  });

  it('does not close a screen that was opened during the save', async () => {
    const { navigation, unblockStatements } = await submitSlowly();
    await act(async () => navigation.goBack());
    await act(async () => navigation.navigate('Terms'));

    unblockStatements();

    await screen.findByRole('alert', { name: /Amira added/ });
    expect(navigation.getCurrentRoute().name).toBe('Terms');
  });
});

it('stays open when the player chooses to keep editing', async () => {
  const { navigation, services } = await typeName('Amira');
  services.dialogs.setAnswer(false);

  await act(async () => navigation.goBack());

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Amira');
});

it('closes when the player chooses to discard', async () => {
  const { navigation } = await typeName('Amira');

  await act(async () => navigation.goBack());

  expect(navigation.getCurrentRoute().name).toBe('Profiles');
});
