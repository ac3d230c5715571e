import { median, sum } from 'simple-statistics';
import { decodeInt8Base64 } from './int8Base64.js';
import { getRamp } from './signal.js';
import { createWhitener, getMeanVector } from './whitening.js';

/** For each label. Fewer say nothing of a shot's spread; the cap bounds the cost of each swing. */
const MIN_EXAMPLE_COUNT = 5;
export const MAX_EXAMPLE_COUNT = 20;

/** A drill also holds feeds and mishits, so its least typical swings are left out. */
const TYPICAL_SHARE = 0.8;

/** A label that is a quarter further away than another is a sixth as probable. */
const SQUARED_DISTANCE_EXPONENT = -4;

/** The squared distance to a label's examples, over theirs to each other: unfamiliar, familiar. */
const FAMILIARITY_RAMP = [1.75, 1.25];
/** Repeats of one swing differ by this much from sensor noise alone. */
const MIN_SQUARED_DISTANCE = 10;

/** Returns the squared distance from vector to the nearest of candidates, other than itself. */
function getNearestSquaredDistance(vector, candidates) {
  let nearest = Infinity;
  for (const candidate of candidates) {
    let distance = candidate === vector ? Infinity : MIN_SQUARED_DISTANCE;
    for (let index = 0; index < vector.length && distance < nearest; index += 1) {
      const difference = vector[index] - candidate[index];
      distance += difference * difference;
    }
    nearest = Math.min(nearest, distance);
  }
  return nearest;
}

/** Returns a label's examples after a drill: the newest of signatures and the drill's typical. */
export function addExamples(signatures, drillSignatures) {
  if (drillSignatures.length <= MAX_EXAMPLE_COUNT) {
    return [...signatures, ...drillSignatures].slice(-MAX_EXAMPLE_COUNT);
  }
  const vectors = drillSignatures.map(decodeInt8Base64);
  const meanVector = getMeanVector(vectors);
  const ranked = drillSignatures
    .map((signature, index) => (
      { signature, distance: getNearestSquaredDistance(vectors[index], [meanVector]) }
    ))
    .sort((first, second) => first.distance - second.distance);
  const stride = Math.max(1, (ranked.length * TYPICAL_SHARE) / MAX_EXAMPLE_COUNT);
  return Array.from(
    { length: MAX_EXAMPLE_COUNT },
    (_, index) => ranked[Math.floor(index * stride)].signature,
  );
}

/**
 * Trains a nearest-neighbour classifier, or returns null when no label has enough examples. The
 * classifier maps a signature to `probabilities` by label, and to its `familiarity`: 1 when it
 * is as close to the nearest label's examples as they are to each other, falling to 0.
 */
export function trainPersonalClassifier(signaturesByLabel) {
  const labels = Object.keys(signaturesByLabel)
    .filter((label) => signaturesByLabel[label].length >= MIN_EXAMPLE_COUNT);
  if (labels.length === 0) return null;
  const vectorGroups = labels.map((label) => signaturesByLabel[label].map(decodeInt8Base64));
  const whitenVector = createWhitener(vectorGroups);
  const exampleGroups = vectorGroups.map((vectors) => vectors.map(whitenVector));
  const spreads = exampleGroups.map((examples) => (
    median(examples.map((example) => getNearestSquaredDistance(example, examples)))
  ));

  return (signature) => {
    const vector = whitenVector(decodeInt8Base64(signature));
    const distances = exampleGroups.map((examples) => getNearestSquaredDistance(vector, examples));
    const weights = distances.map((distance) => distance ** SQUARED_DISTANCE_EXPONENT);
    const weightSum = sum(weights);
    const nearestIndex = distances.indexOf(Math.min(...distances));
    return {
      probabilities: Object.fromEntries(
        labels.map((label, index) => [label, weights[index] / weightSum]),
      ),
      familiarity: getRamp(distances[nearestIndex] / spreads[nearestIndex], ...FAMILIARITY_RAMP),
    };
  };
}
