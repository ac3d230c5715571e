import PropTypes from 'prop-types';
import { View } from 'react-native';
import { AppText, createThemedStyles, RADII } from '../../design-system/index.js';

export const AVATAR_SIZE = 36;

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  owner: { backgroundColor: colors.accent },
}));

export default function ProfileAvatar({ name, isOwner }) {
  const styles = useStyles();
  const initial = String.fromCodePoint(name.codePointAt(0)).toUpperCase();
  return (
    <View aria-hidden style={[styles.avatar, isOwner && styles.owner]}>
      <AppText variant="heading" color={isOwner ? 'onAccent' : 'text'} allowFontScaling={false}>
        {initial}
      </AppText>
    </View>
  );
}

ProfileAvatar.propTypes = { name: PropTypes.string.isRequired, isOwner: PropTypes.bool.isRequired };
