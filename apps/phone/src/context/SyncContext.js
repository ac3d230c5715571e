import { useQueryClient } from '@tanstack/react-query';
import PropTypes from 'prop-types';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { invalidateDatabaseQueries, useDatabaseQuery } from '../hooks/useDatabaseQuery.js';
import { createSyncService } from '../services/sync/syncService.js';
import { subscribeToForeground } from '../utils/subscribeToForeground.js';
import { createRequiredContext } from './createRequiredContext.js';
import { useDatabase } from './DatabaseContext.js';
import { useServices } from './ServicesContext.js';
import { useSettings } from './SettingsContext.js';
import { useToast } from './ToastContext.js';

const [SyncContext, useSyncService] = createRequiredContext('SyncProvider');

/** Returns a value that changes after each database write. */
function useWriteToken() {
  return useDatabaseQuery(['writeToken'], () => Symbol('write')).data;
}

/** Syncs on launch, on foreground and on arrival. It is mounted outside the entitlement gate. */
export function SyncProvider({ children }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { watchLink, health, logError } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { speedUnit } = useSettings();
  const writeToken = useWriteToken();

  const syncService = useMemo(() => createSyncService({
    database,
    watchLink,
    health,
    logError,
    onDatabaseChange: () => invalidateDatabaseQueries(queryClient),
    // History shows one profile, so an imported student session may not be visible.
    onStudentSessions: (names) => showToast(t('sync.arrivedFor', { names: names.join(', ') }), 'info'),
  }), [database, watchLink, health, logError, queryClient, showToast, t]);

  useEffect(() => {
    syncService.syncNow();
    const unsubscribeFromWatch = watchLink.onChange(syncService.syncNow);
    const unsubscribeFromForeground = subscribeToForeground(syncService.syncNow);
    return () => {
      unsubscribeFromWatch();
      unsubscribeFromForeground();
    };
  }, [syncService, watchLink]);

  useEffect(() => {
    syncService.pushChanges(speedUnit);
  }, [syncService, speedUnit, writeToken]);

  return <SyncContext value={syncService}>{children}</SyncContext>;
}

SyncProvider.propTypes = {
  children: PropTypes.node.isRequired,
};

/** Returns the state of createSyncService, with its syncNow and dismissRefusedSessions. */
export function useSync() {
  const {
    subscribe, getState, syncNow, dismissRefusedSessions,
  } = useSyncService();
  return { ...useSyncExternalStore(subscribe, getState), syncNow, dismissRefusedSessions };
}
