import { createChartLayout } from '../../../src/components/charts/chartLayout.js';

const MONTH_TICKS = Array.from({ length: 12 }, (_, value) => ({ value, label: 'Nov' }));

function createLayout(overrides) {
  return createChartLayout({
    width: 256, height: 150, fontScale: 1, xDomain: [0, 12], xTicks: [], yValues: [1], ...overrides,
  });
}

describe('createChartLayout', () => {
  it.each([
    [[68, 77], [65, 70, 75, 80]],
    [[42, 118], [30, 60, 90, 120]],
    [[100], [90, 95, 100]],
    [[0], [0, 5, 10]],
  ])('encloses %j with the y ticks %j', (yValues, expectedTicks) => {
    expect(createLayout({ yValues }).yTicks).toEqual(expectedTicks);
  });

  it('keeps every second x label when all would overlap', () => {
    const { xTicks } = createLayout({ xTicks: MONTH_TICKS });

    expect(xTicks.map((tick) => tick.value)).toEqual([0, 2, 4, 6, 8, 10]);
  });

  it('drops an x label that the edge would cut off', () => {
    expect(createLayout({ xTicks: [{ value: 12, label: '14 Dec' }] }).xTicks).toEqual([]);
  });
});
