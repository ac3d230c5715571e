import { useTranslation } from 'react-i18next';
import { useSync } from '../../context/SyncContext.js';
import { TipCard } from '../../design-system/index.js';

export default function SyncFailureNotice() {
  const { t } = useTranslation();
  const { status, syncNow } = useSync();
  if (status !== 'failed') return null;

  return (
    <TipCard
      icon="alert-circle"
      iconColor="red"
      title={t('sync.failureTitle')}
      body={t('sync.advice.failed')}
      actionLabel={t('action.retry')}
      onPress={syncNow}
    />
  );
}
