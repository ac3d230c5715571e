import PropTypes from 'prop-types';
import { View } from 'react-native';
import ControlSurface from '../design-system/ControlSurface.js';
import { controlPropType } from '../design-system/propTypes.js';
import { createStylesHook } from '../design-system/scale.js';
import WatchIcon from '../design-system/WatchIcon.js';
import WatchText from '../design-system/WatchText.js';

const useStyles = createStylesHook({
  row: { flexDirection: 'row', alignItems: 'center', width: 160 },
  touchArea: { alignItems: 'center' },
  button: { width: 41, height: 41, borderRadius: 21 },
  reading: { flex: 1 },
  // Digits have no descenders, so the label can overlap their line box.
  value: { marginTop: -4, marginBottom: -5 },
});

function Stepper({ value, label, controls }) {
  const styles = useStyles();
  const [decrementButton, incrementButton] = controls.map((control) => (
    <ControlSurface control={control} style={styles.button} touchAreaStyle={styles.touchArea}>
      <WatchIcon icon={control.icon} color={control.textColor} size={20} />
    </ControlSurface>
  ));

  return (
    <View style={styles.row}>
      {decrementButton}
      <View style={styles.reading} accessible aria-live="polite">
        <WatchText content={{ text: value, color: 'text' }} variant="shot" style={styles.value} />
        <WatchText content={{ text: label, color: 'textMuted' }} variant="status" />
      </View>
      {incrementButton}
    </View>
  );
}

Stepper.propTypes = {
  value: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  controls: PropTypes.arrayOf(controlPropType).isRequired,
};

export default Stepper;
