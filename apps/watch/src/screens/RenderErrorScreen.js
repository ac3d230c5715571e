import { createRenderErrorView } from '@tinless/watch-state';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { TapContext } from '../context/TapContext.js';
import ListScreen from './ListScreen.js';

/** The error boundary's fallback. The runtime holds the session, so a reset loses no state. */
function RenderErrorScreen({ resetErrorBoundary }) {
  const [viewModel] = useState(createRenderErrorView);

  return (
    <TapContext.Provider value={resetErrorBoundary}>
      <ListScreen viewModel={viewModel} />
    </TapContext.Provider>
  );
}

RenderErrorScreen.propTypes = { resetErrorBoundary: PropTypes.func.isRequired };

export default RenderErrorScreen;
