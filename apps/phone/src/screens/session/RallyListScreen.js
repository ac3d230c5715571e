import { useRoute } from '@react-navigation/native';
import RallyList from '../../components/session/match/RallyList.js';
import SessionRecordLoader from '../../components/session/SessionRecordLoader.js';

export default function RallyListScreen() {
  const { sessionId, gameIndex } = useRoute().params;
  return (
    <SessionRecordLoader sessionId={sessionId}>
      {(record) => <RallyList record={record} initialGameIndex={gameIndex} />}
    </SessionRecordLoader>
  );
}
