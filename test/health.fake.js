/**
 * Returns the Health interface with controls for tests and the preview. Like the real health
 * stores, it keeps one workout per session id. writtenSessionIds logs every accepted write.
 */
export function createFakeHealth({ permissionStatus = 'granted' } = {}) {
  const writtenSessionIds = [];
  let status = permissionStatus;
  let isFailing = false;

  return {
    async writeWorkout(session) {
      if (status !== 'granted') throw new Error(`The health permission is ${status}`);
      if (isFailing) throw new Error('The health store failed to insert the workout');
      writtenSessionIds.push(session.id);
      return `workout-${session.id}`;
    },
    getPermissionStatus: async () => status,
    /** The player grants a first request. After a denial the system shows no prompt. */
    async requestPermission() {
      if (status === 'undetermined') status = 'granted';
      return status;
    },
    /** The player grants access in the system settings. */
    async openSettings() {
      if (status === 'denied') status = 'granted';
    },

    writtenSessionIds,
    setPermissionStatus(nextStatus) { status = nextStatus; },
    setFailing(shouldFail) { isFailing = shouldFail; },
  };
}
