import PropTypes from 'prop-types';
import {
  useContext, useEffect, useMemo, useState,
} from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { THEMES } from '../design-system/themes.js';
import { createRequiredContext } from './createRequiredContext.js';
import { useSettings } from './SettingsContext.js';

const [ThemeContext, useTheme] = createRequiredContext('ThemeProvider');

function useIsMotionReduced() {
  // isReduceMotionEnabled is asynchronous, so a nested provider starts with its parent's value.
  const parentTheme = useContext(ThemeContext);
  const [isMotionReduced, setIsMotionReduced] = useState(parentTheme?.isMotionReduced ?? false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);

  return isMotionReduced;
}

/**
 * Provides the selected entry of THEMES, plus the system's `isMotionReduced`.
 * fixedThemeName overrides the appearance setting for children.
 */
function ThemeProvider({ fixedThemeName = null, children }) {
  const { appearance } = useSettings();
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = fixedThemeName ?? (appearance === 'system' ? systemThemeName : appearance);
  const isMotionReduced = useIsMotionReduced();

  const theme = useMemo(
    () => ({ ...THEMES[themeName], isMotionReduced }),
    [themeName, isMotionReduced],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

ThemeProvider.propTypes = {
  fixedThemeName: PropTypes.oneOf(Object.keys(THEMES)),
  children: PropTypes.node.isRequired,
};

export { ThemeProvider, useTheme };
