import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { Card } from '../../design-system/index.js';
import SessionSummary from '../common/SessionSummary.js';

export default function SessionCard({ session, dateStyle }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}>
      <SessionSummary session={session} dateStyle={dateStyle} />
    </Card>
  );
}

SessionCard.propTypes = {
  session: PropTypes.shape({ id: PropTypes.string.isRequired }).isRequired,
  dateStyle: PropTypes.string.isRequired,
};
