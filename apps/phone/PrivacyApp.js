import PropTypes from 'prop-types';
import DisplayProviders from './src/providers/DisplayProviders.js';
import PrivacyScreen from './src/screens/pro/PrivacyScreen.js';

/** The privacy policy, as Health Connect opens it. It runs beside App, so it opens no data. */
export default function PrivacyApp({ services }) {
  return (
    <DisplayProviders services={services}>
      <PrivacyScreen />
    </DisplayProviders>
  );
}

PrivacyApp.propTypes = { services: PropTypes.shape({}).isRequired };
