import WatchAndDataScreen from '../../screens/settings/WatchAndDataScreen.js';

export default [{ name: 'WatchAndData', component: WatchAndDataScreen, titleKey: 'settings:watch.title' }];
