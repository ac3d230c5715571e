import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { createFinishSessions, MATCH } from '../../../../../test/factories/focus.js';
import { createSessionOn } from '../../../../../test/factories/time.js';
import { fixClock } from '../../support/fixClock.js';
import { renderRoute } from '../../support/renderApp.js';

const LOSS = [[1, 11], [2, 11], [11, 3], [4, 11]];

fixClock();

it('shows the games won and lost against the opponent pressed on Trends', async () => {
  const sessions = [
    createSessionOn('2027-01-04', 75, { ...MATCH, opponentName: 'Sam' }),
    createSessionOn('2027-01-06', 75, { gameScores: LOSS, opponentName: 'Sam' }),
  ];
  const { user } = await renderRoute('Trends', undefined, { sessions });

  await user.press(await screen.findByRole('button', { name: 'Sam: won 1, lost 1' }));

  expect(await screen.findByLabelText(/^Games: 4–\u2060?3/)).toBeOnTheScreen();
});

it('lists older opponents under See all', async () => {
  const sessions = ['Ali', 'Bo', 'Cat', 'Dev', 'Eve'].map((opponentName, index) => (
    createSessionOn(`2027-01-0${index + 1}`, 75, { ...MATCH, opponentName })
  ));
  const { user } = await renderRoute('Trends', undefined, { sessions });

  await user.press(await screen.findByRole('button', { name: 'See all opponents' }));

  expect(await screen.findByRole('button', { name: 'Ali: won 1, lost 0' })).toBeOnTheScreen();
});

it('loads the matches after the first page at the end of the list', async () => {
  const sessions = createFinishSessions(35, '2026-09-01', 'full', { ...MATCH, opponentName: 'Sam' });
  await renderRoute('HeadToHead', { opponentName: 'Sam' }, { sessions });
  const [firstMatch] = await screen.findAllByText('Match v Sam');

  fireEvent(firstMatch, 'endReached');

  await waitFor(() => {
    expect(screen.UNSAFE_getAllByType(FlatList).at(-1).props.data).toHaveLength(35);
  });
});
