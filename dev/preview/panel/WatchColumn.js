import WatchApp from '../../../apps/watch/App.js';
import driveText from '../../recordings/synthetic-drive.csv?raw';
import rallyText from '../../recordings/synthetic-rally.csv?raw';
import { chooseFile } from '../chooseFile.js';
import ControlGroup from './ControlGroup.js';
import { useDevices, useStoreValues } from './DevicesContext.js';

const SKIP_DURATION_MS = 30000;

export default function WatchColumn() {
  const { settings, watch } = useDevices();
  const { runtime, lastHaptic, replaySecondsLeft } = useStoreValues(watch.status);
  const { watchSize, watchFontScale } = useStoreValues(settings);
  const size = Number(watchSize);
  const services = { runtime, timeOfDay: watch.timeOfDay, logError: console.error };

  async function replayChosenFile() {
    const file = await chooseFile();
    if (file) watch.replayRecording(await file.text(), file.name);
  }

  return (
    <div className="column">
      <div className="watch-case">
        <div className="watch-bezel">
          <section className="watch-screen" aria-label="Watch" style={{ width: size, height: size }}>
            <WatchApp key={watchFontScale} services={services} />
          </section>
        </div>
      </div>
      <p className="muted haptic">{lastHaptic && `Last haptic: ${lastHaptic}`}</p>
      <ControlGroup
        title="Sensor feed"
        settingNames={['replaySpeed']}
        actions={{
          'Replay a drive': () => watch.replayRecording(driveText, 'synthetic-drive.csv'),
          'Replay a rally': () => watch.replayRecording(rallyText, 'synthetic-rally.csv'),
          'Replay a file…': replayChosenFile,
          'Stop replay': watch.host.stopRecording,
        }}
      >
        <p className="muted" role="status">
          {replaySecondsLeft > 0 ? `Replaying: ${replaySecondsLeft} s left` : 'The drive and the rally are synthetic.'}
        </p>
      </ControlGroup>
      <ControlGroup
        title="Watch"
        settingNames={['link', 'batteryPercent', 'motionPermission', 'healthPermission', 'wrist', 'watchSize', 'watchFontScale']}
        actions={{
          'Restart watch': watch.restartApp,
          'Skip 30 s': () => watch.host.advanceTime(SKIP_DURATION_MS),
        }}
      />
    </div>
  );
}
