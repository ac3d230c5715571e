import { addPointToGame, getAlert } from '../../scoring/rules.js';
import { assignSwingsToPoints } from './rallySwings.js';

function replayGame(game, { session, games, points }) {
  const earlierGames = games.filter(({ index }) => index < game.index);
  let score = { myPoints: 0, oppPoints: 0, winner: null };
  return points
    .filter((point) => point.gameId === game.id && !point.undone)
    .map((point) => {
      const alert = getAlert([...earlierGames, score], session.matchFormat);
      const leadingPointsBefore = Math.max(score.myPoints, score.oppPoints);
      score = addPointToGame(score, point.winner, session.matchFormat);
      return {
        ...point,
        gameIndex: game.index,
        alert,
        leadingPointsBefore,
        myPoints: score.myPoints,
        oppPoints: score.oppPoints,
      };
    });
}

/**
 * Returns the counted points of a session record whose rows are in playing order. Each gains
 * gameIndex, the score after it (myPoints, oppPoints), the state in which it was played (alert,
 * leadingPointsBefore) and the player's own swings in it.
 */
export function listRallies(record) {
  if (!record.session.matchFormat) return [];
  const rallies = record.games.flatMap((game) => replayGame(game, record));
  const swingsByRally = assignSwingsToPoints(rallies, record.swings);
  return rallies.map((rally, index) => ({ ...rally, swings: swingsByRally[index] }));
}
