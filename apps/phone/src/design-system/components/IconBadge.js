import PropTypes from 'prop-types';
import { View } from 'react-native';
import { createThemedStyles } from '../createThemedStyles.js';
import { colorNamePropType } from '../propTypes.js';
import { RADII } from '../spacing.js';
import Icon from './Icon.js';

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));

/** An icon in a circle whose diameter is size. */
export default function IconBadge({ icon, size, color = 'accent' }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

IconBadge.propTypes = {
  icon: PropTypes.string.isRequired,
  size: PropTypes.number.isRequired,
  color: colorNamePropType,
};
