import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import {
  AppText, Button, Card, Figure, IconLabel,
} from '../../design-system/index.js';
import { useBackupStatus } from '../../hooks/useBackupStatus.js';
import { formatDate } from '../../utils/formatDates.js';
import { joinWithDots } from '../../utils/formatSessions.js';

function describeStatus({ createdAt, newSessionCount, editedSessionCount }, t) {
  if (createdAt === 0) return { icon: 'shield-outline', color: 'textMuted', text: t('data:backup.none') };
  const text = joinWithDots([
    t('data:backup.last', { date: formatDate(createdAt, 'dayMonthYear') }),
    newSessionCount > 0 && t('data:backup.newSessions', { count: newSessionCount }),
    editedSessionCount > 0 && t('data:backup.editedSessions', { count: editedSessionCount }),
  ]);
  return newSessionCount + editedSessionCount === 0
    ? { icon: 'shield-checkmark', color: 'green', text }
    : { icon: 'shield-half', color: 'yellow', text };
}

export default function BackupCard({ sessionCount, isDisabled, onBackUp }) {
  const { t } = useTranslation();
  const { data: backupStatus } = useBackupStatus();
  const status = backupStatus && describeStatus(backupStatus, t);

  return (
    <Card>
      <Figure size="large" value={sessionCount} label={t('data:backup.sessions', { count: sessionCount })} />
      <AppText variant="caption" color="textMuted">{t('data:backup.explanation')}</AppText>
      {status && <IconLabel icon={status.icon} iconColor={status.color} variant="label">{status.text}</IconLabel>}
      <Button icon="share-outline" label={t('data:backup.action')} isDisabled={isDisabled} onPress={onBackUp} />
    </Card>
  );
}

BackupCard.propTypes = {
  sessionCount: PropTypes.number.isRequired,
  isDisabled: PropTypes.bool.isRequired,
  onBackUp: PropTypes.func.isRequired,
};
