import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import {
  AppText, CourtIllustration, SPACING, createThemedStyles,
} from '../../design-system/index.js';

/** Longer than a cache read, so a launch with a cached plan shows only the background. */
const PROGRESS_DELAY_MS = 600;

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl, backgroundColor: colors.background,
  },
}));

export default function EntitlementLoadingScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isProgressShown, setIsProgressShown] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsProgressShown(true), PROGRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.screen}>
      {isProgressShown && (
        <>
          <CourtIllustration />
          <ActivityIndicator color={colors.accent} aria-hidden />
          <AppText color="textMuted" align="center">{t('pro:checking')}</AppText>
        </>
      )}
    </View>
  );
}
