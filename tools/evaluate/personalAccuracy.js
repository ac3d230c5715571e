import {
  addExamples, createSignature, getMostProbableLabel, trainPersonalClassifier,
} from '@tinless/core';
import { WINDOW_ROW_COUNT } from './parseWindows.js';
import { getShare } from './statistics.js';

const TRAINING_WINDOW_COUNT = 20;

/** Drills each label with its first windows, and returns whether each later one is named right. */
function classifyLaterWindows(windows) {
  const signaturesByLabel = new Map(windows.map(({ label }) => [label, []]));
  for (const { label, channels } of windows) {
    signaturesByLabel.get(label).push(createSignature(channels, WINDOW_ROW_COUNT / 2));
  }
  const groups = [...signaturesByLabel];
  const classifySignature = trainPersonalClassifier(Object.fromEntries(groups.map(
    ([label, signatures]) => [label, addExamples([], signatures.slice(0, TRAINING_WINDOW_COUNT))],
  )));
  return groups.flatMap(([label, signatures]) => signatures
    .slice(TRAINING_WINDOW_COUNT)
    .map((signature) => classifySignature(signature).probabilities)
    .map((probabilities) => getMostProbableLabel(probabilities) === label));
}

/** Returns the drill learner's accuracy over windowFiles, each of which is one player. */
export function measurePersonalAccuracy(windowFiles) {
  return getShare(windowFiles.flatMap(classifyLaterWindows), Boolean);
}
