import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSync } from '../../context/SyncContext.js';
import { useToast } from '../../context/ToastContext.js';
import { TipCard } from '../../design-system/index.js';

/** Reports refused sessions, and a watch or phone app that needs an update. */
export default function SyncNotices() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const {
    unreadableCount, newerVersionCount, isWatchOutdated, dismissRefusedSessions,
  } = useSync();
  const { mutate: dismissNotice } = useMutation({
    mutationFn: dismissRefusedSessions,
    onError: () => showToast(t('saveError'), 'error'),
  });

  return (
    <>
      {unreadableCount > 0 && (
        <TipCard
          icon="warning"
          iconColor="yellow"
          title={t('sync.unreadable.title', { count: unreadableCount })}
          body={t('sync.unreadable.body', { count: unreadableCount })}
          actionLabel={t('sync.dismiss')}
          onPress={() => dismissNotice('invalid')}
        />
      )}
      {newerVersionCount > 0 && (
        <TipCard
          icon="arrow-up-circle"
          title={t('sync.newerVersion.title', { count: newerVersionCount })}
          body={t('sync.newerVersion.body')}
          actionLabel={t('sync.dismiss')}
          onPress={() => dismissNotice('newerVersion')}
        />
      )}
      {isWatchOutdated && (
        <TipCard
          icon="arrow-up-circle"
          title={t('sync.outdatedWatch.title')}
          body={t('sync.outdatedWatch.body')}
        />
      )}
    </>
  );
}
