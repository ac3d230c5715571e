import { useTranslation } from 'react-i18next';
import { useProfileFilter } from '../../context/ProfileFilterContext.js';
import { SelectChip } from '../../design-system/index.js';
import { useProfiles } from '../../hooks/useProfiles.js';

export default function ProfileFilter() {
  const { t } = useTranslation();
  const { data: profiles } = useProfiles();
  const { profileId, selectProfile } = useProfileFilter();
  if (!profiles) return null;

  const options = profiles.map(({ id, name, sessionCount }) => ({
    value: id, label: name, description: t('sessionCount', { count: sessionCount }),
  }));

  return (
    <SelectChip
      label={t('player')}
      icon="person-circle"
      options={options}
      value={profileId}
      onChange={selectProfile}
    />
  );
}
