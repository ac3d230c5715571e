import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText, Button, Card, Figure, Icon, SPACING,
} from '../../design-system/index.js';
import { useLastBackupTime } from '../../hooks/useDataExports.js';
import { formatDate } from '../../utils/formatDates.js';

const styles = StyleSheet.create({
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  statusText: { flex: 1 },
});

export default function BackupCard({ sessionCount, isDisabled, onBackUp }) {
  const { t } = useTranslation();
  const { data: lastBackupTime } = useLastBackupTime();

  return (
    <Card>
      <Figure size="large" value={sessionCount} label={t('data:backup.sessions', { count: sessionCount })} />
      <AppText variant="caption" color="textMuted">{t('data:backup.explanation')}</AppText>
      <View style={styles.statusRow}>
        <Icon
          name={lastBackupTime ? 'shield-checkmark' : 'shield-outline'}
          size={18}
          color={lastBackupTime ? 'green' : 'textMuted'}
        />
        <AppText variant="label" style={styles.statusText}>
          {lastBackupTime
            ? t('data:backup.last', { date: formatDate(lastBackupTime, 'longDate') })
            : t('data:backup.none')}
        </AppText>
      </View>
      <Button icon="share-outline" label={t('data:backup.action')} isDisabled={isDisabled} onPress={onBackUp} />
    </Card>
  );
}

BackupCard.propTypes = {
  sessionCount: PropTypes.number.isRequired,
  isDisabled: PropTypes.bool.isRequired,
  onBackUp: PropTypes.func.isRequired,
};
