// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createWatchRuntime } from '@tinless/watch-state';
import { AppRegistry } from 'react-native';
import App from './App.js';
import appConfig from './app.json';
import BackGestureView from './src/native/BackGestureView.js';
import { host } from './src/native/host.js';
import { logError } from './src/native/logError.js';
import { waitUntilLinkIdle } from './src/native/phoneLink.js';
import { waitUntilTicksStop } from './src/native/ticks.js';
import { timeOfDay } from './src/native/timeOfDay.js';

const runtime = createWatchRuntime(host);
const services = { runtime, timeOfDay, logError };
const isScrollable = () => runtime.getViewModel().layout === 'list';

function Root() {
  return (
    <BackGestureView onBack={runtime.goBack} isScrollable={isScrollable}>
      <App services={services} />
    </BackGestureView>
  );
}

/** The foreground service and its wake lock last until this resolves. */
async function runSessionTask() {
  await waitUntilTicksStop();
  await runtime.waitUntilIdle();
  await waitUntilLinkIdle();
}

AppRegistry.registerComponent(appConfig.name, () => Root);
AppRegistry.registerHeadlessTask('TinlessSessionTask', () => runSessionTask);
runtime.startApp().catch((error) => logError('launch', error));
