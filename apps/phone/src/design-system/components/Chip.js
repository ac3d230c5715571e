import PropTypes from 'prop-types';
import { View } from 'react-native';
import { createThemedStyles } from '../createThemedStyles.js';
import { colorNamePropType, stylePropType } from '../propTypes.js';
import { GUTTER, RADII, SPACING } from '../spacing.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const useStyles = createThemedStyles(({ colors, outline }) => ({
  container: { flexShrink: 1, justifyContent: 'center', maxWidth: '100%' },
  face: {
    ...outline,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER / 2,
    minHeight: 34,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  selectedFace: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));

/** A pill of status, or a button when onPress is given. Other props go to the container. */
export default function Chip({
  label, icon = null, iconColor = 'accent', hasChevron = false, isSelected = false, onPress = null,
  style = null, ...containerProps
}) {
  const styles = useStyles();
  const containerStyle = [styles.container, style];
  const face = (
    <View style={[styles.face, isSelected && styles.selectedFace]}>
      {icon && <Icon name={icon} size={17} color={iconColor} />}
      <AppText variant="label" color={isSelected ? 'onAccent' : 'text'} numberOfLines={hasChevron ? 1 : undefined} style={styles.label}>
        {label}
      </AppText>
      {hasChevron && <Icon name="chevron-down" size={14} color="text" />}
    </View>
  );

  return onPress
    ? <Touchable onPress={onPress} style={containerStyle} {...containerProps}>{face}</Touchable>
    : <View style={containerStyle} {...containerProps}>{face}</View>;
}

Chip.propTypes = {
  label: PropTypes.string.isRequired,
  icon: PropTypes.string,
  iconColor: colorNamePropType,
  hasChevron: PropTypes.bool,
  isSelected: PropTypes.bool,
  onPress: PropTypes.func,
  style: stylePropType,
};
