import { SET_PLANS, VIBRATION_GRADES } from './drillSettings.js';
import { getSuggestedDrill } from './suggestedDrill.js';

function getNextOption(options, isCurrentOption) {
  return options[(options.findIndex(isCurrentOption) + 1) % options.length];
}

function selectDrillShot({ settings, homeFlow }, [shotType]) {
  settings.updateDrillSettings({ shotType });
  homeFlow.openScreen('drillSetup');
}

function switchDrillSets({ settings }) {
  const { setCount, setSize } = settings.getSettings().drillSettings;
  const isCurrentPlan = (plan) => plan.setCount === setCount && plan.setSize === setSize;
  settings.updateDrillSettings(getNextOption(SET_PLANS, isCurrentPlan));
}

function switchDrillVibration({ settings }) {
  const { vibrationGrade } = settings.getSettings().drillSettings;
  settings.updateDrillSettings({
    vibrationGrade: getNextOption(VIBRATION_GRADES, (grade) => grade === vibrationGrade),
  });
}

function requestDrill(homeFlow, {
  shotType, strokeSide, measurement = null, setCount, setSize,
}, tap) {
  const drill = {
    strokeSide, measurement, setCount, setSize,
  };
  homeFlow.requestStart({ kind: 'practice', drillType: shotType, drill }, tap);
}

function startDrill({ settings, homeFlow }, [strokeSide], tap) {
  requestDrill(homeFlow, { ...settings.getSettings().drillSettings, strokeSide }, tap);
}

function startSuggestedDrill({ settings, homeFlow }, _, tap) {
  requestDrill(homeFlow, getSuggestedDrill(settings), tap);
}

export const DRILL_ACTION_HANDLERS = {
  selectDrillShot,
  switchDrillSets,
  switchDrillVibration,
  startDrill,
  startSuggestedDrill,
  skipDrillRest: ({ sessionFlow }) => sessionFlow.getRecording().drill.startNextSet(),
};
