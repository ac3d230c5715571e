import PropTypes from 'prop-types';
import { DevicesContext } from './DevicesContext.js';
import PhoneControls from './PhoneControls.js';
import PhoneFrame from './PhoneFrame.js';
import WatchColumn from './WatchColumn.js';

export default function Stage({ devices }) {
  return (
    <DevicesContext value={devices}>
      <main className="stage">
        <WatchColumn />
        <PhoneFrame />
        <PhoneControls />
      </main>
    </DevicesContext>
  );
}

Stage.propTypes = { devices: PropTypes.shape({}).isRequired };
