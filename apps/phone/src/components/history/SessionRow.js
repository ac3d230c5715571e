import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../design-system/index.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useDeleteSession } from '../../hooks/useSessions.js';
import { formatSessionDate } from '../../utils/formatDates.js';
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
  const runConfirmedAction = useConfirmedAction();
  const { mutateAsync: deleteSession } = useDeleteSession();

  const confirmDeletion = () => runConfirmedAction({
    title: t('history:delete.title'),
    message: t('history:delete.message', {
      title: formatSessionTitle(session, t),
      date: formatSessionDate(session, 'longWeekdayDayMonth'),
    }),
    confirmLabel: t('action.delete'),
    runAction: () => deleteSession(session.id),
    successMessage: t('history:delete.success'),
    failureMessage: t('history:delete.failure'),
  });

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
