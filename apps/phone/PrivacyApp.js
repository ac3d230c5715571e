import PropTypes from 'prop-types';
import DisplayProviders from './src/providers/DisplayProviders.js';
import PrivacyScreen from './src/screens/pro/PrivacyScreen.js';

/** The root component that Health Connect launches. App can be running, so it opens no database. */
export default function PrivacyApp({ services }) {
  return (
    <DisplayProviders services={services}>
      <PrivacyScreen />
    </DisplayProviders>
  );
}

PrivacyApp.propTypes = { services: PropTypes.shape({}).isRequired };
