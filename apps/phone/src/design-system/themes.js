import { COLORS_BY_THEME } from '@tinless/core';

function createTheme(name, { isDark, outlineWidth = 0, cardShadow }) {
  const colors = COLORS_BY_THEME[name];
  const {
    text, textMuted, accent, onAccent,
  } = colors;
  return {
    name,
    isDark,
    colors,
    foregroundColors: {
      text, textMuted, accent, onAccent, ...colors.gradeText,
    },
    outline: { borderWidth: outlineWidth, borderColor: colors.border },
    cardShadow,
  };
}

export const THEMES = {
  light: createTheme('light', { isDark: false, cardShadow: '0 1px 3px rgba(20, 25, 51, 0.08)' }),
  dark: createTheme('dark', { isDark: true }),
  highContrast: createTheme('highContrast', { isDark: true, outlineWidth: 1 }),
};

/** Values of the `color` prop of AppText and Icon. */
export const FOREGROUND_COLOR_NAMES = Object.keys(THEMES.light.foregroundColors);
