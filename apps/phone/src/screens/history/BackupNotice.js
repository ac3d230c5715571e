import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TipCard } from '../../design-system/index.js';
import { useIsBackupDue } from '../../hooks/useBackupStatus.js';

/** Asks for a backup once the database exceeds the size limit of Android's cloud backup. */
export default function BackupNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsBackupDue()) return null;

  return (
    <TipCard
      icon="cloud-offline"
      title={t('history:backup.title')}
      body={t('history:backup.body')}
      actionLabel={t('history:backup.action')}
      onPress={() => navigation.navigate('YourData')}
    />
  );
}
