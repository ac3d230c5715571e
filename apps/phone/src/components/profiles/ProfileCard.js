import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../design-system/index.js';
import { joinWithDots } from '../../utils/formatSessions.js';
import ProfileAvatar from './ProfileAvatar.js';
import { profilePropType } from './profilePropType.js';

/** The card of the owner's profile or an unassigned one. */
export default function ProfileCard({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        leading={<ProfileAvatar profile={profile} />}
        title={profile.name}
        subtitle={joinWithDots([
          profile.kind === 'owner' && t(`terms:skillLevel.${profile.skillLevel}`),
          t('sessionCount', { count: profile.sessionCount }),
        ])}
        onPress={() => navigation.navigate('EditProfile', { profileId: profile.id })}
      />
    </ListGroup>
  );
}

ProfileCard.propTypes = { profile: profilePropType.isRequired };
