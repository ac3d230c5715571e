import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { createThemedStyles } from '../createThemedStyles.js';
import { GUTTER, RADII } from '../spacing.js';

const DEFAULT_HEIGHTS = [140, 96, 220];
const FADE_DURATION_MS = 700;
const MIN_OPACITY = 0.4;
const MAX_OPACITY = 0.8;

const useStyles = createThemedStyles(({ colors }) => ({
  column: { gap: GUTTER },
  block: { borderRadius: RADII.card, backgroundColor: colors.surfaceRaised },
}));

function usePulsingOpacity() {
  const { isMotionReduced } = useTheme();
  const [opacity] = useState(() => new Animated.Value(MAX_OPACITY));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const fades = [MIN_OPACITY, MAX_OPACITY].map((toValue) => (
      Animated.timing(opacity, { toValue, duration: FADE_DURATION_MS, useNativeDriver: true })
    ));
    const animation = Animated.loop(Animated.sequence(fades));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return opacity;
}

/** A loading placeholder: one card-shaped block for each of heights. */
export default function Skeleton({ heights = DEFAULT_HEIGHTS }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = usePulsingOpacity();
  const blocks = heights.map((height, index) => ({ height, key: index }));

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={[styles.column, { opacity }]}>
      {blocks.map(({ height, key }) => <View key={key} style={[styles.block, { height }]} />)}
    </Animated.View>
  );
}

Skeleton.propTypes = { heights: PropTypes.arrayOf(PropTypes.number) };
