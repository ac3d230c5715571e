import Chance from 'chance';
import { isSameSubject } from '@tinless/core';
import { BACKHAND_FINISH } from '../../../../../test/factories/measurements.js';

const PLAYER_COUNT = 2000;

/** The recorded player: the mean, and standard deviations between swings and between sessions. */
const RECORDED_PLAYER = [
  {
    measurement: 'followThroughDegrees', mean: 60, swingDeviation: 32, sessionDeviation: 8,
  },
  {
    measurement: 'peakSpeed', mean: 80, swingDeviation: 15, sessionDeviation: 4,
  },
];
const SHOTS = [
  { shotType: 'drive', strokeSide: 'backhand' },
  { shotType: 'drive', strokeSide: 'forehand' },
  { shotType: 'volley', strokeSide: 'forehand' },
];

/**
 * Returns the rows of sessionCount sessions. shiftDegrees is a real change in BACKHAND_FINISH, and
 * the two factors scale the recorded player's deviations. A shot has half to one and a half times
 * meanSwingCount swings in a session.
 */
export function simulateRows(chance, {
  sessionCount, shiftDegrees = 0, swingFactor = 1, sessionFactor = 1, meanSwingCount = 30,
}) {
  return Array.from({ length: sessionCount }, () => SHOTS).flat().flatMap((shot) => {
    const swingCount = Math.round(meanSwingCount * (0.5 + chance.random()));
    return RECORDED_PLAYER.map((recorded) => {
      const subject = { ...shot, measurement: recorded.measurement };
      const standardDeviation = recorded.swingDeviation * swingFactor;
      const mean = chance.normal({
        mean: recorded.mean + (isSameSubject(subject, BACKHAND_FINISH) ? shiftDegrees : 0),
        dev: Math.hypot(
          recorded.sessionDeviation * sessionFactor,
          standardDeviation / Math.sqrt(swingCount),
        ),
      });
      return {
        ...subject, swingCount, mean, standardDeviation,
      };
    });
  });
}

/** Returns the share of PLAYER_COUNT seeded players for whom simulatePlayer(chance) is true. */
export function measureRate(simulatePlayer) {
  const chance = new Chance(2027);
  const results = Array.from({ length: PLAYER_COUNT }, () => simulatePlayer(chance));
  return results.filter(Boolean).length / PLAYER_COUNT;
}
