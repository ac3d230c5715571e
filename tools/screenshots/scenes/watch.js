import { LONG_NAME } from '../longName.js';
import { sendWatchProfiles } from '../sendWatchProfiles.js';

const FOCUS_DRILL = {
  shotType: 'crossCourt', strokeSide: 'backhand', measurement: 'followThroughDegrees', setCount: 3, setSize: 20,
};

function repeatShot(shotCount, shot) {
  return Array(shotCount).fill(shot);
}

function callHost(page, methodName, argument) {
  return page.evaluate(
    ([name, value]) => window.devices.watch.host[name](value),
    [methodName, argument],
  );
}

function restartApp(page) {
  return page.evaluate(() => window.devices.watch.restartApp());
}

async function playHomeScene({
  page, tapWatch, playShots, selectSetting, captureScreen, capturePages,
}) {
  await capturePages('home-first-launch');
  await tapWatch('Privacy');
  await capturePages('privacy');
  await tapWatch('Back');
  await tapWatch(/Change$/);
  await captureScreen('home-levels');
  await sendWatchProfiles({ page, selectSetting }, [{ id: 'amira', name: 'Amira' }, { id: 'alexandra', name: LONG_NAME }]);
  await captureScreen('home-players');
  await tapWatch(LONG_NAME);
  await tapWatch('Start Practice');
  await playShots(repeatShot(12, { type: 'drive', quality: 0.7 }));
  await captureScreen('practice-student');
  await tapWatch('End');
  await captureScreen('summary-student');
  await tapWatch('Save');
  await captureScreen('home-pending');
  await tapWatch(/Top tip/);
  await captureScreen('drill-student');
  await selectSetting('motionPermission', 'denied');
  await captureScreen('drill-motion-off');
}

async function playMatchScene({
  tapWatch, startMatch, scoreGame, awardRallies, playShots, advanceWatchTime, selectSetting,
  captureScreen, capturePages,
}) {
  await startMatch();
  await captureScreen('match-undo-disabled');
  await playShots(repeatShot(6, { type: 'drive', quality: 1 }));
  await scoreGame(9, 7);
  await captureScreen('match-rally');
  await selectSetting('wrist', 'lowered');
  await captureScreen('match-dimmed');
  await selectSetting('wrist', 'raised');
  await playShots(repeatShot(12, { type: 'crossCourt', strokeSide: 'backhand', quality: 0.3 }));
  await awardRallies(['me']);
  await captureScreen('match-game-point');
  await scoreGame(0, 3);
  await playShots([{ type: 'drive', quality: 0 }]);
  await captureScreen('match-deuce');
  await selectSetting('batteryPercent', '9');
  await captureScreen('match-low-battery');
  await selectSetting('batteryPercent', '4');
  await captureScreen('match-autosaved');
  await scoreGame(2, 0);
  await captureScreen('match-rest-autosaved');
  await selectSetting('batteryPercent', '80');
  await advanceWatchTime(25000);
  await captureScreen('match-rest');
  await scoreGame(11, 0);
  await scoreGame(10, 2);
  await captureScreen('match-match-point');
  await awardRallies(['me']);
  await captureScreen('match-over');
  await tapWatch('End');
  await capturePages('summary-match');
}

async function playPracticeScene({
  tapWatch, playShots, advanceWatchTime, captureScreen,
}) {
  await tapWatch('Start Practice');
  await captureScreen('practice-before-first-swing');
  await playShots(repeatShot(5, { type: 'volley', quality: 1 }));
  await captureScreen('practice-green');
  await playShots(repeatShot(5, { type: 'drop', strokeSide: 'backhand', quality: 0.3 }));
  await captureScreen('practice-yellow');
  await playShots(repeatShot(5, { type: 'drive', quality: 0 }));
  await captureScreen('practice-red');
  await advanceWatchTime(15 * 60000);
  await captureScreen('prompt-idle');
  await tapWatch('End session');
  await captureScreen('summary-practice');
  await tapWatch('Discard');
  await captureScreen('prompt-discard');
  await tapWatch('Yes, Discard');
  await captureScreen('home');
}

async function playDrillScene({
  tapWatch, playShots, selectSetting, saveSession, captureScreen, capturePages,
}) {
  await tapWatch('Drill a Shot');
  await captureScreen('drill-shots');
  await tapWatch('Drive');
  await capturePages('drill-setup');
  await tapWatch(/^Buzz on/);
  await captureScreen('drill-setup-needs-work');
  await tapWatch('Backhand');
  await captureScreen('drill-before-first-swing');
  await playShots(repeatShot(14, { type: 'drive', strokeSide: 'backhand', quality: 0.2 }));
  await captureScreen('drill-set');
  await selectSetting('batteryPercent', '9');
  await playShots([{ type: 'drive', strokeSide: 'forehand' }]);
  await captureScreen('drill-other-side');
  await saveSession();
  await capturePages('home-tip-drill');
}

async function playFocusDrillScene({
  page, tapWatch, playShots, advanceWatchTime, selectSetting, captureScreen, capturePages,
}) {
  const playSwings = (swingCount, quality) => (
    playShots(repeatShot(swingCount, { type: 'crossCourt', strokeSide: 'backhand', quality }))
  );
  await sendWatchProfiles({ page, selectSetting }, [{ id: 'amira', name: 'Amira', focusDrill: FOCUS_DRILL }]);
  await tapWatch(/Change$/);
  await tapWatch('Amira');
  await capturePages('home-focus');
  await tapWatch(/Your focus/);
  await playSwings(20, 0.2);
  await advanceWatchTime(30000);
  await playSwings(14, 1);
  await captureScreen('drill-focus-set');
  await playSwings(6, 0.2);
  await advanceWatchTime(4000);
  await captureScreen('drill-rest');
  await tapWatch('Next set');
  await playSwings(20, 0.2);
  await captureScreen('drill-done');
  await tapWatch('End');
  await captureScreen('summary-drill');
}

async function playFaultScene({
  page, tapWatch, startMatch, scoreGame, captureScreen,
}) {
  await startMatch();
  await scoreGame(3, 2);
  await restartApp(page);
  await captureScreen('prompt-resume');
  await tapWatch('Resume');
  await callHost(page, 'preemptWorkout');
  await captureScreen('prompt-workout-ended');
  await tapWatch('Play On');
  await callHost(page, 'setStorageFull', true);
  await scoreGame(0, 1);
  await captureScreen('match-storage-full');
  await tapWatch('End');
  await captureScreen('summary-unfinished');
  await tapWatch('Save');
  await captureScreen('prompt-save-failed');
}

async function playStorageScene({ page, capturePages }) {
  await page.evaluate(() => {
    window.devices.watch.host.files.set('journal-damaged.jsonl', 'not\na journal');
  });
  await restartApp(page);
  await capturePages('home-unreadable');
  await callHost(page, 'setStorageFull', true);
  await restartApp(page);
  await capturePages('home-storage-full');
}

async function playRenderErrorScene({
  page, watch, problems, captureScreen,
}) {
  await page.evaluate(() => {
    const { host, status } = window.devices.watch;
    const viewModel = { screen: 'home', layout: 'list', blocks: null };
    status.updateState({ runtime: { ...host.getRuntime(), getViewModel: () => viewModel } });
  });
  await watch.getByText('Display problem').waitFor();
  await captureScreen('prompt-render-error');
  // React has logged the error that this scene causes.
  problems.splice(0);
}

async function playPermissionScene({
  tapWatch, startMatch, selectSetting, captureScreen,
}) {
  await startMatch();
  await captureScreen('permission-motion');
  await selectSetting('motionPermission', 'unavailable');
  await captureScreen('permission-no-gyroscope');
  await tapWatch('Just keep score');
  await captureScreen('permission-health');
  await tapWatch('Play without it');
  await captureScreen('match-score-only');
}

export default [
  { name: 'watch-home', playScene: playHomeScene },
  { name: 'watch-match', playScene: playMatchScene },
  { name: 'watch-practice', playScene: playPracticeScene },
  { name: 'watch-drill', playScene: playDrillScene },
  { name: 'watch-drill-focus', playScene: playFocusDrillScene },
  { name: 'watch-faults', playScene: playFaultScene },
  { name: 'watch-storage', playScene: playStorageScene },
  { name: 'watch-render-error', playScene: playRenderErrorScene },
  {
    name: 'watch-permissions',
    options: { parameters: { motionPermission: 'denied', healthPermission: 'denied' } },
    playScene: playPermissionScene,
  },
].map((scene) => ({ device: 'watch', ...scene }));
