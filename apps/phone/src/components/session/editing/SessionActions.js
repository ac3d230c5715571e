import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../context/ToastContext.js';
import { ListGroup, ListRow } from '../../../design-system/index.js';
import { useProfiles } from '../../../hooks/useProfiles.js';
import { useSendSession } from './useSendSession.js';
import { useSessionDeletion } from '../../../hooks/useSessionDeletion.js';
import { sessionPropType } from '../propTypes.js';
import OpponentRow from './OpponentRow.js';
import PlayerRow from './PlayerRow.js';

export default function SessionActions({ session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { data: profiles = [] } = useProfiles();
  const sendSession = useSendSession();
  const confirmDeletion = useSessionDeletion(session, navigation.goBack);

  const sendFile = () => sendSession.mutate(session.id, {
    onError: () => showToast(t('session:send.failed'), 'error'),
  });

  return (
    <ListGroup>
      {session.kind === 'match' && <OpponentRow session={session} />}
      {profiles.length > 1 && <PlayerRow session={session} profiles={profiles} />}
      <ListRow
        icon="document-attach-outline"
        title={t('session:send.row')}
        subtitle={t('session:send.hint')}
        isDisabled={sendSession.isPending}
        onPress={sendFile}
      />
      <ListRow icon="trash-outline" color="red" title={t('session:delete')} hasChevron={false} onPress={confirmDeletion} />
    </ListGroup>
  );
}

SessionActions.propTypes = { session: sessionPropType.isRequired };
