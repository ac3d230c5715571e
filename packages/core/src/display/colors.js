const dark = {
  background: '#0C1022',
  surface: '#171C35',
  surfaceRaised: '#232A4A',
  border: '#232A4A',
  text: '#F5F7FF',
  textMuted: '#A3ABCC',
  accent: '#7FA2FF',
  onAccent: '#0C1022',
  gradeFill: { green: '#3DDC97', yellow: '#FFCB47', red: '#FF6B6B' },
  gradeText: { green: '#3DDC97', yellow: '#FFCB47', red: '#FF6B6B' },
};

const light = {
  background: '#F5F6FB',
  surface: '#FFFFFF',
  surfaceRaised: '#E6E9F4',
  border: '#E6E9F4',
  text: '#141933',
  textMuted: '#586083',
  accent: '#2A55E0',
  onAccent: '#FFFFFF',
  gradeFill: { green: '#0A7D52', yellow: '#F0B400', red: '#D1343C' },
  gradeText: { green: '#0A7D52', yellow: '#8A6100', red: '#D1343C' },
};

const highContrast = {
  background: '#000000',
  surface: '#000000',
  surfaceRaised: '#2B2F42',
  border: '#C9CFE8',
  text: '#FFFFFF',
  textMuted: '#E1E5F5',
  accent: '#B3C8FF',
  onAccent: '#000000',
  gradeFill: { green: '#5CFFB5', yellow: '#FFE066', red: '#FF9494' },
  gradeText: { green: '#5CFFB5', yellow: '#FFE066', red: '#FF9494' },
};

export const COLORS_BY_THEME = { dark, light, highContrast };

export const WATCH_COLORS = { ...dark, background: '#000000' };
