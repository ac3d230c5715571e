import { screen } from '@testing-library/react-native';
import { getTargetZone } from '@tinless/core';
import { createSwings } from '../../../../../test/factories/session.js';
import { createSessionOn } from '../../../../../test/factories/time.js';
import {
  createStudentDatabase, renderSession, renderSessionRoute, STUDENT_ID,
} from './renderSession.js';

const ZONE = getTargetZone({ measurement: 'followThroughDegrees', shotType: 'drive', skillLevel: 'intermediate' });
const SHORT_DRIVES = createSwings(12, { followThroughDegrees: ZONE.min - 18 });
const FULL_DRIVES = createSwings(12, { followThroughDegrees: ZONE.max });

const renderDrive = (session, options) => (
  renderSessionRoute('ShotDetail', session, { params: { shotType: 'drive' }, ...options })
);

async function openLastMonth(sessions) {
  const { user } = await renderDrive({ swings: FULL_DRIVES }, { sessions });
  await user.press(await screen.findByRole('checkbox', { name: 'Last month' }));
}

describe('the swing picture', () => {
  it.each([
    ['You stop 18° short', SHORT_DRIVES],
    ['You finish in the zone', FULL_DRIVES],
    ['12 of 13 finish well', [...FULL_DRIVES, SHORT_DRIVES[0]]],
    ['12 of 24 stop short', [...FULL_DRIVES, ...SHORT_DRIVES]],
  ])('has the headline "%s"', async (headline, swings) => {
    await renderDrive({ swings });

    expect(await screen.findByRole('heading', { name: headline })).toBeOnTheScreen();
  });

  it('does not address the owner about a student', async () => {
    const database = await createStudentDatabase();

    await renderDrive({ swings: SHORT_DRIVES, profileId: STUDENT_ID }, { database });

    expect(await screen.findByText('Stops 18° short')).toBeOnTheScreen();
  });

  it('follows the selected side', async () => {
    const backhands = createSwings(2, { strokeSide: 'backhand', backswingDegrees: 77 });
    const { user } = await renderDrive({ swings: [...SHORT_DRIVES, ...backhands] });

    await user.press(await screen.findByRole('radio', { name: 'Backhand · 2' }));

    expect(await screen.findByLabelText(/^Backhand drive: backswing 77°/)).toBeOnTheScreen();
  });

  it('follows the shot selected on the session screen', async () => {
    const { user } = await renderSession({ swings: [...FULL_DRIVES, ...createSwings(2, { type: 'lob' })] });

    await user.press(await screen.findByRole('button', { name: 'Shot: Forehand drive' }));
    await user.press(screen.getByRole('radio', { name: 'Forehand lob' }));

    expect(await screen.findByLabelText(/^Forehand lob: backswing/)).toBeOnTheScreen();
  });

  it('compares the top swings with all of them', async () => {
    const swings = [
      ...createSwings(6, { backswingDegrees: 100 }),
      ...createSwings(2, { backswingDegrees: 140, score: 95 }),
    ];
    const { user } = await renderDrive({ swings });

    await user.press(await screen.findByRole('checkbox', { name: 'Top swings' }));

    expect(await screen.findByLabelText('Backswing: Top swings 140°, All swings 110°')).toBeOnTheScreen();
  });
});

describe('the comparison with last month', () => {
  it('claims no change when only the scores differ', async () => {
    const swings = createSwings(12, { followThroughDegrees: ZONE.max, score: 40 });

    await openLastMonth([createSessionOn('2026-12-20', 0, { swings })]);

    expect(await screen.findByText('No clear change')).toBeOnTheScreen();
  });

  it('states a measured change', async () => {
    const swings = createSwings(12, { followThroughDegrees: 30 });

    await openLastMonth(['2026-12-20', '2026-12-27'].map((date) => createSessionOn(date, 0, { swings })));

    expect(await screen.findByText('Your forehand drive is finishing better')).toBeOnTheScreen();
  });

  it('gives no verdict from under 10 swings', async () => {
    await openLastMonth([createSessionOn('2026-12-20')]);

    expect(await screen.findByText('Too few swings to tell a change')).toBeOnTheScreen();
  });

  it.each([
    ['31 days earlier', createSessionOn('2026-12-06')],
    ['played later', createSessionOn('2027-01-07')],
    ['that is a drill', createSessionOn('2026-12-20', 75, { drillType: 'drive' })],
    ['of another player', createSessionOn('2026-12-20', 75, { profileId: 'another' })],
  ])('leaves out a session %s', async (_, session) => {
    await openLastMonth([session]);

    expect(await screen.findByText('Nothing from last month')).toBeOnTheScreen();
  });
});
