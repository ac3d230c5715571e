import { FOCUS_DRILL_SETS, getTipFocus } from '@tinless/core';

/** Stores the focus of the first of tips as profileId's drill. Empty tips keep the previous one. */
export function storeTipDrill(settings, profileId, [topTip]) {
  if (!topTip) return;
  const { tipFocusByProfileId } = settings.getSettings().drillSettings;
  settings.updateDrillSettings({
    tipFocusByProfileId: { ...tipFocusByProfileId, [profileId]: getTipFocus(topTip) },
  });
}

/**
 * Returns `{ source, shotType, strokeSide, measurement, setCount, setSize }` for the selected
 * profile, or null. source is 'focus' for the phone's drill, and otherwise 'tip'.
 */
export function getSuggestedDrill(settings) {
  const { id, focusDrill } = settings.getSelectedProfile();
  if (focusDrill) return { source: 'focus', ...focusDrill };
  const tipFocus = settings.getSettings().drillSettings.tipFocusByProfileId[id];
  return tipFocus ? { source: 'tip', ...tipFocus, ...FOCUS_DRILL_SETS } : null;
}
