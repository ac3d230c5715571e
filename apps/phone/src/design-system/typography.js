import { FONT_FAMILIES } from '@tinless/core';

function createTextStyle(fontFamily, fontSize, lineHeight) {
  return { fontFamily, fontSize, lineHeight };
}

function createFigureStyle(fontSize, lineHeight) {
  return { ...createTextStyle(FONT_FAMILIES.display, fontSize, lineHeight), fontVariant: ['tabular-nums'] };
}

/** iOS clips the top of a line whose lineHeight is below the font's own, which is about 1.2 em. */
export const TYPOGRAPHY = {
  hero: createTextStyle(FONT_FAMILIES.displayStrong, 46, 56),
  title: createTextStyle(FONT_FAMILIES.displayStrong, 38, 46),
  subtitle: createTextStyle(FONT_FAMILIES.displayStrong, 30, 36),
  figureLarge: createFigureStyle(44, 53),
  figure: createFigureStyle(30, 36),
  figureSmall: createFigureStyle(20, 24),
  button: createTextStyle(FONT_FAMILIES.bodyStrong, 16, 22),
  heading: createTextStyle(FONT_FAMILIES.bodyStrong, 15, 20),
  body: createTextStyle(FONT_FAMILIES.body, 15, 21),
  label: createTextStyle(FONT_FAMILIES.bodyStrong, 13, 18),
  caption: createTextStyle(FONT_FAMILIES.body, 13, 18),
  footnote: createTextStyle(FONT_FAMILIES.body, 11, 15),
  overline: {
    ...createTextStyle(FONT_FAMILIES.bodyStrong, 11, 16),
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
};

/** Limits on font scaling. Only variants that are already display-sized have one. */
export const MAX_FONT_SCALE_BY_VARIANT = {
  hero: 1.2, title: 1.3, subtitle: 1.5, figureLarge: 1.3, figure: 1.5,
};

export const MAX_ICON_FONT_SCALE = 1.6;
