import { COLOR_BY_TOKEN } from '@tinless/watch-state';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { colorPropType } from '../design-system/propTypes.js';
import { createStylesHook } from '../design-system/scale.js';
import WatchText from '../design-system/WatchText.js';

/** The badge overlaps the top of the tiles, and does not intercept their touches. */
const useStyles = createStylesHook({
  badge: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    paddingHorizontal: 7,
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: COLOR_BY_TOKEN.background,
    pointerEvents: 'none',
  },
});

function AlertBadge({ alert }) {
  const styles = useStyles();
  const { text, accessibilityLabel } = alert;

  return (
    <View style={[styles.badge, { backgroundColor: COLOR_BY_TOKEN[alert.fillColor] }]} role="alert" aria-live="polite">
      <WatchText content={{ text, accessibilityLabel, color: alert.textColor }} variant="badge" />
    </View>
  );
}

AlertBadge.propTypes = {
  alert: PropTypes.shape({
    text: PropTypes.string.isRequired,
    accessibilityLabel: PropTypes.string.isRequired,
    fillColor: colorPropType.isRequired,
    textColor: colorPropType.isRequired,
  }).isRequired,
};

export default AlertBadge;
