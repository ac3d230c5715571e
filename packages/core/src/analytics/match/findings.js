import { compareSwingMeans, compareWinRates } from './sampleComparison.js';

const MAX_FINDING_COUNT = 2;

/** Chance alone exceeds this z-score in one comparison out of twenty. */
const MIN_Z_SCORE = 1.96;

/** The smallest change, in quality points or km/h, that a player would notice on court. */
const MIN_MEAN_DIFFERENCE = 4;

const listSwings = (rallies) => rallies.flatMap((rally) => rally.swings);

/** Returns comparison with the code of the group that is ahead, or null if chance explains it. */
function createFinding(comparison, firstAheadCode, secondAheadCode) {
  if (!comparison || Math.abs(comparison.zScore) < MIN_Z_SCORE) return null;
  return { code: comparison.zScore > 0 ? firstAheadCode : secondAheadCode, ...comparison };
}

function createMeanFinding(comparison, firstAheadCode, secondAheadCode) {
  const isNoticeable = comparison
    && Math.abs(comparison.first.mean - comparison.second.mean) >= MIN_MEAN_DIFFERENCE;
  return isNoticeable ? createFinding(comparison, firstAheadCode, secondAheadCode) : null;
}

function findRallyLengthEffect({ byLength }) {
  const getRallies = (length) => byLength.find((group) => group.length === length).rallies;
  const comparison = compareWinRates(getRallies('long'), getRallies('short'));
  return createFinding(comparison, 'longRalliesBetter', 'shortRalliesBetter');
}

function findServiceEffect({ byServer }) {
  const comparison = compareWinRates(byServer.onServe, byServer.onReturn);
  return createFinding(comparison, 'serveBetter', 'returnBetter');
}

function findClosingStageEffect({ byStage }) {
  const comparison = compareSwingMeans(listSwings(byStage.early), listSwings(byStage.closing), 'score');
  return createMeanFinding(comparison, 'closingQualityFell', 'closingQualityRose');
}

/** Quality includes speed, so a change in speed is reported only when quality held. */
function findFatigueEffect({ byGame }) {
  if (byGame.length < 2) return null;
  const firstSwings = byGame[0].swings;
  const lastSwings = byGame[byGame.length - 1].swings;
  const qualityComparison = compareSwingMeans(firstSwings, lastSwings, 'score');
  const speedComparison = compareSwingMeans(firstSwings, lastSwings, 'peakSpeed', 1);
  return createMeanFinding(qualityComparison, 'qualityFell', 'qualityRose')
    ?? createMeanFinding(speedComparison, 'speedFell', 'speedRose');
}

function rankFindings(findings) {
  return findings
    .filter(Boolean)
    .sort((first, second) => Math.abs(second.zScore) - Math.abs(first.zScore));
}

/**
 * Returns up to two findings `{ code, first, second, zScore }`. Swings outnumber rallies and so
 * reach higher z-scores; the strongest finding about rallies won therefore leads, followed by the
 * strongest about the swing.
 */
export function selectFindings(groups) {
  const [topRallyFinding, nextRallyFinding] = rankFindings([
    findRallyLengthEffect(groups), findServiceEffect(groups),
  ]);
  const [topSwingFinding, nextSwingFinding] = rankFindings([
    findClosingStageEffect(groups), findFatigueEffect(groups),
  ]);
  return [topRallyFinding, topSwingFinding, nextRallyFinding, nextSwingFinding]
    .filter(Boolean)
    .slice(0, MAX_FINDING_COUNT);
}
