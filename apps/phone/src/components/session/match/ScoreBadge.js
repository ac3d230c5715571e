import PropTypes from 'prop-types';
import { View } from 'react-native';
import {
  AppText, createThemedStyles, RADII, SPACING,
} from '../../../design-system/index.js';

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 60,
    padding: SPACING.xs,
    borderRadius: RADII.segment,
    backgroundColor: colors.surfaceRaised,
  },
  won: { backgroundColor: colors.accent },
}));

export default function ScoreBadge({ score, isWon = false }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isWon && styles.won]}>
      <AppText variant="figureSmall" color={isWon ? 'onAccent' : 'text'} align="center">{score}</AppText>
    </View>
  );
}

ScoreBadge.propTypes = { score: PropTypes.string.isRequired, isWon: PropTypes.bool };
