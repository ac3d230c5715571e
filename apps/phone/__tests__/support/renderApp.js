import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { timeoutManager } from '@tanstack/react-query';
import {
  act, configure, render, screen, userEvent, waitFor,
} from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createFakePhoneServices } from '../../../../dev/phoneServices.fake.js';
import { createTestDatabase, importTestSession } from '../../../../test/factories/database.js';
import { cacheEntitlement } from '../../../../test/factories/entitlement.js';
import { createFakeWatchLink } from '../../../../test/watchLink.fake.js';
import App from '../../App.js';
import AppProviders from '../../src/providers/AppProviders.js';
import RootNavigator from '../../src/navigation/RootNavigator.js';
import { ROUTES_BY_TAB } from '../../src/navigation/stackRoutes.js';

const WINDOW_SIZE = { width: 390, height: 844 };
const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, ...WINDOW_SIZE },
  insets: {
    top: 47, right: 0, bottom: 34, left: 0,
  },
};

configure({ asyncUtilTimeout: 10000 });

// Sync and queries update the app between test steps, so tests await results instead of act().
beforeEach(() => { global.IS_REACT_ACT_ENVIRONMENT = false; });

// The query cache's garbage collection timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timeout) => clearTimeout(timeout),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (interval) => clearInterval(interval),
});

async function renderWithServices(createElement, {
  sessions = [], database: givenDatabase, services: overrides, isPro = true, fontScale = 1,
} = {}) {
  const database = givenDatabase ?? await createTestDatabase();
  for (const session of sessions) await importTestSession(database, session);
  const link = createFakeWatchLink();
  const services = createFakePhoneServices({
    openDatabase: async () => database, watchLink: link.watchLink, ...overrides,
  });
  if (isPro) await cacheEntitlement(services.keyValueStore);
  Dimensions.set({ window: { ...WINDOW_SIZE, scale: 3, fontScale } });

  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      {createElement(services)}
    </SafeAreaProvider>,
  );
  await act(async () => {});
  return {
    services, database, link, user: userEvent.setup(),
  };
}

/**
 * Renders the app on stand-ins and a real SQLite database. Resolves to
 * `{ services, database, link, user }`. Options: sessions (options of importTestSession),
 * database, services (overrides), isPro (default true) and fontScale.
 */
export function renderApp(options) {
  return renderWithServices((services) => <App services={services} />, options);
}

/** Like renderApp, then navigates to the route called name. The result includes `navigation`. */
export async function renderRoute(name, params, options) {
  const navigation = createNavigationContainerRef();
  const result = await renderWithServices((services) => (
    <AppProviders services={services}>
      <NavigationContainer ref={navigation}><RootNavigator /></NavigationContainer>
    </AppProviders>
  ), options);
  await waitFor(() => expect(navigation.isReady()).toBe(true));

  const isRootRoute = navigation.getRootState().routeNames.includes(name);
  const tabName = Object.keys(ROUTES_BY_TAB)
    .findLast((tab) => ROUTES_BY_TAB[tab].some((route) => route.name === name));
  if (!isRootRoute) await act(async () => navigation.navigate('Tabs', { screen: tabName }));
  await act(async () => navigation.navigate(name, params));
  return { ...result, navigation };
}

/** Like renderApp, with element in place of the navigators. */
export async function renderComponent(element, options) {
  const result = await renderWithServices((services) => (
    <AppProviders services={services}><View testID="subject">{element}</View></AppProviders>
  ), options);
  await screen.findByTestId('subject');
  return result;
}
