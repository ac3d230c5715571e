import { WATCH_COLORS } from '@tinless/core';

export const LAYOUTS = ['list', 'score', 'rest', 'practice'];
export const BLOCK_TYPES = ['icon', 'text', 'button', 'segments', 'toggles', 'grid', 'stepper', 'figures'];
export const ICON_NAMES = [
  'match', 'practice', 'drill', 'undo', 'end', 'check', 'back', 'heart', 'motion',
  'battery', 'warning', 'timer', 'trash', 'pause', 'play', 'edit', 'options', 'plus', 'minus',
  'person',
];

export const COLOR_BY_TOKEN = {
  background: WATCH_COLORS.background,
  surface: WATCH_COLORS.surface,
  surfaceRaised: WATCH_COLORS.surfaceRaised,
  text: WATCH_COLORS.text,
  textMuted: WATCH_COLORS.textMuted,
  textDisabled: '#586083',
  accent: WATCH_COLORS.accent,
  onAccent: WATCH_COLORS.onAccent,
  ...WATCH_COLORS.gradeText,
};
