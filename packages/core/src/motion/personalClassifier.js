import { sum } from 'simple-statistics';
import { getRamp } from './signal.js';
import { createWhitener, getMeanVector } from './whitening.js';

/** For each label. The minimum gives a usable variance; the maximum bounds the cost of a swing. */
export const MIN_EXAMPLE_COUNT = 5;
export const MAX_EXAMPLE_COUNT = 20;

/** The share of a drill's signatures that may be selected. The outliers are feeds and mishits. */
const TYPICAL_SHARE = 0.8;

/** Only the labels with the nearest means are searched example by example. */
const MAX_CANDIDATE_COUNT = 3;
const MAX_CANDIDATE_SQUARED_DISTANCE_RATIO = 2;

/** A label that is a quarter further away than another is a sixth as probable. */
const SQUARED_DISTANCE_EXPONENT = -4;

/** Nearest-neighbour distances at which similarity is 0 and 1. The typical same-type one is 35. */
const SIMILARITY_DISTANCE_RAMP = [45, 30];

function getNearestSquaredDistance(vector, candidates) {
  const { length } = vector;
  let nearest = Infinity;
  for (const candidate of candidates) {
    let distance = 0;
    for (let index = 0; index < length && distance < nearest; index += 1) {
      const difference = vector[index] - candidate[index];
      distance += difference * difference;
    }
    if (distance < nearest) nearest = distance;
  }
  return nearest;
}

function compareDistances(first, second) {
  return first.distance - second.distance;
}

/** Returns at most MAX_EXAMPLE_COUNT of drillSignatures, spread over those nearest their mean. */
export function selectExamples(drillSignatures) {
  if (drillSignatures.length <= MAX_EXAMPLE_COUNT) return drillSignatures;
  const meanVector = getMeanVector(drillSignatures);
  const ranked = drillSignatures
    .map((signature) => (
      { signature, distance: getNearestSquaredDistance(signature, [meanVector]) }
    ))
    .sort(compareDistances);
  const stride = Math.max(1, (ranked.length * TYPICAL_SHARE) / MAX_EXAMPLE_COUNT);
  return Array.from(
    { length: MAX_EXAMPLE_COUNT },
    (_, index) => ranked[Math.floor(index * stride)].signature,
  );
}

/** Returns the similarity, from 0 to 1, of signature to the nearest of exampleSignatures. */
export function getSimilarity(signature, exampleSignatures) {
  const distance = Math.sqrt(getNearestSquaredDistance(signature, exampleSignatures));
  return getRamp(distance, ...SIMILARITY_DISTANCE_RAMP);
}

function listCandidates(vector, clusters) {
  const ranked = clusters
    .map((cluster) => ({ cluster, distance: getNearestSquaredDistance(vector, [cluster.mean]) }))
    .sort(compareDistances);
  return ranked
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter(({ distance }) => distance <= MAX_CANDIDATE_SQUARED_DISTANCE_RATIO * ranked[0].distance)
    .map(({ cluster }) => cluster);
}

function listWeights(vector, candidates) {
  if (candidates.length === 1) return [1];
  // Adding 1 keeps the weight of an exact match finite.
  return candidates.map(({ examples }) => (
    (1 + getNearestSquaredDistance(vector, examples)) ** SQUARED_DISTANCE_EXPONENT
  ));
}

/**
 * Trains a nearest-neighbour classifier that maps a signature to a probability for each label with
 * enough examples. Returns null when there is no such label.
 */
export function trainPersonalClassifier(signaturesByLabel) {
  const labels = Object.keys(signaturesByLabel)
    .filter((label) => signaturesByLabel[label].length >= MIN_EXAMPLE_COUNT);
  if (labels.length === 0) return null;
  const whitenVector = createWhitener(labels.map((label) => signaturesByLabel[label]));
  const clusters = labels.map((label) => ({
    label,
    examples: signaturesByLabel[label].map(whitenVector),
    mean: whitenVector(getMeanVector(signaturesByLabel[label])),
  }));

  return (signature) => {
    const vector = whitenVector(signature);
    const candidates = listCandidates(vector, clusters);
    const weights = listWeights(vector, candidates);
    const weightSum = sum(weights);
    const probabilities = {};
    for (const label of labels) probabilities[label] = 0;
    candidates.forEach(({ label }, index) => {
      probabilities[label] = weights[index] / weightSum;
    });
    return probabilities;
  };
}
