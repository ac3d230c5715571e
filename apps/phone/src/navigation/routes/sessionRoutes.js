import RallyListScreen from '../../screens/session/RallyListScreen.js';
import SessionDetailScreen from '../../screens/session/SessionDetailScreen.js';
import ShareCardScreen from '../../screens/session/ShareCardScreen.js';
import ShotDetailScreen from '../../screens/session/ShotDetailScreen.js';

export default [
  {
    name: 'SessionDetail',
    component: SessionDetailScreen,
    titleKey: 'session:title',
    // A sideways drag reads a chart, so only the screen's edge goes back.
    options: { fullScreenGestureEnabled: false },
  },
  { name: 'ShotDetail', component: ShotDetailScreen, titleKey: 'session:shot.title' },
  { name: 'RallyList', component: RallyListScreen, titleKey: 'session:rallies.title' },
  { name: 'ShareCard', component: ShareCardScreen, titleKey: 'share:title' },
];
