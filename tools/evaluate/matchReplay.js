import {
  awardPoint, createMatch, getMatchState, setServiceBox,
} from '@tinless/core';
import { getShare } from './statistics.js';

/** Scores a recorded match, given only each rally's winner and a new server's choice of box. */
function replayMatch({ games }) {
  const rallyResults = [];
  let match = createMatch({ firstServer: games[0].points[0].server });
  for (const point of games.flatMap((game) => game.points)) {
    match = setServiceBox(match, point.box);
    const { server, box, winner } = getMatchState(match);
    rallyResults.push(!winner && server === point.server && box === point.box);
    match = awardPoint(match, point.winner, 0);
  }
  const scoredGames = getMatchState(match).games;
  const gameResults = games.map(({ myPoints, oppPoints }, index) => (
    scoredGames[index]?.myPoints === myPoints && scoredGames[index].oppPoints === oppPoints
  ));
  return { rallyResults, gameResults };
}

export function measureMatches(matches) {
  const replays = matches.map(replayMatch);
  const rallyResults = replays.flatMap((replay) => replay.rallyResults);
  const gameResults = replays.flatMap((replay) => replay.gameResults);
  return {
    rallyCount: rallyResults.length,
    serviceAccuracy: getShare(rallyResults, Boolean),
    gameScoreAccuracy: getShare(gameResults, Boolean),
  };
}
