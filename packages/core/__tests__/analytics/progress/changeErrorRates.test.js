import { describe, expect, it } from 'vitest';
import {
  assessChanges, assessFocus, hasChanged, isSameSubject,
} from '@tinless/core';
import { BACKHAND_FINISH } from '../../../../../test/factories/measurements.js';
import { measureRate, simulateRows } from './simulatePlayers.js';

const SIMULATION_TIMEOUT_MS = 60000;

function simulateChanges(chance, [earlierCount, laterCount], { shiftDegrees, ...player } = {}) {
  return assessChanges({
    earlierRows: simulateRows(chance, { ...player, sessionCount: earlierCount }),
    laterRows: simulateRows(chance, { ...player, sessionCount: laterCount, shiftDegrees }),
  });
}

describe('assessChanges on seeded players', { timeout: SIMULATION_TIMEOUT_MS }, () => {
  it.each([[8, 8], [3, 3], [8, 1], [1, 1]])(
    'claims a change for at most 1 in 20 unchanged players, with %i and %i sessions',
    (...sessionCounts) => {
      const rate = measureRate((chance) => simulateChanges(chance, sessionCounts).some(hasChanged));

      expect(rate).toBeLessThanOrEqual(0.05);
    },
  );

  it.each([
    { swingFactor: 2, sessionFactor: 2 },
    { swingFactor: 1, sessionFactor: 3 },
    { swingFactor: 3, sessionFactor: 1 },
  ])('holds that limit at $swingFactor times the swing and $sessionFactor times the session deviation', (player) => {
    const rate = measureRate((chance) => simulateChanges(chance, [8, 8], player).some(hasChanged));

    expect(rate).toBeLessThanOrEqual(0.05);
  });

  it('finds a real change of 20 degrees over eight sessions a period for at least 80%', () => {
    const rate = measureRate((chance) => simulateChanges(chance, [8, 8], { shiftDegrees: 20 })
      .some((change) => isSameSubject(change, BACKHAND_FINISH) && change.status === 'increased'));

    expect(rate).toBeGreaterThanOrEqual(0.8);
  });
});

describe('assessFocus on seeded players', { timeout: SIMULATION_TIMEOUT_MS }, () => {
  /** The source is the worst of nine earlier matches, as when a bad day prompts a focus. */
  function simulateStatus(chance, shiftDegrees) {
    const createRows = (options, fields) => simulateRows(chance, options)
      .filter((row) => isSameSubject(row, BACKHAND_FINISH))
      .map((row) => ({
        ...row, kind: 'match', drillType: null, ...fields,
      }));
    const [worstRow, ...earlierRows] = createRows({ sessionCount: 9 }, { startedAt: 0 })
      .sort((first, second) => first.mean - second.mean);
    const rows = [
      { ...worstRow, sessionId: 'source' },
      ...earlierRows,
      ...createRows({ sessionCount: 4 }, { startedAt: 1, kind: 'practice', drillType: 'drive' }),
      ...createRows({ sessionCount: 8, shiftDegrees }, { startedAt: 1 }),
    ];
    const focus = { ...BACKHAND_FINISH, startedAt: 1, sourceSessionId: 'source' };
    return assessFocus({ focus, rows, skillLevel: 'intermediate' }).status;
  }

  it('claims a change for at most 1 in 20 unchanged players', () => {
    expect(measureRate((chance) => simulateStatus(chance, 0) !== 'steady')).toBeLessThanOrEqual(0.05);
  });

  it('finds a real change of 20 degrees over eight matches for at least 80%', () => {
    const rate = measureRate((chance) => ['betterInMatches', 'reached'].includes(simulateStatus(chance, 20)));

    expect(rate).toBeGreaterThanOrEqual(0.8);
  });
});
