import { describe, expect, it } from 'vitest';
import { assessProgress } from '@tinless/core';
import { BACKHAND_FINISH, createMeasurementRows } from '../../../../../test/factories/measurements.js';

function assessMeans(earlierMeans, laterMeans, overrides) {
  return assessProgress({
    earlierRows: createMeasurementRows(earlierMeans, overrides),
    laterRows: createMeasurementRows(laterMeans, overrides),
    subjects: [{ ...BACKHAND_FINISH, ...overrides }],
    skillLevel: 'intermediate',
  });
}

describe('assessProgress', () => {
  it('compares the periods when each has three sessions', () => {
    expect(assessMeans([30, 30, 30], [60, 60, 60, 60, 60])).toMatchObject({
      basis: 'periods', changes: [{ rating: 'better', later: { sessionCount: 5 } }],
    });
  });

  it('compares the halves of six sessions when the earlier period is empty', () => {
    expect(assessMeans([], [60, 60, 60, 30, 30, 30])).toMatchObject({
      basis: 'halves', changes: [{ rating: 'worse' }],
    });
  });

  it('counts the missing sessions over both periods', () => {
    expect(assessMeans([30], [60, 60, 60])).toMatchObject({ basis: null, missingSessionCount: 2 });
  });

  it('needs another session when six have too few swings', () => {
    const progress = assessMeans([], Array(6).fill(60), { swingCount: 2 });

    expect(progress).toMatchObject({ basis: null, missingSessionCount: 1 });
  });

  it('returns the mean of the whole later period while sessions are missing', () => {
    expect(assessMeans([], [40, 60]).changes[0].later.mean).toBeCloseTo(50);
  });

  it('rates a faster drive as neutral', () => {
    const { changes } = assessMeans([50, 50, 50], [90, 90, 90], { measurement: 'peakSpeed' });

    expect(changes).toMatchObject([{ status: 'increased', rating: 'neutral' }]);
  });

  it('lists a changed subject before a steady one', () => {
    const steadyRows = createMeasurementRows([60, 60, 60], { strokeSide: 'forehand' });

    const { changes } = assessProgress({
      earlierRows: [...steadyRows, ...createMeasurementRows([30, 30, 30])],
      laterRows: [...steadyRows, ...createMeasurementRows([60, 60, 60])],
      subjects: [steadyRows[0], BACKHAND_FINISH],
      skillLevel: 'intermediate',
    });

    expect(changes.map((change) => change.status)).toEqual(['increased', 'steady']);
  });
});
