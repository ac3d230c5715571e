import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../design-system/index.js';
import { useSessionDeletion } from '../../hooks/useSessionDeletion.js';
import {
  formatMatchResult, formatSessionDetails, formatSessionTitle,
} from '../../utils/formatSessions.js';
import SessionSummary from '../common/SessionSummary.js';
import SwipeToDeleteCard from './SwipeToDeleteCard.js';

function describeSession(session, t) {
  return [
    formatSessionTitle(session, t),
    formatMatchResult(session, t),
    t('labelledValue', { label: t('quality'), value: session.qualityScore ?? t('noValue') }),
    formatSessionDetails(session, 'time', t),
    session.syncState === 'synced' && t('history:synced'),
  ].filter(Boolean).join(', ');
}

function SessionRow({ session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDeletion = useSessionDeletion(session);

  return (
    <SwipeToDeleteCard
      label={describeSession(session, t)}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
      onDelete={confirmDeletion}
    >
      <SessionSummary
        session={session}
        badge={session.syncState === 'synced' && <Icon name="checkmark-done" size={15} color="textMuted" />}
      />
    </SwipeToDeleteCard>
  );
}

SessionRow.propTypes = {
  session: PropTypes.shape({
    id: PropTypes.string.isRequired,
    syncState: PropTypes.string.isRequired,
  }).isRequired,
};

export default memo(SessionRow);
