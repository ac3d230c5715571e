import { OWNER_PROFILE_ID } from '@tinless/core';
import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { useProfiles } from '../hooks/useProfiles.js';
import { createRequiredContext } from './createRequiredContext.js';

const [ProfileFilterContext, useProfileFilter] = createRequiredContext('ProfileFilterProvider');

/**
 * Provides `{ profileId, isEveryone, selectProfile(profileId) }` to History and Trends.
 * selectProfile(null) selects everyone. profileId is then the owner's, as it is once the selected
 * profile is deleted.
 */
function ProfileFilterProvider({ children }) {
  const { data: profiles = [] } = useProfiles();
  const [selectedId, selectProfile] = useState(OWNER_PROFILE_ID);
  const profileId = profiles.some(({ id }) => id === selectedId) ? selectedId : OWNER_PROFILE_ID;
  const isEveryone = selectedId === null && profiles.length > 1;

  const value = useMemo(() => ({ profileId, isEveryone, selectProfile }), [profileId, isEveryone]);

  return <ProfileFilterContext value={value}>{children}</ProfileFilterContext>;
}

ProfileFilterProvider.propTypes = { children: PropTypes.node.isRequired };

export { ProfileFilterProvider, useProfileFilter };
