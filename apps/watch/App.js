import PropTypes from 'prop-types';
import { useSyncExternalStore } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import WatchFace from './src/components/WatchFace.js';
import { TapContext } from './src/context/TapContext.js';
import { TimeOfDayContext } from './src/context/TimeOfDayContext.js';
import ListScreen from './src/screens/ListScreen.js';
import PracticeScreen from './src/screens/PracticeScreen.js';
import RenderErrorScreen from './src/screens/RenderErrorScreen.js';
import RestScreen from './src/screens/RestScreen.js';
import ScoreScreen from './src/screens/ScoreScreen.js';

const SCREEN_BY_LAYOUT = {
  list: ListScreen,
  score: ScoreScreen,
  rest: RestScreen,
  practice: PracticeScreen,
};

/** Draws the runtime's view model. The runtime holds all session state. */
function App({ services: { runtime, timeOfDay, logError } }) {
  const viewModel = useSyncExternalStore(runtime.subscribe, runtime.getViewModel);
  const timeOfDayText = useSyncExternalStore(timeOfDay.subscribe, timeOfDay.getText);
  const Screen = SCREEN_BY_LAYOUT[viewModel.layout];

  return (
    <WatchFace>
      <TimeOfDayContext.Provider value={timeOfDayText}>
        <ErrorBoundary
          FallbackComponent={RenderErrorScreen}
          resetKeys={[viewModel]}
          onError={(error) => logError('render', error)}
        >
          <TapContext.Provider value={runtime.sendTap}>
            <Screen key={viewModel.screen} viewModel={viewModel} />
          </TapContext.Provider>
        </ErrorBoundary>
      </TimeOfDayContext.Provider>
    </WatchFace>
  );
}

App.propTypes = {
  services: PropTypes.shape({
    runtime: PropTypes.shape({
      subscribe: PropTypes.func.isRequired,
      getViewModel: PropTypes.func.isRequired,
      sendTap: PropTypes.func.isRequired,
    }).isRequired,
    timeOfDay: PropTypes.shape({
      subscribe: PropTypes.func.isRequired,
      getText: PropTypes.func.isRequired,
    }).isRequired,
    logError: PropTypes.func.isRequired,
  }).isRequired,
};

export default App;
