import { expect, it } from 'vitest';
import { createSignature } from '../../src/index.js';

function createScaledSignature(scale) {
  const values = [1, 3, -2, 0.5].map((value) => value * scale);
  const entries = ['ax', 'ay', 'az', 'gx', 'gy', 'gz'].map((name) => [name, values]);
  return createSignature(Object.fromEntries(entries), [0, 1, 2, 3, 4]);
}

it('gives a harder swing the same shape', () => {
  expect(createScaledSignature(2).slice(0, -1)).toEqual(createScaledSignature(1).slice(0, -1));
});

it('gives a harder swing a higher last value', () => {
  expect(createScaledSignature(2).at(-1)).toBeGreaterThan(createScaledSignature(1).at(-1));
});

it.each([0, 70])('fits each value into a signed byte at a scale of %i', (scale) => {
  expect(Math.max(...createScaledSignature(scale).map(Math.abs))).toBeLessThanOrEqual(127);
});
