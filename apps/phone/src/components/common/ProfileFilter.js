import PropTypes from 'prop-types';
import { useProfileFilter } from '../../context/ProfileFilterContext.js';
import { useProfiles } from '../../hooks/useProfiles.js';
import ProfileChip from './ProfileChip.js';

/** Selects the profile that History and Trends show. */
export default function ProfileFilter({ canSelectEveryone = false }) {
  const { data: profiles } = useProfiles();
  const { profileId, isEveryone, selectProfile } = useProfileFilter();
  if (!profiles) return null;
  return (
    <ProfileChip
      profiles={profiles}
      profileId={canSelectEveryone && isEveryone ? null : profileId}
      canSelectEveryone={canSelectEveryone && profiles.length > 1}
      onChange={selectProfile}
    />
  );
}

ProfileFilter.propTypes = { canSelectEveryone: PropTypes.bool };
