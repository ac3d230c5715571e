import { describe, expect, it } from 'vitest';
import {
  assessChanges, COACHED_MEASUREMENTS, rateChange, SHOT_TYPES,
} from '@tinless/core';
import {
  BACKHAND_FINISH, createMeasurementRow, createMeasurementRows,
} from '../../../../../test/factories/measurements.js';

function assessFinish(earlierRows, laterRows, options = {}) {
  return assessChanges({
    earlierRows, laterRows, subjects: [BACKHAND_FINISH], ...options,
  })[0];
}

function getStatus(earlierMeans, laterMeans, options) {
  const rowsByPeriod = [earlierMeans, laterMeans].map((means) => createMeasurementRows(means));
  return assessFinish(...rowsByPeriod, options).status;
}

function createSpeedRow(shotType, swingCount) {
  return createMeasurementRow({ shotType, swingCount, measurement: 'peakSpeed' });
}

describe('assessChanges', () => {
  it('returns the mean and the counts of each period', () => {
    const change = assessFinish(createMeasurementRows([40, 50]), createMeasurementRows([70]));

    expect(change).toMatchObject({
      ...BACKHAND_FINISH,
      earlier: { mean: expect.closeTo(45), swingCount: 60, sessionCount: 2 },
      later: { mean: expect.closeTo(70), swingCount: 30, sessionCount: 1 },
    });
  });

  it.each([
    ['increased', [74, 78, 82, 78]],
    ['decreased', [20, 24, 28, 24]],
    ['steady', [56, 60, 64, 60]],
  ])('returns %s for later session means of %j, after about 50', (status, laterMeans) => {
    expect(getStatus([46, 50, 54, 50], laterMeans)).toBe(status);
  });

  it('needs a larger difference from a player who varies more between sessions', () => {
    expect(getStatus([20, 50, 80, 50], [48, 78, 108, 78])).toBe('steady');
  });

  it('does not treat many swings of one session as many sessions', () => {
    const [earlierRow, laterRow] = createMeasurementRows([50, 70], { swingCount: 5000 });

    expect(assessFinish([earlierRow], [laterRow]).status).toBe('steady');
  });

  it('finds a large change between two single sessions', () => {
    expect(getStatus([40], [100])).toBe('increased');
  });

  it('ignores a significant difference below the deviation between sessions', () => {
    expect(getStatus(Array(100).fill(50), Array(100).fill(57))).toBe('steady');
  });

  it.each([[62, 'steady'], [80, 'increased']])('for %i after 50 in grading version 1 returns %s', (laterMean, status) => {
    const earlierRows = createMeasurementRows(Array(40).fill(50), { gradingVersion: 1 });
    const laterRows = createMeasurementRows(Array(40).fill(laterMean));

    expect(assessFinish(earlierRows, laterRows).status).toBe(status);
  });

  it('gives a session of two swings little weight in the mean', () => {
    const laterRows = [
      ...createMeasurementRows([60, 60, 60]), createMeasurementRow({ mean: 120, swingCount: 2 }),
    ];

    expect(assessFinish([], laterRows).later.mean).toBeLessThan(64);
  });

  it.each([[9, 'insufficientData'], [10, 'increased']])('with %i later swings returns %s', (swingCount, status) => {
    const laterRows = [createMeasurementRow({ mean: 170, swingCount })];

    expect(assessFinish(createMeasurementRows([50, 50, 50]), laterRows).status).toBe(status);
  });

  it('returns insufficientData when a period has fewer than minSessionCount sessions', () => {
    expect(getStatus([40, 40], [100, 100, 100], { minSessionCount: 3 })).toBe('insufficientData');
  });

  it('returns a null mean for a period without rows', () => {
    expect(assessFinish([], createMeasurementRows([60])).earlier.mean).toBeNull();
  });

  it.each([
    { shotType: 'drop' }, { strokeSide: 'forehand' }, { measurement: 'backswingDegrees' },
  ])('ignores rows with %j', (otherSubject) => {
    const laterRows = createMeasurementRows([100], otherSubject);

    expect(assessFinish([], laterRows).later.sessionCount).toBe(0);
  });

  it.each([[1, 'increased'], [6, 'steady']])('with familyCount %i returns %s for a marginal change', (familyCount, status) => {
    expect(getStatus([46, 50, 54, 50], [64, 68, 72, 68], { familyCount })).toBe(status);
  });

  it('returns steady for a marginal change that is one of five comparisons', () => {
    const subjects = COACHED_MEASUREMENTS
      .map((measurement) => ({ ...BACKHAND_FINISH, measurement }));
    const [earlierRows, laterRows] = [[46, 50, 54, 50], [64, 68, 72, 68]]
      .map((means) => subjects.flatMap((subject) => createMeasurementRows(means, subject)));

    expect(assessChanges({ earlierRows, laterRows, subjects }))
      .toContainEqual(expect.objectContaining({ ...BACKHAND_FINISH, status: 'steady' }));
  });

  it('does not count an untestable subject as a comparison', () => {
    const subjects = SHOT_TYPES.map((shotType) => ({ ...BACKHAND_FINISH, shotType })).slice(1);

    expect(getStatus([46, 50, 54, 50], [64, 68, 72, 68], { subjects })).toBe('increased');
  });

  it('estimates dispersion separately for each measurement', () => {
    const speedRows = createMeasurementRows([20, 60, 100, 140], { measurement: 'peakSpeed' });

    const [change] = assessChanges({
      earlierRows: [...speedRows, ...createMeasurementRows([50, 50, 50, 50])],
      laterRows: [...speedRows, ...createMeasurementRows([80, 80, 80, 80])],
    });

    expect(change.status).toBe('increased');
  });

  it('tests the follow-through and speed of the three most played shots by default', () => {
    const rows = [['lob', 11], ['drive', 60], ['drop', 12], ['volley', 20]]
      .map((shot) => createSpeedRow(...shot));

    const changes = assessChanges({ earlierRows: rows, laterRows: rows });

    expect(changes.map((change) => `${change.shotType} ${change.measurement}`)).toEqual([
      'drive followThroughDegrees', 'drive peakSpeed',
      'volley followThroughDegrees', 'volley peakSpeed',
      'drop followThroughDegrees', 'drop peakSpeed',
    ]);
  });

  it('prefers a shot that both periods hold to a more played one', () => {
    const changes = assessChanges({
      earlierRows: [createSpeedRow('drive', 9), createSpeedRow('drop', 10)],
      laterRows: [createSpeedRow('drive', 60), createSpeedRow('drop', 10)],
    });

    expect(changes[0].shotType).toBe('drop');
  });

  it('does not prefer a shot with under 10 later swings', () => {
    const changes = assessChanges({
      earlierRows: [createSpeedRow('drop', 10)],
      laterRows: [createSpeedRow('drive', 60), createSpeedRow('drop', 9)],
    });

    expect(changes[0].shotType).toBe('drive');
  });
});

describe('rateChange', () => {
  const ZONE = { min: 80, max: 140 };
  const createChange = (status, earlierMean, laterMean) => (
    { status, earlier: { mean: earlierMean }, later: { mean: laterMean } }
  );

  it.each([
    ['increased', 50, 70, 'better'],
    ['increased', 50, 100, 'better'],
    ['decreased', 170, 150, 'better'],
    ['decreased', 100, 70, 'worse'],
    ['increased', 120, 160, 'worse'],
    ['increased', 90, 120, 'neutral'],
    ['increased', 50, 150, 'neutral'],
    ['steady', 50, 55, null],
  ])('rates %s from %i to %i as %s for a zone of 80 to 140', (status, earlierMean, laterMean, rating) => {
    expect(rateChange(createChange(status, earlierMean, laterMean), ZONE)).toBe(rating);
  });

  it('treats a null bound as open', () => {
    expect(rateChange(createChange('increased', 70, 200), { min: 80, max: null })).toBe('better');
  });
});
