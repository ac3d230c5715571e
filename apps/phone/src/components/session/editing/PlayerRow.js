import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../context/ToastContext.js';
import { ListRow, OptionSheet } from '../../../design-system/index.js';
import { useMoveSession } from '../../../hooks/useSessions.js';
import { profilePropType } from '../../profiles/profilePropType.js';
import { sessionPropType } from '../propTypes.js';

/** Shows the session's profile, and moves the session to another of profiles. */
export default function PlayerRow({ session, profiles }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const moveSession = useMoveSession();
  const [isOpen, setIsOpen] = useState(false);
  const getName = (profileId) => profiles.find((profile) => profile.id === profileId)?.name;

  const moveToProfile = (profileId) => {
    if (profileId === session.profileId) return;
    moveSession.mutate({ sessionId: session.id, profileId }, {
      onSuccess: () => showToast(t('session:move.done', { name: getName(profileId) })),
      onError: () => showToast(t('saveError'), 'error'),
    });
  };

  return (
    <>
      <ListRow
        icon="person-circle-outline"
        title={t('player')}
        subtitle={getName(session.profileId)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('session:move.title')}
        options={profiles.map(({ id, name }) => ({ value: id, label: name }))}
        value={session.profileId}
        onChange={moveToProfile}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

PlayerRow.propTypes = {
  session: sessionPropType.isRequired,
  profiles: PropTypes.arrayOf(profilePropType).isRequired,
};
