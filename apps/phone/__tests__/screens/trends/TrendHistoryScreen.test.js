import { screen } from '@testing-library/react-native';
import { OWNER_PROFILE_ID } from '@tinless/core';
import moment from 'moment';
import { createSwings } from '../../../../../test/factories/session.js';
import { createSessionOn } from '../../../../../test/factories/time.js';
import { countSvgNodes, dragChartTo, layOutChart } from '../../support/charts.js';
import { fixClock } from '../../support/fixClock.js';
import { renderRoute } from '../../support/renderApp.js';

const SESSIONS = [
  createSessionOn('2026-11-04', 60, { drillType: 'drop', swings: createSwings(5, { type: 'drop', score: 60 }) }),
  createSessionOn('2027-01-06', 78),
];

async function renderHistory(sessions, rangeName = 'threeMonths') {
  const params = { profileId: OWNER_PROFILE_ID, metric: 'qualityScore', rangeName };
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

  it('narrows the trend to one shot type', async () => {
    const { user } = await renderHistory(SESSIONS);

    await user.press(screen.getByRole('button', { name: 'Shot: All shots' }));
    await user.press(screen.getByRole('radio', { name: 'Drop' }));

    expect(await screen.findByLabelText('Average quality: 60')).toBeOnTheScreen();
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
