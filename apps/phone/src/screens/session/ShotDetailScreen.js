import { useRoute } from '@react-navigation/native';
import SessionRecordLoader from '../../components/session/SessionRecordLoader.js';
import ShotOverview from '../../components/session/shots/ShotOverview.js';

export default function ShotDetailScreen() {
  const { sessionId, shotType } = useRoute().params;
  return (
    <SessionRecordLoader sessionId={sessionId}>
      {(record) => <ShotOverview record={record} shotType={shotType} />}
    </SessionRecordLoader>
  );
}
