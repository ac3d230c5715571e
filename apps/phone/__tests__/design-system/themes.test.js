import { THEMES } from '../../src/design-system/themes.js';

const MIN_CONTRAST_RATIO = 4.5;
const NEUTRAL_COLOR_NAMES = ['text', 'textMuted', 'accent'];
const TEXT_COLOR_NAMES = [...NEUTRAL_COLOR_NAMES, 'green', 'yellow', 'red'];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g)
    .map((hexByte) => parseInt(hexByte, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(THEMES))('the $name theme', ({ colors, foregroundColors }) => {
  it.each([
    ['the background', colors.background, TEXT_COLOR_NAMES],
    ['a card', colors.surface, TEXT_COLOR_NAMES],
    ['a raised surface', colors.surfaceRaised, NEUTRAL_COLOR_NAMES],
    ['a primary button', colors.accent, ['onAccent']],
    ['the delete button', colors.gradeFill.red, ['onAccent']],
  ])('keeps text on %s at 4.5:1', (description, backgroundColor, colorNames) => {
    const lowContrastNames = colorNames.filter(
      (name) => getContrastRatio(foregroundColors[name], backgroundColor) < MIN_CONTRAST_RATIO,
    );

    expect(lowContrastNames).toEqual([]);
  });
});
