import HistoryScreen from '../../screens/history/HistoryScreen.js';

export default [{ name: 'History', component: HistoryScreen, titleKey: 'common:tab.history' }];
