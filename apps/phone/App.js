import PropTypes from 'prop-types';
import AppProviders from './src/providers/AppProviders.js';
import AppNavigation from './src/navigation/AppNavigation.js';

export default function App({ services }) {
  return (
    <AppProviders services={services}>
      <AppNavigation />
    </AppProviders>
  );
}

App.propTypes = { services: PropTypes.shape({}).isRequired };
