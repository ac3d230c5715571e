import {
  createSignature, getMostProbableLabel, PHASE_EDGES_MS, selectExamples, trainPersonalClassifier,
} from '@tinless/core';
import { getRowIndex } from './parseWindows.js';
import { getShare } from './statistics.js';

const TRAINING_WINDOW_COUNT = 20;

/** Trains on each label's first windows, and returns whether each later one is classified right. */
function classifyLaterWindows(windows) {
  const signaturesByLabel = new Map(windows.map(({ label }) => [label, []]));
  for (const { label, channels } of windows) {
    signaturesByLabel.get(label).push(createSignature(channels, PHASE_EDGES_MS.map(getRowIndex)));
  }
  const groups = [...signaturesByLabel];
  const classifySignature = trainPersonalClassifier(Object.fromEntries(groups.map(
    ([label, signatures]) => [label, selectExamples(signatures.slice(0, TRAINING_WINDOW_COUNT))],
  )));
  return groups.flatMap(([label, signatures]) => signatures
    .slice(TRAINING_WINDOW_COUNT)
    .map((signature) => getMostProbableLabel(classifySignature(signature)) === label));
}

/** Returns the drill learner's accuracy over windowFiles, each of which is one player. */
export function measurePersonalAccuracy(windowFiles) {
  return getShare(windowFiles.flatMap(classifyLaterWindows), Boolean);
}
