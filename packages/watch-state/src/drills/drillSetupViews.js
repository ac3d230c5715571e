import { formatShotName, SHOT_TYPES, STROKE_SIDES } from '@tinless/core';
import { joinPhrases } from '../views/format.js';
import {
  createBackControl, createButtonBlock, createControl, createListView, createTextBlock,
  createTogglesBlock,
} from '../views/parts.js';
import { formatSetPlan } from './formatDrill.js';
import { getSuggestedDrill } from './suggestedDrill.js';

/** Returns the home screen's button for the selected profile's suggested drill, or null. */
export function createSuggestedDrillBlock({ settings }, t) {
  const drill = getSuggestedDrill(settings);
  if (!drill) return null;
  const label = formatShotName(drill, t);
  const caption = joinPhrases(t(`drill:source.${drill.source}`), formatSetPlan(drill, t));
  return createButtonBlock('startSuggestedDrill', {
    label, caption, accessibilityLabel: `${label}, ${caption}`, icon: 'drill', size: 'large',
  });
}

export function createDrillShotView(_, t) {
  return createListView([
    createTextBlock('title', 'title', t('drill:title')),
    createTextBlock('hint', 'body', t('drill:hint'), 'textMuted'),
    ...SHOT_TYPES.map((shotType) => (
      createButtonBlock(`selectDrillShot:${shotType}`, { label: t(`terms:shotType.${shotType}`), size: 'large' })
    )),
  ], createBackControl('openScreen:home', t));
}

function createToggle(action, caption, label, t) {
  return createControl(action, {
    caption, label, accessibilityLabel: t('drill:toggleLabel', { caption, label }),
  });
}

export function createDrillSetupView({ settings }, t) {
  const { drillSettings } = settings.getSettings();
  const { shotType, vibrationGrade } = drillSettings;
  const vibration = t(vibrationGrade ? `terms:grade.${vibrationGrade}` : 'drill:vibration.none');
  return createListView([
    createTextBlock('title', 'subtitle', t('terms:sessionKind.drill', { shot: t(`terms:shotType.${shotType}`) })),
    createTogglesBlock('options', [
      createToggle('switchDrillSets', t('drill:sets.caption'), formatSetPlan(drillSettings, t), t),
      createToggle('switchDrillVibration', t('drill:vibration.caption'), vibration, t),
    ]),
    ...STROKE_SIDES.map((strokeSide) => createButtonBlock(`startDrill:${strokeSide}`, {
      label: t(`terms:strokeSide.${strokeSide}`), icon: 'play', variant: 'primary',
    })),
  ], createBackControl('openScreen:drill', t));
}
