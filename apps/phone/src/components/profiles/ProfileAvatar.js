import { View } from 'react-native';
import {
  AppText, createThemedStyles, Icon, RADII,
} from '../../design-system/index.js';
import { getInitials } from './getInitials.js';
import { profilePropType } from './profilePropType.js';

const AVATAR_SIZE = 38;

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

export default function ProfileAvatar({ profile }) {
  const styles = useStyles();
  const isOwner = profile.kind === 'owner';
  const isUnassigned = profile.kind === 'unassigned';
  const initials = isUnassigned ? '' : getInitials(profile.name);
  const color = isOwner ? 'onAccent' : 'text';
  return (
    <View aria-hidden style={[styles.avatar, isOwner && styles.owner]}>
      {initials
        ? <AppText variant="heading" color={color} allowFontScaling={false}>{initials}</AppText>
        : <Icon name={isUnassigned ? 'help' : 'person'} size={18} color={color} />}
    </View>
  );
}

ProfileAvatar.propTypes = { profile: profilePropType.isRequired };
