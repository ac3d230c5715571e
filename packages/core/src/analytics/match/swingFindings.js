import { assessChanges, hasChanged } from '../progress/change.js';
import { isSameShot, MIN_CHANGE_SWING_COUNT } from '../progress/subjects.js';
import { groupByStroke } from '../session/strokes.js';
import { summarizeMeasurements } from '../session/swingSummary.js';

/** The two comparisons here and the two of rallyFindings.js share one error rate. */
const FAMILY_COUNT = 4;

function listTestableStrokes(rallies) {
  return groupByStroke(rallies.flatMap((rally) => rally.swings))
    .filter((stroke) => stroke.swings.length >= MIN_CHANGE_SWING_COUNT);
}

function haveTestableStroke(earlierRallies, laterRallies) {
  const earlierStrokes = listTestableStrokes(earlierRallies);
  return listTestableStrokes(laterRallies)
    .some((stroke) => earlierStrokes.some((earlierStroke) => isSameShot(earlierStroke, stroke)));
}

/** Returns the change in the most played shot that has one. The rally is the unit of the test. */
function findChange(earlierRallies, laterRallies) {
  const listRows = (rallies) => rallies.flatMap((rally) => summarizeMeasurements(rally.swings));
  return assessChanges({
    earlierRows: listRows(earlierRallies),
    laterRows: listRows(laterRallies),
    familyCount: FAMILY_COUNT,
  }).find(hasChanged);
}

/** Compares the first and last of games that have enough swings of the same shot and side. */
function findGameChange(games) {
  const [firstGame, ...laterGames] = games
    .filter((game) => listTestableStrokes(game.rallies).length > 0);
  const lastGame = laterGames
    .findLast((game) => haveTestableStroke(firstGame.rallies, game.rallies));
  const change = lastGame && findChange(firstGame.rallies, lastGame.rallies);
  return change && {
    code: 'lastGame', change, firstGameIndex: firstGame.gameIndex, lastGameIndex: lastGame.gameIndex,
  };
}

function findClosingStageChange({ early, closing }) {
  const change = haveTestableStroke(early, closing) && findChange(early, closing);
  return change && { code: 'closingStage', change };
}

/** Returns `{ code, change }` for each part of the match in which a measurement changed. */
export function listSwingFindings({ games, byStage }) {
  return [findGameChange(games), findClosingStageChange(byStage)].filter(Boolean);
}
