import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestDatabase } from '../../../../../test/factories/database.js';
import { FIXED_NOW_MS, parseLocalTime } from '../../../../../test/factories/time.js';
import { createFakeHealth } from '../../../../../test/health.fake.js';
import { createCoachDatabase } from '../../support/createCoachDatabase.js';
import { failStatements } from '../../support/failStatements.js';
import { fixClock } from '../../support/fixClock.js';
import { renderApp, renderRoute } from '../../support/renderApp.js';

const DAY_MS = 24 * 60 * 60 * 1000;

function createSessionsAt(...localTimes) {
  return localTimes.map((localTime, index) => ({ id: `session-${index}`, ...parseLocalTime(localTime) }));
}

fixClock();

describe('the list', () => {
  it('shows the empty state when there is no session', async () => {
    await renderApp();

    expect(await screen.findByText('Play a session on your watch to see it here.')).toBeVisible();
  });

  it('points to the player filter when only other players have sessions', async () => {
    await renderApp({ sessions: [{ profileId: 'student' }] });

    expect(await screen.findByText(/choose another player above/)).toBeVisible();
  });

  it('groups sessions under their days, latest first', async () => {
    await renderApp({ sessions: createSessionsAt('2027-01-04T19:00Z', '2027-01-08T07:00Z', '2027-01-08T18:00Z') });

    const headings = await screen.findAllByRole('heading', { name: /day/ });

    expect(headings.map((heading) => heading.props.children)).toEqual(['Today', 'Monday 4 January']);
  });

  it('describes a match in one label', async () => {
    await renderApp({ sessions: [{ gameScores: [[11, 7], [9, 11], [12, 10], [11, 6]] }] });

    const name = 'Match, Won 3–1, Quality: 75, 18:30 · 40 min · 3 swings, Synced';
    expect(await screen.findByRole('button', { name })).toBeVisible();
  });

  it('describes a session without swings', async () => {
    await renderApp({ sessions: [{ swings: [], gameScores: [[11, 7]] }] });

    expect(await screen.findByLabelText(/Quality: not recorded, .* No swings/)).toBeVisible();
  });

  it('opens the session that is pressed', async () => {
    const { navigation, user } = await renderRoute('History', undefined, { sessions: [{ id: 'pressed' }] });

    await user.press(await screen.findByText('Practice'));

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'SessionDetail', params: { sessionId: 'pressed' } });
  });

  it('loads older sessions when the end is reached', async () => {
    const sessions = Array.from({ length: 35 }, (_, index) => (
      { id: `session-${index}`, startedAt: FIXED_NOW_MS - index * DAY_MS }
    ));
    await renderApp({ sessions });
    const getLoadedDays = () => screen.getByTestId('session-list').props.data;
    await waitFor(() => expect(getLoadedDays()).toHaveLength(30));

    fireEvent(screen.getByTestId('session-list'), 'endReached');

    await waitFor(() => expect(getLoadedDays()).toHaveLength(35));
  });

  it('loads again after a failed read', async () => {
    const database = await createTestDatabase();
    const endFailure = failStatements(database, /ORDER BY startedAt DESC, sessions.id DESC/);
    const { user } = await renderApp({ database, sessions: [{}] });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    endFailure();

    await user.press(retryButton);

    expect(await screen.findByText('Practice')).toBeVisible();
  });

  it('shows only the sessions of the chosen player', async () => {
    const { user } = await renderApp({ database: await createCoachDatabase() });
    await user.press(await screen.findByRole('button', { name: 'Player: Me' }));

    await user.press(screen.getByRole('radio', { name: /Amira/ }));

    expect(await screen.findAllByText('Lob drill')).toHaveLength(2);
    expect(screen.queryByText('Practice')).toBeNull();
  });
});

describe('with Everyone selected', () => {
  async function renderEveryone() {
    const { user } = await renderApp({ database: await createCoachDatabase() });
    await user.press(await screen.findByRole('button', { name: 'Player: Me' }));
    await user.press(screen.getByRole('radio', { name: /Everyone/ }));
    return user;
  }

  it('lists the sessions of every player', async () => {
    await renderEveryone();

    expect(await screen.findAllByLabelText(/Lob drill/)).toHaveLength(2);
    expect(screen.getByLabelText(/Practice/)).toBeVisible();
  });

  it('names the player in each row', async () => {
    await renderEveryone();

    expect(await screen.findAllByRole('button', { name: /Amira.*Synced$/ })).toHaveLength(2);
  });

  it('shows the owner in Trends', async () => {
    const user = await renderEveryone();

    await user.press(screen.getByLabelText('Trends'));

    expect(await screen.findByRole('button', { name: 'Player: Me' })).toBeVisible();
  });
});

it('does not offer Everyone with one profile', async () => {
  const { user } = await renderApp();

  await user.press(await screen.findByRole('button', { name: 'Player: Me' }));

  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

it('links to the health permission when a healthState is pending', async () => {
  const health = createFakeHealth({ permissionStatus: 'undetermined' });
  const { user } = await renderApp({ sessions: [{ healthState: 'pending' }], services: { health } });

  await user.press(await screen.findByRole('button', { name: /Count squash as a workout/ }));

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeVisible();
});

describe('this week', () => {
  const sessions = createSessionsAt('2027-01-03T10:00Z', '2027-01-04T19:00Z', '2027-01-08T18:00Z');

  it.each(['Sessions: 2', 'On court: 1:20 h', 'Swings: 6'])('totals %s from Monday on', async (label) => {
    await renderApp({ sessions });

    expect(await screen.findByLabelText(label)).toBeVisible();
  });

  it('names the days played', async () => {
    await renderApp({ sessions });

    expect(await screen.findByLabelText('Played on Monday, Friday')).toBeVisible();
  });

  it('shows the streak', async () => {
    await renderApp({ sessions });

    expect(await screen.findByText('2-week streak')).toBeVisible();
  });
});
