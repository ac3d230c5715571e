import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  awardPoint, createMatch, createMatchRows, getMatchState, MATCH_FORMAT_OPTIONS, PLAYERS,
  SERVICE_BOXES, setServiceBox, undoPoint,
} from '../../src/index.js';

fc.configureGlobal({ seed: 11, numRuns: 300 });

const anyPlayer = fc.constantFrom(...PLAYERS);
const anyBox = fc.constantFrom(...SERVICE_BOXES);

const anySetup = fc.record({
  firstServer: anyPlayer,
  firstBox: anyBox,
  format: fc.record({
    bestOf: fc.constantFrom(...MATCH_FORMAT_OPTIONS.bestOf),
    pointsToWin: fc.constantFrom(...MATCH_FORMAT_OPTIONS.pointsToWin),
    restSeconds: fc.constantFrom(...MATCH_FORMAT_OPTIONS.restSeconds),
  }),
});

const anyAction = fc.oneof(
  { weight: 10, arbitrary: anyPlayer.map((winner) => (match) => awardPoint(match, winner, 0)) },
  { weight: 2, arbitrary: anyBox.map((box) => (match) => setServiceBox(match, box)) },
  { weight: 1, arbitrary: fc.constant((match) => undoPoint(match, 0)) },
);

const anyMatch = fc.tuple(anySetup, fc.array(anyAction, { maxLength: 220, size: 'max' }))
  .map(([setup, actions]) => actions.reduce(
    (match, applyAction) => applyAction(match),
    createMatch(setup),
  ));

describe('any match', () => {
  it('returns to its previous state when a point is undone', () => {
    fc.assert(fc.property(anyMatch, anyPlayer, (match, winner) => {
      fc.pre(getMatchState(match).winner === null);

      const restoredMatch = undoPoint(awardPoint(match, winner, 0), 0);

      expect(getMatchState(restoredMatch)).toEqual(getMatchState(match));
    }));
  });

  it('ends a game exactly when a side has pointsToWin and a two-point lead', () => {
    fc.assert(fc.property(anyMatch, (match) => {
      for (const { myPoints, oppPoints, winner } of getMatchState(match).games) {
        const requiredPoints = Math.max(
          match.format.pointsToWin,
          Math.min(myPoints, oppPoints) + 2,
        );

        expect(winner !== null).toBe(Math.max(myPoints, oppPoints) === requiredPoints);
      }
    }));
  });

  it('has each rally served by the winner of the one before', () => {
    fc.assert(fc.property(anyMatch, (match) => {
      const points = match.points.filter((point) => !point.undone);
      const winners = points.map((point) => point.winner);

      expect(points.map((point) => point.server))
        .toEqual([match.firstServer, ...winners].slice(0, -1));
    }));
  });

  it('has at most bestOf games', () => {
    fc.assert(fc.property(anyMatch, (match) => {
      expect(getMatchState(match).games.length).toBeLessThanOrEqual(match.format.bestOf);
    }));
  });

  it('has a Point row for every logged point', () => {
    fc.assert(fc.property(anyMatch, (match) => {
      expect(createMatchRows(match, 'a').points).toHaveLength(match.points.length);
    }));
  });
});
