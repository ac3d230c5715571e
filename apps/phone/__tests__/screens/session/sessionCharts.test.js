import { screen, within } from '@testing-library/react-native';
import { createSwings } from '../../../../../test/factories/session.js';
import { countSvgNodes, dragChartTo, layOutChart } from '../../support/charts.js';
import { renderSession, WON_MATCH } from './renderSession.js';

async function findChart(summary) {
  const chart = await screen.findByLabelText(summary);
  layOutChart(chart);
  return chart;
}

describe('the speed chart', () => {
  it.each([1, 400, 5000])('draws %i swings in at most 200 SVG nodes', async (swingCount) => {
    await renderSession({ ...WON_MATCH, swings: createSwings(swingCount) });

    const nodeCount = countSvgNodes(await findChart(/Swing speed through the session/));

    expect(nodeCount).toBeGreaterThan(0);
    expect(nodeCount).toBeLessThanOrEqual(200);
  });

  it('shows the speed, shot and grade of the touched swing', async () => {
    const lastSwing = createSwings(1, { type: 'kill', peakSpeed: 131, score: 90 });
    await renderSession({ swings: [...createSwings(20), ...lastSwing] });
    const chart = await findChart(/Swing speed through the session/);

    await dragChartTo(1000);

    expect(within(chart).getByText('131 km/h')).toBeOnTheScreen();
    expect(within(chart).getByText('Kill · Best')).toBeOnTheScreen();
  });
});

describe('the heart-rate chart', () => {
  it('shows the rate of the touched sample', async () => {
    await renderSession({ startedAt: 0, heartRateSamples: [[0, 112], [60000, 171]] });
    const chart = await findChart(/from 112 to 171 bpm/);

    await dragChartTo(0);

    expect(within(chart).getByText('112 bpm')).toBeOnTheScreen();
  });

  it('shows a recorded rate for a touch in a 20-minute gap', async () => {
    const heartRateSamples = Array.from({ length: 241 }, (_, index) => (
      index <= 120 ? [index * 5000, 170] : [index * 5000 + 20 * 60000, 110]
    ));
    await renderSession({ startedAt: 0, heartRateSamples });
    const chart = await findChart(/from 110 to 170 bpm/);

    await dragChartTo(165);

    expect(within(chart).getByText('170 bpm')).toBeOnTheScreen();
  });
});
