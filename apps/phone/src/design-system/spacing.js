export const SPACING = {
  xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48,
};

/** Gap between sibling cards, and between an icon or ring and its text. */
export const GUTTER = SPACING.sm + SPACING.xs;

export const RADII = {
  segment: 9, control: 12, card: 18, sheet: 24, pill: 999,
};

/** Minimum touch target of Apple's Human Interface Guidelines, in points. */
export const MIN_TOUCH_SIZE = 44;
