import { GRADING_VERSION } from '@tinless/core';
import { parseSessionSetup } from '../storage/journalFormat.js';

const DEFAULT_MATCH_OPTIONS = { firstServer: 'me', firstBox: 'right', opponentName: null };

function getActivity({ matchSetup, drillType, drill }) {
  return { kind: matchSetup ? 'match' : 'practice', drillType, drill };
}

/** Runs the screens before a session: home, its pickers and match setup. */
export function createHomeFlow({ settings, permissionFlow, sessionFlow }) {
  let screen = 'home';
  let matchOptions = DEFAULT_MATCH_OPTIONS;
  /** What the nextPlayer screen starts: `{ kind, drillType, drill }`. */
  let nextActivity = null;

  function openScreen(nextScreen) {
    screen = nextScreen;
    if (screen === 'home') matchOptions = DEFAULT_MATCH_OPTIONS;
    permissionFlow.cancelRequest();
  }

  function updateMatchOptions(changes) {
    matchOptions = { ...matchOptions, ...changes };
  }

  function startSession({ kind, drillType = null, drill = null }, { uuid, utcOffsetMinutes }) {
    const profile = settings.getSelectedProfile();
    const { opponentName, ...firstServe } = matchOptions;
    const format = settings.getSettings().matchFormat;
    const setup = parseSessionSetup({
      sessionId: uuid,
      profileId: profile.id,
      skillLevel: profile.skillLevel,
      gradingVersion: GRADING_VERSION,
      drillType,
      drill,
      opponentName,
      utcOffsetMinutes,
      matchSetup: kind === 'match' ? { ...firstServe, format } : null,
    });
    settings.markSessionStarted();
    sessionFlow.startSession(setup);
    openScreen('home');
  }

  /** Starts activity, `{ kind, drillType, drill }`, once permissions are granted or skipped. */
  function requestStart(activity, tap) {
    const request = { names: ['motion', 'health'], kind: activity.kind };
    permissionFlow.requirePermissions(request, () => startSession(activity, tap));
  }

  /**
   * Repeats the session that had setup. A practice starts at once. A match returns to its setup,
   * through the opponent picker if it had a named opponent. Stays on home for a deleted profile.
   */
  function repeatSession(setup, tap) {
    settings.selectProfile(setup.profileId);
    if (settings.getSelectedProfile().id !== setup.profileId) return;
    if (setup.matchSetup) {
      updateMatchOptions({ opponentName: setup.opponentName });
      openScreen(setup.opponentName ? 'opponent' : 'matchSetup');
    } else {
      startSession(getActivity(setup), tap);
    }
  }

  function openNextPlayer(setup) {
    nextActivity = getActivity(setup);
    openScreen('nextPlayer');
  }

  function startNextPlayer(profileId, tap) {
    settings.selectProfile(profileId);
    startSession(nextActivity, tap);
  }

  return {
    getScreen: () => screen,
    getMatchOptions: () => matchOptions,
    updateMatchOptions,
    openScreen,
    requestStart,
    repeatSession,
    openNextPlayer,
    startNextPlayer,
  };
}
