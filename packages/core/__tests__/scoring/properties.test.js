import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import {
  awardPoint, createMatch, createMatchFromRows, createMatchRows, gameSchema, getMatchState,
  hasPoints, isPossibleScore, listScoredRallies, MATCH_FORMAT_OPTIONS, PLAYERS, pointSchema,
  SERVICE_BOXES, setFormat, setScore, setServiceBox, undoPoint,
} from '../../src/index.js';

fc.configureGlobal({ seed: 11, numRuns: 200 });

const anyPlayer = fc.constantFrom(...PLAYERS);
const anyBox = fc.constantFrom(...SERVICE_BOXES);
const anyFormat = fc.record({
  bestOf: fc.constantFrom(...MATCH_FORMAT_OPTIONS.bestOf),
  pointsToWin: fc.constantFrom(...MATCH_FORMAT_OPTIONS.pointsToWin),
  restSeconds: fc.constantFrom(...MATCH_FORMAT_OPTIONS.restSeconds),
});
const anySetup = fc.record({ firstServer: anyPlayer, firstBox: anyBox, format: anyFormat });
const anyScore = fc.record({
  myPoints: fc.nat(15), oppPoints: fc.nat(15), server: anyPlayer, isPreviousGame: fc.boolean(),
});

/** Returns the same match for a score that is impossible in its format. */
function applyScore(match, { isPreviousGame, ...score }) {
  const { games, format } = getMatchState(match);
  const gameIndex = Math.max(1, games.length - Number(isPreviousGame));
  return isPossibleScore(score, format) ? setScore(match, { gameIndex, ...score }, 0) : match;
}

// An action is a function from a match to a match.
const anyRally = anyPlayer.map((winner) => (match) => awardPoint(match, winner, 0));
const anyCorrection = fc.oneof(
  anyScore.map((score) => (match) => applyScore(match, score)),
  anyFormat.map((format) => (match) => setFormat(match, format, 0)),
);
const anyPlayAction = fc.oneof(
  { weight: 10, arbitrary: anyRally },
  { weight: 2, arbitrary: anyBox.map((box) => (match) => setServiceBox(match, box)) },
  { weight: 1, arbitrary: fc.constant((match) => undoPoint(match, 0)) },
);

function createMatchArbitrary(anyAction) {
  return fc.tuple(anySetup, fc.array(anyAction, { maxLength: 160, size: 'max' }))
    .map(([setup, actions]) => actions.reduce(
      (match, applyAction) => applyAction(match),
      createMatch(setup),
    ));
}

const anyUncorrectedMatch = createMatchArbitrary(anyPlayAction);
const anyMatch = createMatchArbitrary(fc.oneof(
  { weight: 12, arbitrary: anyPlayAction },
  { weight: 1, arbitrary: anyCorrection },
));

describe('any match without corrections', () => {
  it('ends a game exactly when a side has pointsToWin and a two-point lead', () => {
    fc.assert(fc.property(anyUncorrectedMatch, (match) => {
      for (const { myPoints, oppPoints, winner } of getMatchState(match).games) {
        const requiredPoints = Math.max(
          match.format.pointsToWin,
          Math.min(myPoints, oppPoints) + 2,
        );

        expect(winner !== null).toBe(Math.max(myPoints, oppPoints) === requiredPoints);
      }
    }));
  });

  it('has each rally served by the winner of the previous rally', () => {
    fc.assert(fc.property(anyUncorrectedMatch, (match) => {
      const points = match.points.filter((point) => !point.undone);
      const winners = points.map((point) => point.winner);

      expect(points.map((point) => point.server))
        .toEqual([match.firstServer, ...winners].slice(0, -1));
    }));
  });
});

describe('any match', () => {
  it('returns to its previous state when an entry of any kind is undone', () => {
    fc.assert(fc.property(anyMatch, fc.oneof(anyRally, anyCorrection), (match, applyAction) => {
      const nextMatch = applyAction(match);
      fc.pre(nextMatch !== match);

      expect(getMatchState(undoPoint(nextMatch, 0))).toEqual(getMatchState(match));
    }));
  });

  it('keeps its scores and its finished games through a change of format', () => {
    fc.assert(fc.property(anyMatch, anyFormat, (match, format) => {
      const expectedGames = getMatchState(match).games
        .filter(hasPoints)
        .map(({ winner, ...score }) => (winner ? { winner, ...score } : score));

      const { games } = getMatchState(setFormat(match, format, 0));

      expect(games.filter(hasPoints)).toMatchObject(expectedGames);
    }));
  });

  it('gains no rally from a correction', () => {
    fc.assert(fc.property(anyMatch, anyCorrection, (match, applyCorrection) => {
      expect(listScoredRallies(applyCorrection(match)).length)
        .toBeLessThanOrEqual(listScoredRallies(match).length);
    }));
  });

  it('has at most bestOf games', () => {
    fc.assert(fc.property(anyMatch, (match) => {
      const { games, format } = getMatchState(match);

      expect(games.length).toBeLessThanOrEqual(format.bestOf);
    }));
  });

  it('has a last game in play exactly while it has no winner', () => {
    fc.assert(fc.property(anyMatch, (match) => {
      const { games, winner } = getMatchState(match);

      expect(games.filter((game) => !game.winner)).toEqual(winner ? [] : games.slice(-1));
    }));
  });

  it('has rows that pass their schemas', () => {
    fc.assert(fc.property(anyMatch, (match) => {
      const { games, points } = createMatchRows(match, 'a');

      expect(v.is(v.array(gameSchema), games) && v.is(v.array(pointSchema), points)).toBe(true);
    }));
  });

  it('gives the same rows after it is rebuilt from them', () => {
    fc.assert(fc.property(anyMatch, (match) => {
      const rows = createMatchRows(match, 'a');
      const { games, points, ...session } = rows;

      expect(createMatchRows(createMatchFromRows({ session, games, points }), 'a')).toEqual(rows);
    }));
  });
});
