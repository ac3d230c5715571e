import PropTypes from 'prop-types';
import { DataTaskContext } from '../context/DataTaskContext.js';
import DataTaskSheet from '../screens/data/DataTaskSheet.js';
import { useDataTaskState } from './useDataTaskState.js';

/** Sits above the entitlement gate, so that a running task outlives a change of navigator. */
export default function DataTaskProvider({ children }) {
  const state = useDataTaskState();
  return (
    <DataTaskContext value={state}>
      {children}
      <DataTaskSheet />
    </DataTaskContext>
  );
}

DataTaskProvider.propTypes = { children: PropTypes.node.isRequired };
