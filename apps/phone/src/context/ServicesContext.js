import PropTypes from 'prop-types';
import { createRequiredContext } from './createRequiredContext.js';

const [ServicesContext, useServices] = createRequiredContext('ServicesProvider');

function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

ServicesProvider.propTypes = {
  services: PropTypes.shape({}).isRequired,
  children: PropTypes.node.isRequired,
};

export { ServicesProvider, useServices };
