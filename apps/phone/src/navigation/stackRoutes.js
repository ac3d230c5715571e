import dataRoutes from './routes/dataRoutes.js';
import historyRoutes from './routes/historyRoutes.js';
import profileRoutes from './routes/profileRoutes.js';
import proRoutes from './routes/proRoutes.js';
import sessionRoutes from './routes/sessionRoutes.js';
import settingsRoutes from './routes/settingsRoutes.js';
import trendRoutes from './routes/trendRoutes.js';

/** Returns `[the route called name, in a list; the other routes]`. */
function partitionRoutes(routes, name) {
  return [
    routes.filter((route) => route.name === name),
    routes.filter((route) => route.name !== name),
  ];
}

const [paywallRoutes, planRoutes] = partitionRoutes(proRoutes, 'Paywall');
const [compareRoutes, progressRoutes] = partitionRoutes(trendRoutes, 'Compare');
const watchAndDataRoutes = [...settingsRoutes, ...dataRoutes];

export const FREE_STACK_ROUTES = [...paywallRoutes, ...planRoutes, ...watchAndDataRoutes];

export const ROUTES_BY_TAB = {
  HistoryTab: [...historyRoutes, ...watchAndDataRoutes],
  TrendsTab: progressRoutes,
  ProfilesTab: [...profileRoutes, ...watchAndDataRoutes, ...planRoutes],
};

/** Routes that open from any tab and cover the tab bar. */
export const FULL_SCREEN_ROUTES = [...sessionRoutes, ...compareRoutes];
