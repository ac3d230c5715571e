import { describe, expect, it } from 'vitest';
import { convertSpeed } from '../../src/index.js';

describe('convertSpeed', () => {
  it('converts km/h to mph', () => {
    expect(convertSpeed(100, 'mph')).toBeCloseTo(62.137, 3);
  });

  it('leaves km/h unchanged', () => {
    expect(convertSpeed(100, 'kmh')).toBe(100);
  });

  it('keeps a missing speed null', () => {
    expect(convertSpeed(null, 'mph')).toBeNull();
  });
});
