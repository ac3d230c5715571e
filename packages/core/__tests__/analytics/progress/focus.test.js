import { describe, expect, it } from 'vitest';
import {
  assessChanges, assessFocus, getTargetZone, listFocusMeasurements,
} from '@tinless/core';
import { BACKHAND_FINISH, createMeasurementRows } from '../../../../../test/factories/measurements.js';

const FOCUS = {
  ...BACKHAND_FINISH, startedAt: 100, sourceSessionId: 'source', baseline: null,
};
const ZONE = getTargetZone({ ...FOCUS, skillLevel: 'intermediate' });
const SHORT = ZONE.min - 40;
const FULL = (ZONE.min + ZONE.max) / 2;
const LONG = ZONE.max + 30;

const MATCH = { kind: 'match', drillType: null };
const DRILL = { kind: 'practice', drillType: 'drive' };

function createRows(count, mean, fields) {
  return createMeasurementRows(Array(count).fill(mean), { sessionId: 'other', ...fields });
}

const createEarlier = (count, mean, kind = MATCH) => (
  createRows(count, mean, { startedAt: 1, ...kind })
);
const createDrills = (count, mean) => createRows(count, mean, { startedAt: 100, ...DRILL });
const createMatches = (count, mean) => createRows(count, mean, { startedAt: 100, ...MATCH });
const createSource = (mean) => createEarlier(1, mean, { ...MATCH, sessionId: 'source' });

function assessRows(...rowLists) {
  return assessFocus({ focus: FOCUS, rows: rowLists.flat(), skillLevel: 'intermediate' });
}

describe('assessFocus after four matches with a short finish', () => {
  it.each([
    ['tooEarly', 'no session', []],
    ['tooEarly', 'one much better drill', createDrills(1, FULL)],
    ['tooEarly', 'two unchanged matches', createMatches(2, SHORT)],
    ['steady', 'three unchanged matches', createMatches(3, SHORT)],
    ['steady', 'three unchanged drills', createDrills(3, SHORT)],
    ['betterInPractice', 'better drills only', [...createDrills(2, FULL), ...createMatches(3, SHORT)]],
    ['betterInMatches', 'better matches below the zone', createMatches(3, ZONE.min - 2)],
    ['betterInMatches', 'better matches just inside the zone', createMatches(3, ZONE.min + 2)],
    ['betterInMatches', 'two matches inside the zone', createMatches(2, FULL)],
    ['reached', 'three matches inside the zone', createMatches(3, FULL)],
    ['worseInPractice', 'shorter drills', createDrills(3, SHORT - 30)],
    ['worseInMatches', 'shorter matches', [...createDrills(3, FULL), ...createMatches(3, SHORT - 30)]],
    ['overshotInMatches', 'matches above the zone', createMatches(3, LONG)],
  ])('returns %s for %s', (expectedStatus, _, laterRows) => {
    expect(assessRows(createEarlier(4, SHORT), laterRows).status).toBe(expectedStatus);
  });

  it('returns tooEarly for three matches of three swings inside the zone', () => {
    const laterRows = createMatches(3, FULL).map((row) => ({ ...row, swingCount: 3 }));

    expect(assessRows(createEarlier(4, SHORT), laterRows).status).toBe('tooEarly');
  });
});

describe('assessFocus', () => {
  it('treats a decrease as better when the finish was too long', () => {
    expect(assessRows(createEarlier(4, LONG), createDrills(3, FULL)).status).toBe('betterInPractice');
  });

  it('returns onTarget, with no claim of change, when matches were inside the zone before', () => {
    expect(assessRows(createEarlier(4, FULL), createMatches(3, FULL)).status).toBe('onTarget');
  });

  it('leaves the source session out of the earlier mean', () => {
    expect(assessRows(createEarlier(3, 50), createSource(10)).before.mean).toBeCloseTo(50);
  });

  it('shows the source session, untested, when it is the only earlier one', () => {
    expect(assessRows(createSource(0), createMatches(8, ZONE.min - 2)))
      .toMatchObject({ status: 'noReference', before: { mean: 0 } });
  });

  it('does not return steady from two earlier sessions', () => {
    expect(assessRows(createEarlier(2, SHORT), createMatches(8, SHORT)).status).toBe('noReference');
  });

  it.each([[2, 'noReference'], [3, 'betterInMatches']])('with no reference, and %i short matches before 3 fuller ones, returns %s', (count, status) => {
    const matches = [...createMatches(count, SHORT), ...createMatches(3, ZONE.min)];

    expect(assessRows(createSource(SHORT), matches).status).toBe(status);
  });

  it('uses only earlier matches when there are three', () => {
    const practices = createEarlier(4, 90, { kind: 'practice', drillType: null });

    expect(assessRows(createEarlier(3, 50), practices).before.mean).toBeCloseTo(50);
  });

  it('leaves earlier drills out when there is other earlier play', () => {
    const drills = createEarlier(4, 90, DRILL);

    expect(assessRows(createEarlier(1, 50), drills).before.mean).toBeCloseTo(50);
  });

  it('compares drills with earlier drills when there is no other earlier play', () => {
    expect(assessRows(createEarlier(3, SHORT, DRILL), createDrills(3, FULL)).status).toBe('betterInPractice');
  });

  it('never compares matches with earlier drills', () => {
    expect(assessRows(createEarlier(3, FULL, DRILL), createMatches(3, SHORT)).status).toBe('noReference');
  });

  it.each([[0, 2], [1, 1]])('with %i drills and two other practices counts %i practice sessions', (drillCount, sessionCount) => {
    const practices = createRows(2, SHORT, { startedAt: 100, kind: 'practice', drillType: null });

    const { practice } = assessRows(practices, createDrills(drillCount, FULL));

    expect(practice.sessionCount).toBe(sessionCount);
  });

  it('summarizes the latest eight earlier matches', () => {
    expect(assessRows(createEarlier(5, 20), createEarlier(8, 60)).before.mean).toBeCloseTo(60);
  });

  it('shares one error rate between the tests of drills and matches', () => {
    const [earlierRows, laterRows] = [createEarlier(4, SHORT), createMatches(4, SHORT + 17)];

    const [{ status }] = assessChanges({ earlierRows, laterRows, subjects: [FOCUS] });

    expect([status, assessRows(earlierRows, laterRows).status]).toEqual(['increased', 'steady']);
  });

  it('keeps a positive meanZone for a measurement with only a maximum', () => {
    const focus = { ...FOCUS, measurement: 'hesitationPercent' };
    const rows = createEarlier(1, 10, { ...MATCH, measurement: focus.measurement });

    expect(assessFocus({ focus, rows, skillLevel: 'beginner' }).meanZone.max).toBeGreaterThan(0);
  });

  it('takes meanZone from later swings when there is no earlier session', () => {
    expect(assessRows(createMatches(1, SHORT)).meanZone.min).toBeGreaterThan(ZONE.min);
  });

  it('summarizes the latest eight matches', () => {
    expect(assessRows(createMatches(5, 20), createMatches(8, 60)).matches.mean).toBeCloseTo(60);
  });

  it.each([
    { isOverhead: true }, { measurement: 'faceRotationDegrees' },
  ])('takes the overhead zone for a serve with %j', (fields) => {
    const focus = { ...FOCUS, shotType: 'serve', ...fields };

    expect(assessFocus({ focus, rows: [], skillLevel: 'beginner' }).zone)
      .toEqual(getTargetZone({ ...focus, skillLevel: 'beginner', isOverhead: true }));
  });

  it.each([[20, 17], [100, 25]])('for a swing deviation of %i narrows meanZone by %i a side', (standardDeviation, margin) => {
    const { meanZone } = assessRows(createEarlier(3, SHORT, { ...MATCH, standardDeviation }));

    expect(meanZone).toEqual({ min: ZONE.min + margin, max: ZONE.max - margin });
  });

  it('keeps meanZone when later swings vary less', () => {
    const drills = createRows(8, FULL, { startedAt: 100, ...DRILL, standardDeviation: 1 });

    expect(assessRows(createEarlier(1, SHORT), drills).meanZone)
      .toEqual(assessRows(createEarlier(1, SHORT)).meanZone);
  });

  it('takes a speed zone from the baseline stored with the focus', () => {
    const focus = { ...FOCUS, measurement: 'peakSpeed', baseline: { n: 50, meanSpeed: 200 } };

    expect(assessFocus({ focus, rows: [], skillLevel: 'beginner' }).zone.min).toBeGreaterThan(100);
  });
});

describe('listFocusMeasurements', () => {
  it('omits a measurement that has no target zone for the shot type', () => {
    expect(listFocusMeasurements('drop')).not.toContain('faceRotationDegrees');
  });
});
