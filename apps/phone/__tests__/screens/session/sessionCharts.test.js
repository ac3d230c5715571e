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
});

describe('the swing path', () => {
  const swings = [...createSwings(9), ...createSwings(2, { type: 'lob', strokeSide: 'backhand' })];

  it('starts at the most played shot', async () => {
    await renderSession({ swings });

    expect(await screen.findByLabelText('Swing path from 9 swings: Forehand · tight')).toBeOnTheScreen();
  });

  it('changes to the chosen shot', async () => {
    const { user } = await renderSession({ swings });

    await user.press(await screen.findByRole('button', { name: 'Shot: Drive' }));
    await user.press(screen.getByRole('radio', { name: 'Lob' }));

    expect(await screen.findByLabelText('Swing path from 2 swings: Backhand')).toBeOnTheScreen();
  });
});
