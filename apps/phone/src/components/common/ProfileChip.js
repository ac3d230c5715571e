import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { SelectChip } from '../../design-system/index.js';
import { profilePropType } from '../profiles/profilePropType.js';

/** Selects one of profiles. */
export default function ProfileChip({ profiles, profileId, onChange }) {
  const { t } = useTranslation();
  const options = profiles.map(({ id, name, sessionCount }) => ({
    value: id, label: name, description: t('sessionCount', { count: sessionCount }),
  }));
  return (
    <SelectChip label={t('player')} icon="person-circle" options={options} value={profileId} onChange={onChange} />
  );
}

ProfileChip.propTypes = {
  profiles: PropTypes.arrayOf(profilePropType).isRequired,
  profileId: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};
