import PropTypes from 'prop-types';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { createThemedStyles } from '../createThemedStyles.js';
import { stylePropType } from '../propTypes.js';
import { RADII, SPACING } from '../spacing.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const COLOR_BY_VARIANT = { primary: 'onAccent', secondary: 'text', link: 'accent' };

const useStyles = createThemedStyles(({ colors, outline }) => {
  const filled = {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  };
  return {
    button: {
      flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm,
    },
    primary: { ...filled, backgroundColor: colors.accent },
    secondary: { ...filled, ...outline, backgroundColor: colors.surfaceRaised },
    label: { flexShrink: 1 },
  };
});

/** Other props go to Touchable. */
export default function Button({
  label, onPress, variant = 'primary', icon = null, isDisabled = false, isBusy = false,
  style = null, ...touchableProps
}) {
  const styles = useStyles();
  const { foregroundColors } = useTheme();
  const color = COLOR_BY_VARIANT[variant];
  const isLink = variant === 'link';

  return (
    <Touchable
      onPress={onPress}
      isDisabled={isDisabled}
      disabled={isDisabled || isBusy}
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={foregroundColors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={isLink ? 16 : 20} color={color} />}
      <AppText variant={isLink ? 'label' : 'button'} color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

Button.propTypes = {
  label: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
  variant: PropTypes.oneOf(Object.keys(COLOR_BY_VARIANT)),
  icon: PropTypes.string,
  isDisabled: PropTypes.bool,
  isBusy: PropTypes.bool,
  style: stylePropType,
};
