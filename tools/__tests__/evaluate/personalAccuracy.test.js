import { expect, it } from 'vitest';
import { measurePersonalAccuracy } from '../../evaluate/personalAccuracy.js';

function createWindows(label, value, count) {
  const entries = ['ax', 'ay', 'az', 'gx', 'gy', 'gz'].map((name) => [name, Array(50).fill(value)]);
  return Array(count).fill({ label, channels: Object.fromEntries(entries) });
}

it('scores only the windows after the first 20 of each label', () => {
  const windows = [
    ...createWindows('lob', 5, 21),
    ...createWindows('smash', 20, 22),
    ...createWindows('lob', 20, 1),
  ];

  expect(measurePersonalAccuracy([windows])).toBe(3 / 4);
});
