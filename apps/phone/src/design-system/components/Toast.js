import PropTypes from 'prop-types';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../createThemedStyles.js';
import { GUTTER, RADII, SPACING } from '../spacing.js';
import { useEntranceStyle } from '../useEntranceStyle.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** Keeps a screen's title and header buttons in view. */
const HEADER_CLEARANCE = 68;

const ICON_BY_KIND = {
  success: { name: 'checkmark-circle', color: 'green' },
  info: { name: 'information-circle', color: 'accent' },
  error: { name: 'alert-circle', color: 'red' },
};

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '88%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: GUTTER,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: '0 6px 24px rgba(4, 6, 16, 0.28)',
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));

/** A transient message. It sits near the top, where the keyboard cannot cover it. */
export default function Toast({ message, kind }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle(-SPACING.md);
  const icon = ICON_BY_KIND[kind];

  return (
    <Animated.View accessible role="alert" style={[styles.toast, { top: insets.top + HEADER_CLEARANCE }, entranceStyle]}>
      <Icon name={icon.name} color={icon.color} />
      <AppText variant="heading" style={styles.message}>{message}</AppText>
    </Animated.View>
  );
}

Toast.propTypes = {
  message: PropTypes.string.isRequired,
  kind: PropTypes.oneOf(Object.keys(ICON_BY_KIND)).isRequired,
};
