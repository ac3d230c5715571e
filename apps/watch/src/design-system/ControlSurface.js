import { COLOR_BY_TOKEN } from '@tinless/watch-state';
import PropTypes from 'prop-types';
import { useContext } from 'react';
import { Pressable, View } from 'react-native';
import { TapContext } from '../context/TapContext.js';
import { controlPropType, stylePropType } from './propTypes.js';
import { createStylesHook } from './scale.js';

const useStyles = createStylesHook({
  surface: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
  pressed: { opacity: 0.65 },
});

/** Draws a control's shape and sends its action. touchAreaStyle can make the target larger. */
function ControlSurface({
  control, style, children, touchAreaStyle = null, role = 'button',
}) {
  const styles = useStyles();
  const sendTap = useContext(TapContext);
  const colors = {
    backgroundColor: COLOR_BY_TOKEN[control.fillColor],
    borderColor: COLOR_BY_TOKEN[control.borderColor],
  };

  return (
    <Pressable
      style={touchAreaStyle}
      role={role}
      aria-label={control.accessibilityLabel}
      aria-checked={role === 'radio' ? control.isSelected : undefined}
      aria-selected={role === 'radio' ? undefined : control.isSelected}
      disabled={control.action === null}
      onPress={() => sendTap(control.action)}
    >
      {({ pressed }) => (
        <View style={[styles.surface, colors, style, pressed && styles.pressed]}>{children}</View>
      )}
    </Pressable>
  );
}

ControlSurface.propTypes = {
  control: controlPropType.isRequired,
  style: stylePropType.isRequired,
  children: PropTypes.node.isRequired,
  touchAreaStyle: stylePropType,
  role: PropTypes.oneOf(['button', 'radio']),
};

export default ControlSurface;
