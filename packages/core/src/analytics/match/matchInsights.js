import { summarizeSwings } from '../session/swingSummary.js';
import { selectFindings } from './findings.js';
import { listRallies } from './rallies.js';
import {
  countRallies, getClosingStagePoints, groupByGame, groupByLength, groupByServer, groupByStage,
} from './rallyGroups.js';
import { MIN_RALLY_COUNT, MIN_SWING_COUNT } from './sampleComparison.js';

function getSwingFigures(swings) {
  if (swings.length < MIN_SWING_COUNT) return { qualityScore: null, avgSpeed: null };
  const { qualityScore, avgSpeed } = summarizeSwings(swings);
  return { qualityScore, avgSpeed };
}

function summarizeGame({ swings, ...game }) {
  const { myPoints, oppPoints } = game.rallies[game.rallies.length - 1];
  return {
    ...game, myPoints, oppPoints, ...getSwingFigures(swings),
  };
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

function summarizeClosingStage({ early, closing }) {
  const getQuality = (rallies) => (
    getSwingFigures(rallies.flatMap((rally) => rally.swings)).qualityScore
  );
  const qualityScore = getQuality(closing);
  const earlyQualityScore = getQuality(early);
  if (qualityScore === null || earlyQualityScore === null) return null;
  return { ...countRallies(closing), qualityScore, earlyQualityScore };
}

/** Returns the rounded percentage of rallies won, or null when rallyCount is too small to tell. */
export function getWinPercent({ wonCount, rallyCount }) {
  return rallyCount < MIN_RALLY_COUNT ? null : Math.round((wonCount / rallyCount) * 100);
}

/**
 * Joins the swings and points of a session record. Returns null for a practice and for a match
 * with no counted point. A section or figure with too small a sample is null.
 */
export function analyzeMatch(record) {
  const rallies = listRallies(record);
  if (rallies.length === 0) return null;
  const { matchFormat } = record.session;
  const groups = {
    byLength: groupByLength(rallies),
    byServer: groupByServer(rallies),
    byStage: groupByStage(rallies, matchFormat),
    byGame: groupByGame(rallies, record.swings),
  };
  return {
    games: groups.byGame.map(summarizeGame),
    rallyLengths: summarizeLengths(groups.byLength),
    service: summarizeService(groups.byServer),
    closingStagePoints: getClosingStagePoints(matchFormat),
    closingStage: summarizeClosingStage(groups.byStage),
    findings: selectFindings(groups),
  };
}
