import { parseSessionSetup } from '../storage/journalFormat.js';

const PERMISSION_NAMES = ['motion', 'health'];
const DEFAULT_FIRST_SERVE = { firstServer: 'me', firstBox: 'right' };

/** Runs the screens before a session: home, its pickers, match setup and the permission checks. */
export function createHomeFlow({
  effects, device, settings, sessionFlow,
}) {
  let screen = 'home';
  let firstServe = DEFAULT_FIRST_SERVE;
  /** The session that waits for permissions, or null. */
  let pendingStart = null;

  function openScreen(nextScreen) {
    screen = nextScreen;
    firstServe = DEFAULT_FIRST_SERVE;
    pendingStart = null;
  }

  /** Returns `{ name, status }` of the first permission that holds up the start, if any. */
  function findMissingPermission() {
    return PERMISSION_NAMES
      .filter((name) => !pendingStart.skippedNames.includes(name))
      .map((name) => ({ name, status: device.getStatus().permissions[name] }))
      // A watch with no health service has nothing to allow, and loses no swing.
      .filter(({ name, status }) => !(name === 'health' && status === 'unavailable'))
      .find(({ status }) => status !== 'granted');
  }

  function requestPermission(name, onAnswered) {
    const start = pendingStart;
    start.requestedNames.push(name);
    start.isPrompting = true;
    effects.requestEffect('requestPermission', { permission: name }, ({ value }) => {
      const { permissions } = device.getStatus();
      device.updateStatus({ permissions: { ...permissions, [name]: value?.status ?? 'undetermined' } });
      start.isPrompting = false;
      onAnswered();
    });
  }

  /** Starts the pending session once each permission is granted or skipped. */
  function recheckPermissions() {
    if (!pendingStart || pendingStart.isPrompting) return;
    const permission = findMissingPermission();
    if (!permission) {
      settings.markSessionStarted();
      sessionFlow.startSession(pendingStart.setup);
      openScreen('home');
    } else if (permission.status === 'undetermined' && !pendingStart.requestedNames.includes(permission.name)) {
      requestPermission(permission.name, recheckPermissions);
    } else {
      pendingStart.shownPermission = permission;
    }
  }

  function requestStart({ kind, drillType }, { uuid, utcOffsetMinutes }) {
    if (pendingStart) return;
    const profile = settings.getSelectedProfile();
    const format = settings.getSettings().matchFormat;
    const setup = parseSessionSetup({
      sessionId: uuid,
      profileId: profile.id,
      skillLevel: profile.skillLevel,
      drillType,
      utcOffsetMinutes,
      matchSetup: kind === 'match' ? { ...firstServe, format } : null,
    });
    pendingStart = {
      setup, requestedNames: [], skippedNames: [], isPrompting: false, shownPermission: null,
    };
    recheckPermissions();
  }

  function skipPermission() {
    pendingStart.skippedNames.push(pendingStart.shownPermission.name);
    recheckPermissions();
  }

  return {
    getScreen: () => (pendingStart?.shownPermission ? 'permission' : screen),
    getShownPermission: () => pendingStart.shownPermission,
    getFirstServe: () => firstServe,
    updateFirstServe: (changes) => { firstServe = { ...firstServe, ...changes }; },
    openScreen,
    requestStart,
    recheckPermissions,
    skipPermission,
  };
}
