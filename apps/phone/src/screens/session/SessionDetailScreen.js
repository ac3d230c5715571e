import { useRoute } from '@react-navigation/native';
import SessionOverview from '../../components/session/SessionOverview.js';
import SessionRecordLoader from '../../components/session/SessionRecordLoader.js';

export default function SessionDetailScreen() {
  const { sessionId } = useRoute().params;
  return (
    <SessionRecordLoader sessionId={sessionId}>
      {(record) => <SessionOverview key={sessionId} record={record} />}
    </SessionRecordLoader>
  );
}
