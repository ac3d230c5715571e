import { useTranslation } from 'react-i18next';
import { useSync } from '../../context/SyncContext.js';
import { Button } from '../../design-system/index.js';
import { useSyncSummary } from '../../hooks/useSyncSummary.js';
import StatusCard from './StatusCard.js';

export default function WatchCard() {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const {
    state, icon, color, title, label,
  } = useSyncSummary();

  return (
    <StatusCard
      icon={icon}
      color={color}
      title={title}
      subtitle={state === 'connected' ? label : null}
      advice={t(`sync.advice.${state}`)}
    >
      <Button variant="secondary" label={t('settings:watch.syncNow')} isBusy={state === 'syncing'} onPress={syncNow} />
    </StatusCard>
  );
}
