import { COLOR_BY_TOKEN } from '@tinless/watch-state';
import PropTypes from 'prop-types';
import { useContext } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { TapContext } from '../context/TapContext.js';
import { controlPropType, stylePropType } from './propTypes.js';
import { createStylesHook } from './scale.js';

/** Wear OS's minimum touch target in dp, which does not scale with the screen. */
const MIN_TOUCH_TARGET_SIZE = 48;

const { touchTarget } = StyleSheet.create({
  touchTarget: { minWidth: MIN_TOUCH_TARGET_SIZE, minHeight: MIN_TOUCH_TARGET_SIZE, justifyContent: 'center' },
});

const useStyles = createStylesHook({
  surface: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
  pressed: { opacity: 0.65 },
});

/** Draws children on control's shape, and footer below it, inside one touch area. */
function ControlSurface({
  control, style, children, touchAreaStyle = null, footer = null, role = 'button',
}) {
  const styles = useStyles();
  const sendTap = useContext(TapContext);
  const colors = {
    backgroundColor: COLOR_BY_TOKEN[control.fillColor],
    borderColor: COLOR_BY_TOKEN[control.borderColor],
  };

  return (
    <Pressable
      style={[touchTarget, touchAreaStyle]}
      role={role}
      aria-label={control.accessibilityLabel}
      aria-checked={role === 'radio' ? control.isSelected : undefined}
      aria-selected={role === 'radio' ? undefined : control.isSelected}
      disabled={control.action === null}
      onPress={() => sendTap(control.action)}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.surface, colors, style, pressed && styles.pressed]}>{children}</View>
          {footer}
        </>
      )}
    </Pressable>
  );
}

ControlSurface.propTypes = {
  control: controlPropType.isRequired,
  style: stylePropType.isRequired,
  children: PropTypes.node.isRequired,
  touchAreaStyle: stylePropType,
  footer: PropTypes.node,
  role: PropTypes.oneOf(['button', 'radio']),
};

export default ControlSurface;
