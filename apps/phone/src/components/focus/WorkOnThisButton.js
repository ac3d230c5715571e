import { useNavigation } from '@react-navigation/native';
import { getTipFocus } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { Button } from '../../design-system/index.js';
import { formatSubject } from '../../utils/formatChanges.js';
import { useStartFocus } from './useStartFocus.js';

/** Makes tip the focus of the session's player and opens it. An unassigned session has none. */
export default function WorkOnThisButton({ tip, session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profileId } = session;
  const openFocus = () => navigation.navigate('Focus', { profileId });
  const { selectFocus, isActive, isPending } = useStartFocus(profileId, openFocus);
  const subject = getTipFocus(tip);
  if (session.profileKind === 'unassigned') return null;

  return (
    <Button
      variant="link"
      icon="locate"
      label={isActive(subject) ? t('focus:open') : t('focus:workOnThis')}
      accessibilityHint={formatSubject(subject, t)}
      isBusy={isPending}
      onPress={() => selectFocus(subject, session.id)}
    />
  );
}

WorkOnThisButton.propTypes = {
  tip: PropTypes.shape({ code: PropTypes.string.isRequired }).isRequired,
  session: PropTypes.shape({
    id: PropTypes.string.isRequired,
    profileId: PropTypes.string.isRequired,
    profileKind: PropTypes.string.isRequired,
  }).isRequired,
};
