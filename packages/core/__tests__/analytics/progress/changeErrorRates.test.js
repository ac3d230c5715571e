import { describe, expect, it } from 'vitest';
import { assessChanges, hasChanged, isSameSubject } from '@tinless/core';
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
