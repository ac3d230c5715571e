import { screen } from '@testing-library/react-native';
import moment from 'moment';
import { createSwings } from '../../../../../test/factories/session.js';
import { createSessionOn } from '../../../../../test/factories/time.js';
import { countSvgNodes, dragChartTo, layOutChart } from '../../support/charts.js';
import { fixClock } from '../../support/fixClock.js';
import { renderRoute } from '../../support/renderApp.js';

const SESSIONS = [
  createSessionOn('2026-11-04', 60, {
    drillType: 'drop', swings: createSwings(5, { type: 'drop', strokeSide: 'backhand', score: 60 }),
  }),
  createSessionOn('2027-01-06', 78),
];

async function renderHistory(sessions, rangeName = 'threeMonths') {
  const params = { metric: 'score', sessionFilter: 'all', rangeName };
  const result = await renderRoute('TrendHistory', params, { sessions });
  const chart = await screen.findByLabelText(/^Quality over/);
  layOutChart(chart);
  return { ...result, chart };
}

fixClock();

describe('TrendHistoryScreen', () => {
  it('leads from a point of the chart to its session', async () => {
    const { user, navigation } = await renderHistory(SESSIONS);

    await dragChartTo(0);
    await user.press(screen.getByText('Drop drill'));

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'SessionDetail', params: { sessionId: '2026-11-04' } });
  });

  it('steps to the previous week with play without touching the chart', async () => {
    const { user } = await renderHistory(SESSIONS);

    await user.press(screen.getByRole('button', { name: 'Earlier sessions' }));

    expect(screen.getByRole('heading', { name: 'Week of 2 Nov 2026' })).toBeOnTheScreen();
  });

  it.each([
    ['Shot: All shots', 'Drop', 'Average quality: 60'],
    ['Side: Both sides', 'Forehand', 'Average quality: 78'],
    ['Sessions: All sessions', 'Drills', 'Average quality: 60'],
    ['Measurement: Quality', 'Swing speed', 'Average speed: 80 km/h'],
  ])('after "%s" is set to %s shows "%s"', async (chipName, optionName, expectedLabel) => {
    const { user } = await renderHistory(SESSIONS);

    await user.press(screen.getByRole('button', { name: chipName }));
    await user.press(screen.getByRole('radio', { name: optionName }));

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows the period before with its swing count', async () => {
    await renderHistory([createSessionOn('2026-09-02', 51), ...SESSIONS]);

    expect(screen.getByText('In the 3 months before').parent.parent.parent).toHaveTextContent(/^51.*5 swings$/);
  });

  it('says when quality was graded at different levels', async () => {
    await renderHistory([createSessionOn('2026-11-02', 85, { skillLevel: 'beginner' }), ...SESSIONS]);

    expect(screen.getByText('Graded at different levels')).toBeOnTheScreen();
  });

  it('draws a year of daily play in at most 200 SVG nodes', async () => {
    const sessions = Array.from({ length: 360 }, (_, dayCount) => (
      createSessionOn(moment().subtract(dayCount, 'days').format('YYYY-MM-DD'), 50 + (dayCount % 40))
    ));

    const { chart } = await renderHistory(sessions, 'year');

    expect(countSvgNodes(chart)).toBeGreaterThan(0);
    expect(countSvgNodes(chart)).toBeLessThanOrEqual(200);
  });
});
