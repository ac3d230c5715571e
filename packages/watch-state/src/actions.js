function setFormatOption({ settings }, [optionName, valueText]) {
  settings.updateMatchFormat({ [optionName]: Number(valueText) });
}

function setFirstServeOption({ homeFlow }, [optionName, value]) {
  homeFlow.updateFirstServe({ [optionName]: value });
}

function selectProfile({ settings, homeFlow }, [profileId]) {
  settings.selectProfile(profileId);
  homeFlow.openScreen('home');
}

function selectSkillLevel({ settings, homeFlow }, [skillLevel]) {
  settings.setSkillLevel(skillLevel);
  homeFlow.openScreen('home');
}

function startPractice({ homeFlow }, [drillType = null], tap) {
  homeFlow.requestStart({ kind: 'practice', drillType }, tap);
}

/** Each handler takes the model, the action's arguments and the tap event. */
const ACTION_HANDLERS = {
  openScreen: ({ homeFlow }, [screen]) => homeFlow.openScreen(screen),
  setFormatOption,
  setFirstServeOption,
  selectProfile,
  selectSkillLevel,
  startPractice,
  startMatch: ({ homeFlow }, _, tap) => homeFlow.requestStart({ kind: 'match', drillType: null }, tap),
  openSettings: ({ effects }) => effects.requestEffect('openSettings'),
  skipPermission: ({ homeFlow }) => homeFlow.skipPermission(),
  awardPoint: ({ sessionFlow }, [winner]) => sessionFlow.getRecording().scorer.awardPoint(winner),
  undoPoint: ({ sessionFlow }) => sessionFlow.getRecording().scorer.undoPoint(),
  switchBox: ({ sessionFlow }) => sessionFlow.getRecording().scorer.switchBox(),
  endSession: ({ sessionFlow }) => sessionFlow.endSession(),
  resumeSession: ({ sessionFlow }) => sessionFlow.resumeSession(),
  saveSession: ({ sessionFlow }) => sessionFlow.saveSession(),
  requestDiscard: ({ sessionFlow }) => sessionFlow.requestDiscard(),
  discardSession: ({ sessionFlow }) => sessionFlow.discardSession(),
  dismissPrompt: ({ sessionFlow }) => sessionFlow.dismissPrompt(),
};

/** An action is a handler's name and its arguments, joined by colons. */
export function parseAction(action) {
  const [name, ...actionArguments] = action.split(':');
  return { name, actionArguments };
}

export function performAction(model, tap) {
  const { name, actionArguments } = parseAction(tap.action);
  ACTION_HANDLERS[name](model, actionArguments, tap);
}
