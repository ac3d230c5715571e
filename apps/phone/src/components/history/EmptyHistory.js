import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip, EmptyState } from '../../design-system/index.js';
import { useSyncSummary } from '../../hooks/useSyncSummary.js';

export default function EmptyHistory() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, icon, color } = useSyncSummary();
  return (
    <EmptyState title={t('history:empty.title')} message={t('history:empty.message')}>
      <Chip label={title} icon={icon} iconColor={color} onPress={() => navigation.navigate('WatchAndData')} />
    </EmptyState>
  );
}
