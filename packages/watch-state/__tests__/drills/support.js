import { createPhoneProfile, launchWatch } from '../../../../test/factories/watch.js';

export const NEEDS_WORK = { strokeSide: 'backhand', quality: 0 };
export const FOCUS_DRILL = {
  shotType: 'drive', strokeSide: 'backhand', measurement: 'followThroughDegrees', setCount: 2, setSize: 3,
};

export async function launchWithFocus() {
  const watch = await launchWatch();
  await watch.pushSettings({ profiles: [createPhoneProfile({ focusDrill: FOCUS_DRILL })] });
  return watch;
}
