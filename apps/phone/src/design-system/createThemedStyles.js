import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext.js';
import { THEMES } from './themes.js';

/** Builds getStyles(theme) once per theme. Returns a hook that selects the current sheet. */
export function createThemedStyles(getStyles) {
  const stylesByTheme = Object.fromEntries(
    Object.values(THEMES).map((theme) => [theme.name, StyleSheet.create(getStyles(theme))]),
  );
  return function useStyles() {
    return stylesByTheme[useTheme().name];
  };
}
