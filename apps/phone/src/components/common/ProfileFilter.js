import { useProfileFilter } from '../../context/ProfileFilterContext.js';
import { useProfiles } from '../../hooks/useProfiles.js';
import ProfileChip from './ProfileChip.js';

/** Selects the profile that History and Trends show. */
export default function ProfileFilter() {
  const { data: profiles } = useProfiles();
  const { profileId, selectProfile } = useProfileFilter();
  if (!profiles) return null;
  return <ProfileChip profiles={profiles} profileId={profileId} onChange={selectProfile} />;
}
