import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip, EmptyState } from '../../design-system/index.js';
import { useProfiles } from '../../hooks/useProfiles.js';
import { useSyncSummary } from '../../hooks/useSyncSummary.js';
import { countSessions } from '../../utils/countSessions.js';

export default function EmptyHistory() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, icon, color } = useSyncSummary();
  const { data: profiles = [] } = useProfiles();
  const message = countSessions(profiles) > 0 ? t('history:empty.otherPlayers') : t('history:empty.message');
  return (
    <EmptyState title={t('history:empty.title')} message={message}>
      <Chip label={title} icon={icon} iconColor={color} onPress={() => navigation.navigate('WatchAndData')} />
    </EmptyState>
  );
}
