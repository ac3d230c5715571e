import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestDatabase } from '../../../../../test/factories/database.js';
import { createSwings } from '../../../../../test/factories/session.js';
import { createSessionOn } from '../../../../../test/factories/time.js';
import { createProfile } from '../../../src/database/profiles.js';
import { fixClock } from '../../support/fixClock.js';
import { renderRoute } from '../../support/renderApp.js';

const LATEST_SESSION = createSessionOn('2027-01-08', 78, {
  swings: createSwings(6, { score: 78, followThroughScore: 90 }), avgHeartRate: null,
});
const SESSIONS = [createSessionOn('2027-01-02', 85), createSessionOn('2027-01-04', 71), LATEST_SESSION];

function renderCompare(sessions, options) {
  return renderRoute('Compare', { sessionId: LATEST_SESSION.id }, { sessions, ...options });
}

async function openPicker(user) {
  await user.press(await screen.findByRole('button', { name: /^Earlier session/ }));
}

fixClock();

describe('CompareScreen', () => {
  it('says when there is nothing to compare', async () => {
    await renderCompare([LATEST_SESSION]);

    expect(await screen.findByText('Nothing to compare yet')).toBeOnTheScreen();
  });

  it('opens against the previous session', async () => {
    await renderCompare(SESSIONS);

    expect(await screen.findByLabelText('Quality: 71, then 78. Up 7')).toBeOnTheScreen();
  });

  it('words the biggest change', async () => {
    await renderCompare(SESSIONS);

    expect(await screen.findByText('Quality rose from 71 to 78, led by a fuller follow-through.')).toBeOnTheScreen();
  });

  it('gives no delta for a missing heart rate', async () => {
    await renderCompare(SESSIONS);

    expect(await screen.findByLabelText('Heart rate, bpm: 150, then not recorded')).toBeOnTheScreen();
  });

  it('explains a session without swings', async () => {
    await renderCompare([createSessionOn('2027-01-04', 0, { swings: [] }), LATEST_SESSION]);

    expect(await screen.findByText('No swings to compare')).toBeOnTheScreen();
  });

  it('says when the sessions were graded at different levels', async () => {
    await renderCompare([createSessionOn('2027-01-04', 85, { skillLevel: 'beginner' }), LATEST_SESSION]);

    expect(await screen.findByText('Graded at different levels')).toBeOnTheScreen();
  });

  it('says nothing of levels when both sessions share one', async () => {
    await renderCompare(SESSIONS);

    await screen.findByText('Technique');
    expect(screen.queryByText('Graded at different levels')).toBeNull();
  });

  it('compares the shots by another metric', async () => {
    const { user } = await renderCompare(SESSIONS);

    await user.press(await screen.findByRole('button', { name: 'Compare shots by: Quality' }));
    await user.press(screen.getByRole('radio', { name: 'Swings' }));

    expect(screen.getByLabelText('Drive: 5, then 6. Up 1')).toBeOnTheScreen();
  });
});

describe('the session picker', () => {
  it('replaces the session that was pressed', async () => {
    const { user } = await renderCompare(SESSIONS);

    await openPicker(user);
    await user.press(await screen.findByRole('radio', { name: /Sat 2 Jan/ }));

    expect(await screen.findByLabelText('Quality: 85, then 78. Down 7')).toBeOnTheScreen();
  });

  it('reaches the sessions of another player', async () => {
    const database = await createTestDatabase();
    await createProfile(database, { id: 'student', name: 'Amira', nowMs: 0 });
    const studentSession = createSessionOn('2027-01-05', 50, { profileId: 'student' });
    const { user } = await renderCompare([...SESSIONS, studentSession], { database });

    await openPicker(user);
    await user.press(await screen.findByRole('button', { name: 'Player: Me' }));
    await user.press(screen.getByRole('radio', { name: 'Amira' }));
    await user.press(await screen.findByRole('radio', { name: /Tue 5 Jan/ }));

    expect(await screen.findByLabelText('Quality: 50, then 78. Up 28')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const olderSessions = Array.from({ length: 40 }, (_, index) => ({ id: `older-${index}` }));
    const { user } = await renderCompare([...olderSessions, LATEST_SESSION]);
    await openPicker(user);

    fireEvent(await screen.findByLabelText('Choose a session'), 'endReached');

    await waitFor(() => expect(screen.getByLabelText('Choose a session').props.data).toHaveLength(40));
  });
});
