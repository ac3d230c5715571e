import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TipCard } from '../../design-system/index.js';
import { useHealthPermission } from '../../hooks/useHealthPermission.js';

/** Links to the health permission while its status is 'undetermined'. */
export default function HealthAccessNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: permissionStatus } = useHealthPermission();
  if (permissionStatus !== 'undetermined') return null;

  return (
    <TipCard
      icon="heart"
      title={t('history:health.title')}
      body={t('history:health.body')}
      actionLabel={t('history:health.action')}
      onPress={() => navigation.navigate('WatchAndData')}
    />
  );
}
