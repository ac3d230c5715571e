import { describe, expect, it } from 'vitest';
import { createSwing } from '../../../../test/factories/session.js';
import { createTranslator } from '../../src/locales/translator.js';
import { formatSwingName } from '../../src/views/liveParts.js';

describe('formatSwingName', () => {
  it.each([[0.5, 'Boast'], [0.49, 'Backhand']])('at confidence %d is %s', (confidence, expectedName) => {
    const swing = createSwing({ type: 'boast', strokeSide: 'backhand', confidence });

    expect(formatSwingName(swing, createTranslator())).toBe(expectedName);
  });
});
