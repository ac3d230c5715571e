import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { SelectChip } from '../../design-system/index.js';
import { countSessions } from '../../utils/countSessions.js';
import { profilePropType } from '../profiles/profilePropType.js';

/** Selects one of profiles. With canSelectEveryone, a null profileId selects them all. */
export default function ProfileChip({
  profiles, profileId = null, canSelectEveryone = false, onChange,
}) {
  const { t } = useTranslation();
  const everyone = { id: null, name: t('everyone'), sessionCount: countSessions(profiles) };
  const choices = canSelectEveryone ? [everyone, ...profiles] : profiles;
  const options = choices.map(({ id, name, sessionCount }) => ({
    value: id, label: name, description: t('sessionCount', { count: sessionCount }),
  }));
  return (
    <SelectChip label={t('player')} icon="person-circle" options={options} value={profileId} onChange={onChange} />
  );
}

ProfileChip.propTypes = {
  profiles: PropTypes.arrayOf(profilePropType).isRequired,
  profileId: PropTypes.string,
  canSelectEveryone: PropTypes.bool,
  onChange: PropTypes.func.isRequired,
};
