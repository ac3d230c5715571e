import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSwings } from '../../../../../test/factories/session.js';
import { createSessionOn } from '../../../../../test/factories/time.js';
import { fixClock } from '../../support/fixClock.js';
import { renderRoute } from '../../support/renderApp.js';
import { createStudentDatabase, STUDENT_ID } from '../session/renderSession.js';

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

  it('gives no delta for a missing heart rate', async () => {
    await renderCompare(SESSIONS);

    expect(await screen.findByLabelText('Heart rate, bpm: 150, then not recorded')).toBeOnTheScreen();
  });

  it('explains a session without swings', async () => {
    await renderCompare([createSessionOn('2027-01-04', 0, { swings: [] }), LATEST_SESSION]);

    expect(await screen.findByText('No swings to compare')).toBeOnTheScreen();
  });

  it('gives the counts but no delta for a shot with under 10 swings', async () => {
    await renderCompare(SESSIONS);

    expect(await screen.findByLabelText('Drive: 71, then 78. From 5 and 6 swings')).toBeOnTheScreen();
  });

  it('compares the shots by another metric', async () => {
    const { user } = await renderCompare(SESSIONS);

    await user.press(await screen.findByRole('button', { name: 'Compare shots by: Quality' }));
    await user.press(screen.getByRole('radio', { name: 'Swings' }));

    expect(screen.getByLabelText(/^Drive: 5, then 6. Up 1/)).toBeOnTheScreen();
  });
});

describe('the verdict', () => {
  const createDrives = (overrides) => createSwings(20, overrides);
  const compareWith = async (earlierOverrides) => renderCompare([
    createSessionOn('2027-01-04', 0, { swings: createDrives(), ...earlierOverrides }),
    { ...LATEST_SESSION, swings: createDrives({ score: 80 }) },
  ], { database: await createStudentDatabase() });

  it('claims no change when only the scores differ', async () => {
    await compareWith({});

    expect(await screen.findByText('No clear change in the swing')).toBeOnTheScreen();
  });

  it('states a measured change', async () => {
    await compareWith({ swings: createDrives({ followThroughDegrees: 20 }) });

    expect(await screen.findByText('Your forehand drive is finishing better')).toBeOnTheScreen();
  });

  it('states a difference between two players', async () => {
    const swings = createDrives({ followThroughDegrees: 20 });

    await compareWith({ swings, profileId: STUDENT_ID });

    expect(await screen.findByText(/^Forehand drive follow-through: Amira 20°, Me 90°/)).toBeOnTheScreen();
  });

  it.each([
    ['The reference moved', { swings: createDrives({ referenceSpeed: 96 }) }],
    ['The reference moved with the level', { skillLevel: 'beginner' }],
    ['The grading changed', { gradingVersion: 1 }],
  ])('comes with the notice "%s"', async (title, earlierOverrides) => {
    await compareWith(earlierOverrides);

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('comes with no notice when both sessions had one reference', async () => {
    await compareWith({});

    await screen.findByText('Shot by shot');
    expect(screen.queryByText(/can score differently/)).toBeNull();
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
    const database = await createStudentDatabase();
    const studentSession = createSessionOn('2027-01-05', 50, { profileId: STUDENT_ID });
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
