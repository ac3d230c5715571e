import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { colorNamePropType, stylePropType } from '../propTypes.js';
import { SPACING } from '../spacing.js';
import { MAX_ICON_FONT_SCALE } from '../typography.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const ICON_SIZE = { regular: 20, compact: 15 };

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%',
  },
  compact: { gap: SPACING.xs },
  text: { flexShrink: 1 },
});

/** An icon before text that wraps. Other props, children included, go to AppText. */
export default function IconLabel({
  icon, iconColor = 'accent', isCompact = false, style = null, ...textProps
}) {
  return (
    <View style={[styles.row, isCompact && styles.compact, style]}>
      <Icon
        name={icon}
        size={isCompact ? ICON_SIZE.compact : ICON_SIZE.regular}
        color={iconColor}
        maxFontScale={MAX_ICON_FONT_SCALE}
      />
      <AppText style={styles.text} {...textProps} />
    </View>
  );
}

IconLabel.propTypes = {
  icon: PropTypes.string.isRequired,
  iconColor: colorNamePropType,
  isCompact: PropTypes.bool,
  style: stylePropType,
};
