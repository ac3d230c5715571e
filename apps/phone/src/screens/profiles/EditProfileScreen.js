import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import ProfileActions from '../../components/profiles/ProfileActions.js';
import ProfileForm from '../../components/profiles/ProfileForm.js';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useRenameProfile, useUpdateSkillLevel } from '../../hooks/useProfiles.js';

/** Opens from the loaded list of profiles, and returns to it once the profile is deleted. */
export default function EditProfileScreen() {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { profileId } = useRoute().params;
  const { mutateAsync: renameProfile } = useRenameProfile();
  const { mutateAsync: updateSkillLevel } = useUpdateSkillLevel();
  const profile = useProfile(profileId);

  useEffect(() => {
    if (!profile) closeScreen();
  }, [closeScreen, profile]);

  if (!profile) return null;

  // An unchanged level is not written: it would override a later edit made on the watch.
  const saveProfile = async ({ name, skillLevel }) => {
    if (name !== profile.name) await renameProfile({ profileId, name });
    if (skillLevel !== profile.skillLevel) await updateSkillLevel({ profileId, skillLevel });
  };

  return (
    <ProfileForm savedValues={profile} submitLabel={t('action.save')} onSubmit={saveProfile}>
      <ProfileActions profile={profile} />
    </ProfileForm>
  );
}
