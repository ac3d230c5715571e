import { sendWatchProfiles } from '../sendWatchProfiles.js';

const OPPONENT_NAMES = ['Marcus Webb', 'Priya', 'Christopher Montgomery', 'Christopher Montague'];
const STUDENT_NAMES = ['Amira Khan', 'Sam J', 'Sam K', 'Alexandria Featherstone', 'Alexandria Featherington'];
const DRIVES = Array(12).fill({ type: 'drive', quality: 0.7 });

async function tapEach(tapWatch, ...names) {
  for (const name of names) await tapWatch(name);
}

async function playSingleGameScene({
  page, tapWatch, advanceWatchTime, playShots, scoreGame, selectSetting, captureScreen,
  capturePages,
}) {
  await tapWatch('Start Match');
  await sendWatchProfiles({ page, selectSetting }, [{ recentOpponentNames: OPPONENT_NAMES }]);
  await tapEach(tapWatch, /Change format$/, 'One game');
  await capturePages('club-format');
  await tapEach(tapWatch, 'Back', 'Opponent');
  await capturePages('club-opponent');
  await tapWatch('Marcus Webb');
  await capturePages('club-setup');
  await tapWatch('Knock up first');
  await advanceWatchTime(82000);
  await captureScreen('club-knock-up');
  await advanceWatchTime(60000);
  await captureScreen('club-knock-up-second-half');
  await tapEach(tapWatch, 'Ready', 'Play');
  await scoreGame(9, 7);
  await playShots(DRIVES);
  await captureScreen('club-single-game');
  await scoreGame(2, 0);
  await tapWatch('End');
  await capturePages('club-summary');
}

async function playPauseScene({
  tapWatch, startMatch, scoreGame, playShots, selectSetting, captureScreen, capturePages,
}) {
  await startMatch();
  await scoreGame(9, 7);
  await playShots(DRIVES);
  await tapWatch('Pause');
  await captureScreen('pause');
  await tapWatch('Set score');
  await captureScreen('pause-set-score');
  await tapWatch('Who serves');
  await captureScreen('pause-set-server');
  await tapEach(tapWatch, 'Back', ...Array(3).fill('One point more for Me'));
  await captureScreen('pause-set-score-impossible');
  await tapEach(tapWatch, 'One point less for Me', 'Game to Me');
  await selectSetting('batteryPercent', '9');
  await captureScreen('pause-rest-low-battery');
  await selectSetting('batteryPercent', '80');
  await tapEach(tapWatch, 'Pause', 'Set score');
  await captureScreen('pause-set-score-previous-game');
  await tapEach(tapWatch, 'Back', 'Resume', /^Point to me/, 'Pause', 'Format');
  await capturePages('pause-format');
}

async function playLessonScene({
  page, tapWatch, startMatch, playShots, selectSetting, captureScreen, capturePages,
}) {
  await tapWatch(/Change$/);
  await sendWatchProfiles({ page, selectSetting }, [{}, ...STUDENT_NAMES.map((name, index) => ({ id: `student-${index}`, name }))]);
  await capturePages('lesson-players');
  await tapEach(tapWatch, 'Amira Khan', 'Start Practice');
  await playShots(DRIVES);
  await captureScreen('lesson-practice');
  await tapWatch('End');
  await capturePages('lesson-summary');
  await tapWatch('Save and next player');
  await captureScreen('lesson-next-player');
  await tapEach(tapWatch, 'Alexandria Featherington', 'End', 'Save');
  await captureScreen('lesson-home');
  await startMatch();
  await captureScreen('lesson-match');
  await tapEach(tapWatch, 'Pause', 'Set score');
  await captureScreen('lesson-set-score');
}

async function playRecoveryScene({
  page, tapWatch, startMatch, scoreGame, advanceWatchTime, selectSetting, captureScreen,
  capturePages,
}) {
  await startMatch();
  await scoreGame(3, 2);
  await advanceWatchTime(76 * 60000);
  await captureScreen('recovery-autosaved');
  await selectSetting('motionPermission', 'denied');
  await tapWatch('Start Practice');
  await capturePages('recovery-practice-permission');
  await tapWatch('Just time it');
  await advanceWatchTime(15 * 60000);
  await captureScreen('recovery-idle-motion-off');
  await page.evaluate(() => window.devices.watch.host.setStorageFull(true));
  await tapEach(tapWatch, 'End session', 'Save');
  await captureScreen('recovery-save-failed');
  await tapEach(tapWatch, 'Back', 'Discard', 'Yes, Discard');
  await capturePages('recovery-storage-warning');
}

export default [
  { name: 'club-single-game', playScene: playSingleGameScene },
  { name: 'club-pause', playScene: playPauseScene },
  { name: 'club-lesson', playScene: playLessonScene },
  { name: 'club-recovery', playScene: playRecoveryScene },
].map((scene) => ({ device: 'watch', ...scene }));
