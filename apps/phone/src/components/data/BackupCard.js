import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import {
  AppText, Button, Card, Figure, IconLabel,
} from '../../design-system/index.js';
import { useLastBackup } from '../../hooks/useDataExports.js';
import { formatDate } from '../../utils/formatDates.js';

function describeLastBackup(lastBackup, t) {
  if (!lastBackup) return { icon: 'shield-outline', color: 'textMuted', text: t('data:backup.none') };
  const date = formatDate(lastBackup.createdAt, 'dayMonthYear');
  const count = lastBackup.newSessionCount;
  return count === 0
    ? { icon: 'shield-checkmark', color: 'green', text: t('data:backup.last', { date }) }
    : { icon: 'shield-half', color: 'yellow', text: t('data:backup.outdated', { date, count }) };
}

export default function BackupCard({ sessionCount, isDisabled, onBackUp }) {
  const { t } = useTranslation();
  const status = describeLastBackup(useLastBackup().data, t);

  return (
    <Card>
      <Figure size="large" value={sessionCount} label={t('data:backup.sessions', { count: sessionCount })} />
      <AppText variant="caption" color="textMuted">{t('data:backup.explanation')}</AppText>
      <IconLabel icon={status.icon} iconColor={status.color} variant="label">{status.text}</IconLabel>
      <Button icon="share-outline" label={t('data:backup.action')} isDisabled={isDisabled} onPress={onBackUp} />
    </Card>
  );
}

BackupCard.propTypes = {
  sessionCount: PropTypes.number.isRequired,
  isDisabled: PropTypes.bool.isRequired,
  onBackUp: PropTypes.func.isRequired,
};
