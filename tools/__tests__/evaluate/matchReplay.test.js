import { expect, it } from 'vitest';
import { measureMatches } from '../../evaluate/matchReplay.js';

/** An 11–0 game that starts from the left box. */
const points = Array.from({ length: 11 }, (_, index) => (
  { server: 'me', box: index % 2 === 0 ? 'left' : 'right', winner: 'me' }
));

function measureGame(overrides) {
  return measureMatches([{
    games: [{
      myPoints: 11, oppPoints: 0, points, ...overrides,
    }],
  }]);
}

it('agrees with a game that follows the rules', () => {
  expect(measureGame()).toEqual({ rallyCount: 11, serviceAccuracy: 1, gameScoreAccuracy: 1 });
});

it('notices a server who does not alternate boxes', () => {
  expect(measureGame({ points: points.with(1, points[0]) }).serviceAccuracy).toBe(10 / 11);
});

it('notices a different game score', () => {
  expect(measureGame({ oppPoints: 1 }).gameScoreAccuracy).toBe(0);
});
