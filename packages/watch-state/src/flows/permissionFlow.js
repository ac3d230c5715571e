/** Requests permissions, and holds an action until each is granted or skipped. */
export function createPermissionFlow({ effects, device }) {
  /** `{ kind, names, promptedNames, isPrompting, shownPermission, onReady }`, or null. */
  let request = null;

  /** Returns `{ name, status }` of the first permission in request.names that is missing. */
  function findMissingPermission() {
    return request.names
      .map((name) => ({ name, status: device.getStatus().permissions[name] }))
      // A watch without a health service has no health permission to grant.
      .filter(({ name, status }) => !(name === 'health' && status === 'unavailable'))
      .find(({ status }) => status !== 'granted');
  }

  function showSystemPrompt(name, onAnswered) {
    const promptingRequest = request;
    promptingRequest.promptedNames.push(name);
    promptingRequest.isPrompting = true;
    effects.requestEffect('requestPermission', { permission: name }, ({ value }) => {
      const { permissions } = device.getStatus();
      device.updateStatus({ permissions: { ...permissions, [name]: value?.status ?? 'undetermined' } });
      promptingRequest.isPrompting = false;
      onAnswered();
    });
  }

  function recheckPermissions() {
    if (!request || request.isPrompting) return;
    const permission = findMissingPermission();
    if (!permission) {
      const { onReady } = request;
      request = null;
      onReady();
    } else if (permission.status === 'undetermined' && !request.promptedNames.includes(permission.name)) {
      showSystemPrompt(permission.name, recheckPermissions);
    } else {
      request.shownPermission = { ...permission, kind: request.kind };
    }
  }

  /** Calls onReady once each of names is granted or skipped. kind is 'match' or 'practice'. */
  function requirePermissions({ names, kind }, onReady) {
    if (request) return;
    request = {
      kind, names, promptedNames: [], isPrompting: false, shownPermission: null, onReady,
    };
    recheckPermissions();
  }

  function skipPermission() {
    request.names = request.names.filter((name) => name !== request.shownPermission.name);
    recheckPermissions();
  }

  return {
    getShownPermission: () => request?.shownPermission ?? null,
    cancelRequest: () => { request = null; },
    requirePermissions,
    recheckPermissions,
    skipPermission,
  };
}
