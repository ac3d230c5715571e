import { useTranslation } from 'react-i18next';
import { useProfiles } from './useProfiles.js';

/** Returns "Amira v Sam", "v Sam", "Amira" or null. The owner's default "Me" is not a name. */
export function usePlayerNames({ profileId, opponentName }) {
  const { t } = useTranslation();
  const profileName = useProfiles().data?.find((profile) => profile.id === profileId)?.name;
  const parts = [
    profileName !== t('terms:ownerProfileName') && profileName,
    opponentName && t('session:versus', { opponentName }),
  ];
  return parts.filter(Boolean).join(' ') || null;
}
