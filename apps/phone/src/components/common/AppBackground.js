import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useServices } from '../../context/ServicesContext.js';
import { useSettings } from '../../context/SettingsContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { createThemedStyles } from '../../design-system/index.js';

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));

/** The themed root view and status bar. */
export default function AppBackground({ children }) {
  const styles = useStyles();
  const { setColorScheme } = useServices();
  const { appearance } = useSettings();
  const { isDark } = useTheme();
  const themeScheme = isDark ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? 'unspecified' : themeScheme;

  // Alerts, the keyboard and the share sheet follow the appearance setting too.
  useEffect(() => {
    setColorScheme(colorScheme);
  }, [setColorScheme, colorScheme]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </GestureHandlerRootView>
  );
}

AppBackground.propTypes = { children: PropTypes.node.isRequired };
