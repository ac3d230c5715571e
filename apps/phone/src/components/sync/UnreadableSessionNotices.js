import { useTranslation } from 'react-i18next';
import { useSync } from '../../context/SyncContext.js';
import { TipCard } from '../../design-system/index.js';

/** Reports the sessions that stay on the watch because the phone cannot read them. */
export default function UnreadableSessionNotices() {
  const { t } = useTranslation();
  const { unreadableCount, newerVersionCount } = useSync();
  return (
    <>
      {unreadableCount > 0 && (
        <TipCard
          icon="warning"
          iconColor="yellow"
          title={t('sync.unreadable.title', { count: unreadableCount })}
          body={t('sync.unreadable.body', { count: unreadableCount })}
        />
      )}
      {newerVersionCount > 0 && (
        <TipCard
          icon="arrow-up-circle"
          title={t('sync.newerVersion.title', { count: newerVersionCount })}
          body={t('sync.newerVersion.body')}
        />
      )}
    </>
  );
}
