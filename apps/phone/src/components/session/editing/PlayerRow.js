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
  const hasOwnersWorkout = session.healthState === 'written';

  const moveToProfile = (profileId) => {
    if (profileId === session.profileId) return;
    const { name, kind } = profiles.find((profile) => profile.id === profileId);
    moveSession.mutate({ sessionId: session.id, profileId }, {
      onSuccess: () => (hasOwnersWorkout && kind !== 'owner'
        ? showToast(t('session:move.doneWithWorkout', { name }), 'info')
        : showToast(t('session:move.done', { name }))),
      onError: () => showToast(t('saveError'), 'error'),
    });
  };

  return (
    <>
      <ListRow
        icon="person-circle-outline"
        title={t('player')}
        subtitle={hasOwnersWorkout && session.profileKind !== 'owner'
          ? t('session:move.playerWithWorkout', { name: session.profileName })
          : session.profileName}
        isBusy={moveSession.isPending}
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
