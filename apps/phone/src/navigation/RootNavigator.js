import { useEntitlement } from '../context/EntitlementContext.js';
import EntitlementLoadingScreen from '../screens/pro/EntitlementLoadingScreen.js';
import RouteStack from './RouteStack.js';
import { FREE_STACK_ROUTES, FULL_SCREEN_ROUTES } from './stackRoutes.js';
import TabNavigator from './TabNavigator.js';

const ROUTES_BY_ENTITLEMENT_STATUS = {
  active: [{ name: 'Tabs', component: TabNavigator, titleKey: 'common:appName' }, ...FULL_SCREEN_ROUTES],
  inactive: FREE_STACK_ROUTES,
};

/** The entitlement gate. It waits for the status, so the paywall never flashes for Pro. */
export default function RootNavigator() {
  const { status } = useEntitlement();
  if (status === 'loading') return <EntitlementLoadingScreen />;
  return <RouteStack routes={ROUTES_BY_ENTITLEMENT_STATUS[status]} />;
}
