import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createSessionOn } from '../../../../../test/factories/time.js';
import { fixClock } from '../../support/fixClock.js';
import { renderRoute } from '../../support/renderApp.js';

const THREE_WEEKS = ['2026-12-23', '2026-12-30', '2027-01-06'].map((date) => createSessionOn(date));
const CELEBRATION = '2 achievements unlocked';

async function renderCelebration() {
  const result = await renderRoute('Trends', undefined, { sessions: THREE_WEEKS });
  await screen.findByText(CELEBRATION);
  return result;
}

fixClock();

describe('the celebration', () => {
  it('plays one haptic for achievements that unlock together', async () => {
    const { services } = await renderCelebration();

    expect(services.haptics.playedKinds).toEqual(['success']);
  });

  it('closes on request', async () => {
    const { user } = await renderCelebration();

    await user.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.queryByText(CELEBRATION)).not.toBeOnTheScreen();
  });

  it('is gone on the next visit', async () => {
    const { navigation } = await renderCelebration();

    await act(async () => navigation.navigate('HistoryTab'));
    await act(async () => navigation.navigate('TrendsTab'));

    expect(screen.queryByText(CELEBRATION)).not.toBeOnTheScreen();
  });

  it('is gone after a restart', async () => {
    const { database } = await renderCelebration();

    screen.unmount();
    await renderRoute('Trends', undefined, { database });
    await screen.findByText('Achievements');

    expect(screen.queryByText(CELEBRATION)).not.toBeOnTheScreen();
  });

  it('starts at its full size when motion is reduced', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

    await renderCelebration();

    expect(screen.getByTestId('celebrationBadge')).toHaveStyle({ transform: [{ scale: 1 }] });
  });
});

describe('the list of achievements', () => {
  it.each([
    ['the date of the earning session', '3 weeks, unlocked 6 Jan. Play 3 weeks in a row'],
    ['the progress of a locked one', 'Century, locked, 3 of 100. Play 100 sessions'],
  ])('gives %s', async (_, expectedLabel) => {
    const { user } = await renderCelebration();

    await user.press(screen.getByRole('button', { name: 'See all achievements' }));

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});
