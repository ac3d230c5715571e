import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, ListRow } from '../../design-system/index.js';
import { useSessionDeletion } from '../../hooks/useSessionDeletion.js';
import {
  formatMatchResult, formatSessionDetails, formatSessionTitle,
} from '../../utils/formatSessions.js';
import SessionSummary from '../common/SessionSummary.js';
import SwipeToDeleteCard from './SwipeToDeleteCard.js';

function describeSession(session, playerName, t) {
  return [
    playerName,
    formatSessionTitle(session, t),
    formatMatchResult(session, t),
    t('labelledValue', { label: t('quality'), value: session.qualityScore ?? t('noValue') }),
    formatSessionDetails(session, 'time', t),
    session.syncState === 'synced' && t('history:synced'),
  ].filter(Boolean).join(', ');
}

function SessionRow({ session, hasPlayerName = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmDeletion, isDeleting } = useSessionDeletion(session);
  const playerName = hasPlayerName ? session.profileName : null;

  if (isDeleting) {
    return (
      <Card accessible aria-busy>
        <ListRow icon="trash-outline" title={formatSessionTitle(session, t)} subtitle={t('session:deleting')} isBusy />
      </Card>
    );
  }
  return (
    <SwipeToDeleteCard
      label={describeSession(session, playerName, t)}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
      onDelete={confirmDeletion}
    >
      <SessionSummary
        session={session}
        playerName={playerName}
        badge={session.syncState === 'synced' && <Icon name="checkmark-done" size={15} color="textMuted" />}
      />
    </SwipeToDeleteCard>
  );
}

SessionRow.propTypes = {
  session: PropTypes.shape({
    id: PropTypes.string.isRequired,
    profileName: PropTypes.string.isRequired,
    syncState: PropTypes.string.isRequired,
  }).isRequired,
  hasPlayerName: PropTypes.bool,
};

export default memo(SessionRow);
