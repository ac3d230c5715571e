import { screen } from '@testing-library/react-native';
import { joinScores } from '../../../src/utils/formatSessions.js';
import { renderSession, WON_MATCH } from './renderSession.js';

async function openGame(name) {
  const { user } = await renderSession({ ...WON_MATCH, swings: [] });
  await user.press(await screen.findByRole('button', { name }));
  return user;
}

describe('RallyListScreen', () => {
  it('lists every rally of the game', async () => {
    await openGame('Game 3: 12–10');

    expect(await screen.findAllByText(/(Serving|Receiving), (left|right) box/)).toHaveLength(22);
  });

  it('gives a rally its score, server and box', async () => {
    await openGame('Game 1: 11–7');

    expect(await screen.findByLabelText('9–7, Won, Serving, left box')).toBeOnTheScreen();
  });

  it('marks a saved game point', async () => {
    await openGame('Game 3: 12–10');

    expect(await screen.findByLabelText(/^10–10, Game point saved/)).toBeOnTheScreen();
  });

  it('switches to another game', async () => {
    const user = await openGame('Game 1: 11–7');

    await user.press(await screen.findByRole('radio', { name: 'G2' }));

    expect(await screen.findByText(joinScores('Lost 9–11'))).toBeOnTheScreen();
  });
});
