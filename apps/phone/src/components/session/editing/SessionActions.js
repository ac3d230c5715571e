import { useNavigation } from '@react-navigation/native';
import { getCompletionOptions } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../context/ToastContext.js';
import { ListGroup, ListRow } from '../../../design-system/index.js';
import { useCloseScreen } from '../../../hooks/useCloseScreen.js';
import { useProfiles } from '../../../hooks/useProfiles.js';
import { useSessionDeletion } from '../../../hooks/useSessionDeletion.js';
import { recordPropType } from '../propTypes.js';
import OpponentRow from './OpponentRow.js';
import PlayerRow from './PlayerRow.js';
import { useSendSession } from './useSendSession.js';

export default function SessionActions({ record }) {
  const { session } = record;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { data: profiles = [] } = useProfiles();
  const sendSession = useSendSession();
  const { confirmDeletion, isDeleting } = useSessionDeletion(session, useCloseScreen());

  const sendFile = () => sendSession.mutate(session.id, {
    onError: () => showToast(t('session:send.failed'), 'error'),
  });

  return (
    <ListGroup>
      {session.kind === 'match' && <OpponentRow session={session} />}
      {session.matchResult !== 'unfinished' && getCompletionOptions(record) && (
        <ListRow
          icon="create-outline"
          title={t('session:complete.edit')}
          onPress={() => navigation.navigate('CompleteMatch', { sessionId: session.id })}
        />
      )}
      {profiles.length > 1 && <PlayerRow session={session} profiles={profiles} />}
      <ListRow
        icon="document-attach-outline"
        title={t('session:send.row')}
        subtitle={t('session:send.hint')}
        isBusy={sendSession.isPending}
        onPress={sendFile}
      />
      <ListRow
        icon="trash-outline"
        color="red"
        title={isDeleting ? t('session:deleting') : t('session:delete')}
        hasChevron={false}
        isBusy={isDeleting}
        onPress={confirmDeletion}
      />
    </ListGroup>
  );
}

SessionActions.propTypes = { record: recordPropType.isRequired };
