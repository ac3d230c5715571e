import PropTypes from 'prop-types';
import { View } from 'react-native';
import { createThemedStyles } from '../createThemedStyles.js';
import { RADII } from '../spacing.js';

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 6, overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: colors.surfaceRaised,
  },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.accent },
}));

/** fraction runs from 0 to 1. label names the bar for screen readers. */
export default function ProgressBar({ label, fraction }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

ProgressBar.propTypes = {
  label: PropTypes.string.isRequired,
  fraction: PropTypes.number.isRequired,
};
