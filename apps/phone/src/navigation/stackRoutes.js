import CompareScreen from '../screens/compare/CompareScreen.js';
import YourDataScreen from '../screens/data/YourDataScreen.js';
import ChooseFocusScreen from '../screens/focus/ChooseFocusScreen.js';
import FocusScreen from '../screens/focus/FocusScreen.js';
import HistoryScreen from '../screens/history/HistoryScreen.js';
import PaywallScreen from '../screens/pro/PaywallScreen.js';
import PrivacyScreen from '../screens/pro/PrivacyScreen.js';
import ProPlanScreen from '../screens/pro/ProPlanScreen.js';
import TermsScreen from '../screens/pro/TermsScreen.js';
import CreateProfileScreen from '../screens/profiles/CreateProfileScreen.js';
import EditProfileScreen from '../screens/profiles/EditProfileScreen.js';
import ProfilesScreen from '../screens/profiles/ProfilesScreen.js';
import CompleteMatchScreen from '../screens/session/CompleteMatchScreen.js';
import RallyListScreen from '../screens/session/RallyListScreen.js';
import SessionDetailScreen from '../screens/session/SessionDetailScreen.js';
import ShareCardScreen from '../screens/session/ShareCardScreen.js';
import ShotDetailScreen from '../screens/session/ShotDetailScreen.js';
import WatchAndDataScreen from '../screens/settings/WatchAndDataScreen.js';
import AchievementsScreen from '../screens/trends/AchievementsScreen.js';
import HeadToHeadScreen from '../screens/trends/HeadToHeadScreen.js';
import OpponentsScreen from '../screens/trends/OpponentsScreen.js';
import TrendHistoryScreen from '../screens/trends/TrendHistoryScreen.js';
import TrendsScreen from '../screens/trends/TrendsScreen.js';
import WeekScreen from '../screens/trends/WeekScreen.js';

/** From iOS 26 a back swipe starts anywhere by default, which conflicts with a chart's drag. */
const CHART_OPTIONS = { fullScreenGestureEnabled: false };

/** The menu of the iOS back button would bypass usePreventRemove. */
const PREVENT_REMOVE_OPTIONS = { headerBackButtonMenuEnabled: false };

function createRoute(name, component, titleKey, options) {
  return {
    name, component, titleKey, options,
  };
}

const WATCH_AND_DATA_ROUTES = [
  createRoute('WatchAndData', WatchAndDataScreen, 'settings:watch.title'),
  createRoute('YourData', YourDataScreen, 'data:title', PREVENT_REMOVE_OPTIONS),
];

const LEGAL_ROUTES = [
  createRoute('Terms', TermsScreen, 'pro:terms.title'),
  createRoute('Privacy', PrivacyScreen, 'pro:privacy.title'),
];

export const FREE_STACK_ROUTES = [
  createRoute('Paywall', PaywallScreen, 'pro:name'),
  ...WATCH_AND_DATA_ROUTES,
  ...LEGAL_ROUTES,
];

export const ROUTES_BY_TAB = {
  HistoryTab: [
    createRoute('History', HistoryScreen, 'common:tab.history'),
    ...WATCH_AND_DATA_ROUTES,
  ],
  TrendsTab: [
    createRoute('Trends', TrendsScreen, 'common:tab.trends'),
    createRoute('TrendHistory', TrendHistoryScreen, 'common:tab.trends', CHART_OPTIONS),
    createRoute('Week', WeekScreen, 'common:tab.trends'),
    createRoute('Achievements', AchievementsScreen, 'trends:achievements.title'),
    createRoute('Opponents', OpponentsScreen, 'trends:opponents.title'),
    createRoute('HeadToHead', HeadToHeadScreen, 'trends:opponents.title'),
  ],
  ProfilesTab: [
    createRoute('Profiles', ProfilesScreen, 'common:tab.profiles'),
    createRoute('CreateProfile', CreateProfileScreen, 'profiles:create.title', PREVENT_REMOVE_OPTIONS),
    createRoute('EditProfile', EditProfileScreen, 'common:player', PREVENT_REMOVE_OPTIONS),
    createRoute('ProPlan', ProPlanScreen, 'pro:yourPlan.title'),
    ...WATCH_AND_DATA_ROUTES,
    ...LEGAL_ROUTES,
  ],
};

/** Routes that open from any tab and cover the tab bar. */
export const FULL_SCREEN_ROUTES = [
  createRoute('SessionDetail', SessionDetailScreen, 'session:title', CHART_OPTIONS),
  createRoute('ShotDetail', ShotDetailScreen, 'session:shot.title'),
  createRoute('RallyList', RallyListScreen, 'session:rallies.title'),
  createRoute('CompleteMatch', CompleteMatchScreen, 'session:complete.title', PREVENT_REMOVE_OPTIONS),
  createRoute('ShareCard', ShareCardScreen, 'share:title'),
  createRoute('Compare', CompareScreen, 'compare:title'),
  createRoute('Focus', FocusScreen, 'focus:title', CHART_OPTIONS),
  createRoute('ChooseFocus', ChooseFocusScreen, 'focus:choose.title'),
];
