import { summarizeSwings } from '../session/swingSummary.js';
import { listGames } from './games.js';
import { listRallies } from './rallies.js';
import { listRallyFindings } from './rallyFindings.js';
import {
  countRallies, getClosingStagePoints, groupByLength, groupByServer, groupByStage, MIN_RALLY_COUNT,
} from './rallyGroups.js';
import { listSwingFindings } from './swingFindings.js';

const MIN_SWING_COUNT = 15;
const MAX_FINDING_COUNT = 2;

function getSwingFigures(rallies) {
  const swings = rallies.flatMap((rally) => rally.swings);
  if (swings.length < MIN_SWING_COUNT) return { qualityScore: null, avgSpeed: null };
  const { qualityScore, avgSpeed } = summarizeSwings(swings);
  return { qualityScore, avgSpeed };
}

function summarizeLengths(byLength) {
  if (byLength.every(({ rallies }) => rallies.length < MIN_RALLY_COUNT)) return null;
  return byLength
    .filter(({ rallies }) => rallies.length > 0)
    .map(({ rallies, ...range }) => ({ ...range, ...countRallies(rallies) }));
}

function summarizeService({ onServe, onReturn }) {
  if (onServe.length + onReturn.length < 2 * MIN_RALLY_COUNT) return null;
  return { onServe: countRallies(onServe), onReturn: countRallies(onReturn) };
}

/** Returns the score at which the closing stage starts, or null when the format changed it. */
function findClosingStagePoints(rallies) {
  const scores = [...new Set(rallies.map((rally) => getClosingStagePoints(rally.format)))];
  return scores.length === 1 ? scores[0] : null;
}

/** Alternates findings about rallies won and about the swing, starting with rallies. */
function selectFindings(groups) {
  const rallyFindings = listRallyFindings(groups);
  const swingFindings = listSwingFindings(groups);
  return [rallyFindings[0], swingFindings[0], rallyFindings[1], swingFindings[1]]
    .filter(Boolean)
    .slice(0, MAX_FINDING_COUNT);
}

/**
 * Joins the swings and rallies of a session record. Returns null for a practice and for a match
 * with no points. A section or figure with too small a sample is null.
 */
export function analyzeMatch(record) {
  if (!record.session.matchFormat) return null;
  const games = listGames(record, listRallies(record));
  if (games.length === 0) return null;
  const rallies = games.flatMap((game) => game.rallies);
  const groups = {
    games,
    byLength: groupByLength(rallies),
    byServer: groupByServer(rallies),
    byStage: groupByStage(rallies),
  };
  const { closing } = groups.byStage;
  return {
    games: games.map((game) => ({ ...game, ...getSwingFigures(game.rallies) })),
    rallyLengths: summarizeLengths(groups.byLength),
    service: summarizeService(groups.byServer),
    closingStage: {
      points: findClosingStagePoints(rallies),
      ...countRallies(closing),
      ...getSwingFigures(closing),
    },
    findings: selectFindings(groups),
  };
}
