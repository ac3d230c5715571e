import { OWNER_PROFILE_ID } from '@tinless/core';
import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { useProfiles } from '../hooks/useProfiles.js';
import { createRequiredContext } from './createRequiredContext.js';

const [ProfileFilterContext, useProfileFilter] = createRequiredContext('ProfileFilterProvider');

/**
 * Provides `{ profileId, selectProfile(profileId) }` to History and Trends. The filter returns to
 * the owner when the selected profile is deleted.
 */
function ProfileFilterProvider({ children }) {
  const { data: profiles = [] } = useProfiles();
  const [selectedId, selectProfile] = useState(OWNER_PROFILE_ID);
  const profileId = profiles.some(({ id }) => id === selectedId) ? selectedId : OWNER_PROFILE_ID;

  const value = useMemo(() => ({ profileId, selectProfile }), [profileId]);

  return <ProfileFilterContext value={value}>{children}</ProfileFilterContext>;
}

ProfileFilterProvider.propTypes = { children: PropTypes.node.isRequired };

export { ProfileFilterProvider, useProfileFilter };
