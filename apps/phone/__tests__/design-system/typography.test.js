import { TYPOGRAPHY } from '../../src/design-system/typography.js';

const MIN_LINE_HEIGHT_EM = 1.2;

it.each(Object.entries(TYPOGRAPHY))('sets a lineHeight for %s that clips no glyph', (variant, style) => {
  expect(style.lineHeight / style.fontSize).toBeGreaterThanOrEqual(MIN_LINE_HEIGHT_EM);
});
