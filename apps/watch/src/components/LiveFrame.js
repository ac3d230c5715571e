import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { controlPropType, ringPropType } from '../design-system/propTypes.js';
import RimControls from './RimControls.js';
import RimRing from './RimRing.js';
import TimeOfDay from './TimeOfDay.js';

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flex: 1, alignItems: 'center', justifyContent: 'space-between' },
});

/** Draws the ring, the time of day and the bottom controls of a live layout around children. */
function LiveFrame({ viewModel: { ring, isDimmed, controls }, children }) {
  return (
    <View style={styles.frame}>
      <RimRing ring={ring} isDimmed={isDimmed} />
      <TimeOfDay />
      <View style={styles.content}>{children}</View>
      <RimControls controls={controls} />
    </View>
  );
}

LiveFrame.propTypes = {
  viewModel: PropTypes.shape({
    ring: ringPropType.isRequired,
    isDimmed: PropTypes.bool.isRequired,
    controls: PropTypes.arrayOf(controlPropType).isRequired,
  }).isRequired,
  children: PropTypes.node.isRequired,
};

export default LiveFrame;
