/** Returns the label with the highest probability; of equal ones, the first. */
export function getMostProbableLabel(probabilities) {
  return Object.keys(probabilities)
    .reduce((best, label) => (probabilities[label] > probabilities[best] ? label : best));
}

/** Moves getShare(label) of each label's probability to the labels of targetProbabilities. */
export function moveProbability(probabilities, targetProbabilities, getShare) {
  const result = { ...probabilities };
  let movedProbability = 0;
  for (const label of Object.keys(probabilities)) {
    result[label] *= 1 - getShare(label);
    movedProbability += probabilities[label] - result[label];
  }
  for (const label of Object.keys(targetProbabilities)) {
    result[label] += movedProbability * targetProbabilities[label];
  }
  return result;
}
