import { NavigationContainer } from '@react-navigation/native';
import { FONT_FAMILIES } from '@tinless/core';
import { useMemo } from 'react';
import { useTheme } from '../context/ThemeContext.js';
import RootNavigator from './RootNavigator.js';

/** Each family is a single weight, so no fontWeight is set. */
const REGULAR_FONT = { fontFamily: FONT_FAMILIES.body };
const STRONG_FONT = { fontFamily: FONT_FAMILIES.bodyStrong };

function createNavigationTheme({ colors, isDark }) {
  return {
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
    fonts: {
      regular: REGULAR_FONT, medium: STRONG_FONT, bold: STRONG_FONT, heavy: STRONG_FONT,
    },
  };
}

export default function AppNavigation() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme}>
      <RootNavigator />
    </NavigationContainer>
  );
}
