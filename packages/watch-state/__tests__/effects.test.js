import { describe, expect, it } from 'vitest';
import { createEffectCollector, HAPTIC_NAMES } from '../src/effects.js';

describe('playHaptic', () => {
  it('gives every haptic its own pattern', () => {
    const effects = createEffectCollector();

    HAPTIC_NAMES.forEach(effects.playHaptic);

    const patterns = new Set(effects.takeEffects().map((effect) => effect.patternMs.join()));
    expect(patterns.size).toBe(HAPTIC_NAMES.length);
  });
});
