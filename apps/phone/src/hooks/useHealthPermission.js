import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext.js';
import { useSync } from '../context/SyncContext.js';

const QUERY_KEY = ['healthPermission'];

/** The query refetches on foreground, so it follows a change made in the system settings. */
export function useHealthPermission() {
  const { health } = useServices();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => health.getPermissionStatus() });
}

/**
 * Takes the current status. The system prompts only while it is 'undetermined'; after a denial
 * this opens its settings. syncNow then writes the workouts with healthState 'pending'.
 */
export function useRequestHealthPermission() {
  const { health } = useServices();
  const { syncNow } = useSync();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (status) => (status === 'denied' ? health.openSettings() : health.requestPermission()),
    onSuccess: () => Promise.all([
      queryClient.invalidateQueries({ queryKey: QUERY_KEY }), syncNow(),
    ]),
  });
}
