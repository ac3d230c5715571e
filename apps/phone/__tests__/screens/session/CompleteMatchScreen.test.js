import { act, fireEvent, screen } from '@testing-library/react-native';
import { joinScores } from '../../../src/utils/formatSessions.js';
import { blockStatements } from '../../support/blockStatements.js';
import { failStatements } from '../../support/failStatements.js';
import { renderSession } from './renderSession.js';

const findButton = (name) => screen.findByRole('button', { name });

async function openForm(gameScores = [[11, 7], [3, 4]]) {
  const app = await renderSession({ gameScores });
  await app.user.press(await findButton('Complete this match'));
  return app;
}

async function enterScore(gameIndex, myPoints, oppPoints) {
  fireEvent.changeText(await screen.findByLabelText(`Game ${gameIndex}: Me`), String(myPoints));
  fireEvent.changeText(screen.getByLabelText(`Game ${gameIndex}: Opponent`), String(oppPoints));
}

async function saveWin(user) {
  await enterScore(2, 11, 5);
  await enterScore(3, 12, 10);
  await user.press(await findButton('Save'));
}

describe('CompleteMatchScreen', () => {
  it('returns to the session with the entered games', async () => {
    const { user } = await openForm();

    await saveWin(user);

    await findButton('Edit the result');
    expect(screen.getByText(joinScores('Won 3–0'))).toBeOnTheScreen();
  });

  it('lists an entered game as a set score with no rallies', async () => {
    const { user } = await openForm();
    await saveWin(user);

    await user.press(await findButton('Game 3: 12–10'));

    expect(await screen.findByLabelText(/^12–10, Score set/)).toBeOnTheScreen();
    expect(screen.queryByText(/box$/)).toBeNull();
  });

  it('reopens with the entered scores', async () => {
    const { user } = await openForm();
    await saveWin(user);

    await user.press(await findButton('Edit the result'));

    expect(await screen.findByLabelText('Game 3: Me')).toHaveDisplayValue('12');
  });

  it('records a retirement', async () => {
    const { user } = await openForm();

    await user.press(await screen.findByRole('radio', { name: 'You retired' }));
    await user.press(await findButton('Save'));

    expect(await screen.findByText(/· You retired$/)).toBeOnTheScreen();
  });

  it('records a single game', async () => {
    const { user } = await openForm([[11, 7]]);

    fireEvent(await screen.findByRole('switch', { name: 'It was a single game' }), 'valueChange', true);
    await user.press(await findButton('Save'));

    await findButton('Edit the result');
    expect(screen.getByText(joinScores('Won 11–7'))).toBeOnTheScreen();
  });

  it('refuses an impossible score', async () => {
    await openForm();

    await enterScore(2, 14, 5);

    expect(await screen.findByText(/^A game to 11 ends at 11/)).toBeOnTheScreen();
    expect(await findButton('Save')).toBeDisabled();
  });

  it('asks before discarding entered scores', async () => {
    const { navigation, services } = await openForm();
    await enterScore(2, 11, 5);

    await act(async () => navigation.goBack());

    expect(services.dialogs.requests).toMatchObject([{ title: 'Discard your changes?' }]);
  });

  it('keeps the scores when saving fails', async () => {
    const { database, user } = await openForm();
    failStatements(database, /INTO points/);

    await saveWin(user);

    await screen.findByText(/wasn’t saved/);
    expect(screen.getByLabelText('Game 3: Me')).toHaveDisplayValue('12');
  });

  it('closes no other screen when a slow save ends', async () => {
    const { database, navigation, user } = await openForm();
    const unblockStatements = blockStatements(database, /INTO points/);
    await saveWin(user);
    await screen.findByRole('button', { name: 'Save', busy: true });
    await act(async () => navigation.goBack());

    unblockStatements();

    await screen.findByText(joinScores('Won 3–0'));
    expect(navigation.getCurrentRoute().name).toBe('SessionDetail');
  });
});
