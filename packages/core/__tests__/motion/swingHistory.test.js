import { expect, it } from 'vitest';
import { createSwingHistory } from '../../src/motion/swingHistory.js';

/** Returns whether each of kinds, intervalMs apart, is a swing. */
function addCandidates(kinds, { intervalMs = 3000, isDrill = false } = {}) {
  const history = createSwingHistory(isDrill);
  return kinds.map((kind, index) => history.addCandidate({ kind, timeMs: index * intervalMs }));
}

it.each(['soft', 'block'])('accepts a %s candidate after a full one', (kind) => {
  expect(addCandidates(['full', kind])).toEqual([true, true]);
});

it('rejects a soft candidate 10 s after a full one', () => {
  expect(addCandidates(['full', 'soft'], { intervalMs: 10000 })).toEqual([true, false]);
});

it('accepts a series of soft candidates from the third', () => {
  expect(addCandidates(['soft', 'soft', 'soft'])).toEqual([false, false, true]);
});

it('rejects a series of blocks outside a drill', () => {
  expect(addCandidates(['block', 'block', 'block'])).toEqual([false, false, false]);
});

it('accepts a series of blocks in a drill from the second', () => {
  expect(addCandidates(['block', 'block', 'block'], { isDrill: true })).toEqual([false, true, true]);
});

it('rejects a soft candidate within 700 ms of another', () => {
  expect(addCandidates(['soft', 'soft'], { intervalMs: 600, isDrill: true }))
    .toEqual([false, false]);
});

it('accepts a full candidate within 700 ms of a soft one', () => {
  expect(addCandidates(['soft', 'full'], { intervalMs: 600 })).toEqual([false, true]);
});

it.each([['full', true], ['soft', false]])('after a %s candidate has isRecovering %s', (kind, expected) => {
  const history = createSwingHistory(false);

  history.addCandidate({ kind, timeMs: 0 });

  expect(history.isRecovering(600)).toBe(expected);
});

it('does not count a rejected candidate as the previous swing', () => {
  const history = createSwingHistory(false);

  history.addCandidate({ kind: 'full', timeMs: 0 });
  history.addCandidate({ kind: 'block', timeMs: 20000 });

  expect(history.getPreviousSwingMs()).toBe(0);
});
