import { useNavigation } from '@react-navigation/native';
import { OWNER_PROFILE_ID } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { Icon, ListGroup, ListRow } from '../../design-system/index.js';
import { joinWithDots } from '../../utils/formatSessions.js';
import ProfileAvatar, { AVATAR_SIZE } from './ProfileAvatar.js';
import { profilePropType } from './profilePropType.js';

export default function ProfileList({ profiles }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      {profiles.map((profile) => (
        <ListRow
          key={profile.id}
          leading={<ProfileAvatar name={profile.name} isOwner={profile.id === OWNER_PROFILE_ID} />}
          title={profile.name}
          subtitle={joinWithDots([
            t(`terms:skillLevel.${profile.skillLevel}`),
            t('sessionCount', { count: profile.sessionCount }),
          ])}
          onPress={() => navigation.navigate('EditProfile', { profileId: profile.id })}
        />
      ))}
      <ListRow
        leading={<Icon name="add-circle" size={AVATAR_SIZE} />}
        title={t('profiles:create.title')}
        color="accent"
        hasChevron={false}
        onPress={() => navigation.navigate('CreateProfile')}
      />
    </ListGroup>
  );
}

ProfileList.propTypes = { profiles: PropTypes.arrayOf(profilePropType).isRequired };
