import PropTypes from 'prop-types';
import { Pressable, StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import { stylePropType } from '../propTypes.js';
import { MIN_TOUCH_SIZE } from '../spacing.js';

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

/** The base of every control: minimum size, pressed state, haptic. Other props go to Pressable. */
export default function Touchable({
  onPress, isDisabled = false, style = null, ...pressableProps
}) {
  const { haptics } = useServices();

  const pressWithHaptic = () => {
    haptics.playHaptic('selection');
    onPress();
  };

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={pressWithHaptic}
      style={({ pressed }) => [
        styles.target, style, pressed && styles.pressed, isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

Touchable.propTypes = {
  onPress: PropTypes.func.isRequired,
  isDisabled: PropTypes.bool,
  style: stylePropType,
};
