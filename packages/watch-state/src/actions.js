import { DRILL_ACTION_HANDLERS } from './drills/index.js';

// Each handler takes the model, the action's arguments and the tap event.

const parseFormatOption = ([optionName, valueText]) => ({ [optionName]: Number(valueText) });

const HOME_ACTION_HANDLERS = {
  openScreen: ({ homeFlow }, [screen]) => homeFlow.openScreen(screen),
  selectProfile({ settings, homeFlow }, [profileId]) {
    settings.selectProfile(profileId);
    homeFlow.openScreen('home');
  },
  selectSkillLevel({ settings, homeFlow }, [skillLevel]) {
    settings.setSkillLevel(skillLevel);
    homeFlow.openScreen('home');
  },
  startPractice: ({ homeFlow }, _, tap) => homeFlow.requestStart({ kind: 'practice' }, tap),
  startNextPlayer: ({ homeFlow }, [profileId], tap) => homeFlow.startNextPlayer(profileId, tap),
  openSettings: ({ effects }) => effects.requestEffect('openSettings'),
  skipPermission: ({ permissionFlow }) => permissionFlow.skipPermission(),
};

const MATCH_SETUP_ACTION_HANDLERS = {
  setFormatOption: ({ settings }, option) => settings.updateMatchFormat(parseFormatOption(option)),
  setFirstServeOption({ homeFlow }, [optionName, value]) {
    homeFlow.updateMatchOptions({ [optionName]: value });
  },
  /** A name may contain colons. No argument clears the name. */
  selectOpponent({ homeFlow }, nameParts) {
    homeFlow.updateMatchOptions({ opponentName: nameParts.join(':') || null });
    homeFlow.openScreen('matchSetup');
  },
  startKnockUp: ({ knockUp }, _, tap) => knockUp.startTimer(tap),
  endKnockUp: ({ knockUp }) => knockUp.stopTimer(),
  startMatch: ({ homeFlow }, _, tap) => homeFlow.requestStart({ kind: 'match' }, tap),
};

const SCORE_ACTION_HANDLERS = {
  awardPoint: ({ sessionFlow }, [winner]) => sessionFlow.getRecording().scorer.awardPoint(winner),
  undoPoint: ({ sessionFlow }) => sessionFlow.getRecording().scorer.undoPoint(),
  switchBox: ({ sessionFlow }) => sessionFlow.getRecording().scorer.switchBox(),
  openSetScore: ({ matchEditor }) => matchEditor.openScore(),
  selectGame: ({ matchEditor }, [gameIndex]) => matchEditor.selectGame(Number(gameIndex)),
  stepPoints: ({ matchEditor }, [player, step]) => matchEditor.stepPoints(player, Number(step)),
  applyScore: ({ matchEditor }, [server = null]) => matchEditor.applyScore(server),
  openFormat: ({ matchEditor }) => matchEditor.openFormat(),
  editFormatOption({ matchEditor }, option) {
    matchEditor.updateFormatDraft(parseFormatOption(option));
  },
  applyFormat: ({ matchEditor }) => matchEditor.applyFormat(),
};

const SESSION_ACTION_HANDLERS = {
  pauseSession({ sessionFlow, effects }) {
    sessionFlow.getSession().pausePlay();
    effects.playHaptic('stop');
  },
  endSession({ sessionFlow, effects }) {
    sessionFlow.getSession().endPlay();
    effects.playHaptic('stop');
  },
  /** An expired session is still on screen when the app was suspended until this tap. */
  resumeSession({ sessionFlow, homeFlow }, _, tap) {
    const session = sessionFlow.getSession();
    const { setup } = session.log.data;
    if (session.isExpired()) session.closeExpiredSession(() => homeFlow.repeatSession(setup, tap));
    else session.resumePlay();
  },
  restartWorkout: ({ sessionFlow }) => sessionFlow.getSession().restartWorkout(),
  saveSession: ({ sessionFlow }) => sessionFlow.getSession().saveSession(),
  saveAndPlayAgain({ sessionFlow, homeFlow }, _, tap) {
    const { setup } = sessionFlow.getLog().data;
    sessionFlow.getSession().saveSession({ onSaved: () => homeFlow.repeatSession(setup, tap) });
  },
  saveAndNextPlayer({ sessionFlow, homeFlow }) {
    const { setup } = sessionFlow.getLog().data;
    sessionFlow.getSession().saveSession({ onSaved: () => homeFlow.openNextPlayer(setup) });
  },
  requestDiscard: ({ sessionFlow }) => sessionFlow.getSession().showPrompt('confirmDiscard'),
  discardSession: ({ sessionFlow }) => sessionFlow.getSession().discardSession(),
  showPrompt: ({ sessionFlow }, [prompt]) => sessionFlow.getSession().showPrompt(prompt),
  dismissPrompt: ({ sessionFlow }) => sessionFlow.getSession().showPrompt(null),
};

const ACTION_HANDLERS = {
  ...HOME_ACTION_HANDLERS,
  ...MATCH_SETUP_ACTION_HANDLERS,
  ...SCORE_ACTION_HANDLERS,
  ...SESSION_ACTION_HANDLERS,
  ...DRILL_ACTION_HANDLERS,
};

/** The actions that close a session. No other applies to a session that has expired. */
const CLOSING_ACTION_NAMES = [
  'saveSession', 'saveAndPlayAgain', 'saveAndNextPlayer', 'discardSession', 'resumeSession',
];

/** An action is a handler's name and its arguments, joined by colons. */
export function parseAction(action) {
  const [name, ...actionArguments] = action.split(':');
  return { name, actionArguments };
}

export function performAction(model, tap) {
  const { name, actionArguments } = parseAction(tap.action);
  if (model.sessionFlow.getSession()?.isExpired() && !CLOSING_ACTION_NAMES.includes(name)) return;
  ACTION_HANDLERS[name](model, actionArguments, tap);
}
