import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSync } from '../context/SyncContext.js';
import { formatElapsedTime } from '../utils/formatDates.js';

const CLOCK_INTERVAL_MS = 30000;

const APPEARANCE_BY_STATE = {
  syncing: { icon: 'sync', color: 'accent' },
  failed: { icon: 'alert-circle', color: 'red' },
  connected: { icon: 'watch', color: 'green' },
  unreachable: { icon: 'watch-outline', color: 'yellow' },
  notInstalled: { icon: 'watch-outline', color: 'textMuted' },
  notPaired: { icon: 'watch-outline', color: 'textMuted' },
};

function useNowMs() {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return nowMs;
}

/**
 * Returns the sync status and the watch status as one `{ state, icon, color, title, label }`.
 * label equals title, except that a connected watch gives the time since the last sync.
 */
export function useSyncSummary() {
  const { t } = useTranslation();
  const { status, watchStatus, lastSyncedAt } = useSync();
  const nowMs = useNowMs();

  const state = status === 'synced' ? watchStatus : status;
  const title = t(`sync.state.${state}`);
  const label = state === 'connected'
    ? t('sync.syncedAt', { time: formatElapsedTime(nowMs - lastSyncedAt, t) })
    : title;

  return {
    state, title, label, ...APPEARANCE_BY_STATE[state],
  };
}
