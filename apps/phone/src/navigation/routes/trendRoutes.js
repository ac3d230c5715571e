import CompareScreen from '../../screens/compare/CompareScreen.js';
import AchievementsScreen from '../../screens/trends/AchievementsScreen.js';
import HeadToHeadScreen from '../../screens/trends/HeadToHeadScreen.js';
import OpponentsScreen from '../../screens/trends/OpponentsScreen.js';
import TrendHistoryScreen from '../../screens/trends/TrendHistoryScreen.js';
import TrendsScreen from '../../screens/trends/TrendsScreen.js';

export default [
  { name: 'Trends', component: TrendsScreen, titleKey: 'trends:title' },
  {
    name: 'TrendHistory',
    component: TrendHistoryScreen,
    titleKey: 'trends:title',
    // From iOS 26 a back swipe starts anywhere by default, which would take a drag on the chart.
    options: { fullScreenGestureEnabled: false },
  },
  { name: 'Achievements', component: AchievementsScreen, titleKey: 'trends:achievements.title' },
  { name: 'Opponents', component: OpponentsScreen, titleKey: 'trends:opponents.title' },
  { name: 'HeadToHead', component: HeadToHeadScreen, titleKey: 'trends:opponents.title' },
  { name: 'Compare', component: CompareScreen, titleKey: 'compare:title' },
];
