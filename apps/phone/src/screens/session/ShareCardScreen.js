import { useRoute } from '@react-navigation/native';
import SessionRecordLoader from '../../components/session/SessionRecordLoader.js';
import ShareCardEditor from '../../components/share/ShareCardEditor.js';

export default function ShareCardScreen() {
  const { sessionId } = useRoute().params;
  return (
    <SessionRecordLoader sessionId={sessionId} skeletonHeights={[440, 44]}>
      {(record) => <ShareCardEditor record={record} />}
    </SessionRecordLoader>
  );
}
