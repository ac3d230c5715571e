import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../context/ServicesContext.js';
import {
  AppText, Icon, SPACING, TYPOGRAPHY,
} from '../design-system/index.js';
import RouteStack from './RouteStack.js';
import { ROUTES_BY_TAB } from './stackRoutes.js';

const TAB_BAR_HEIGHT = 58;
const MAX_LABEL_FONT_SCALE = 1.2;
const TABS = [
  { name: 'HistoryTab', titleKey: 'common:tab.history', icon: 'time' },
  { name: 'TrendsTab', titleKey: 'common:tab.trends', icon: 'trending-up' },
  { name: 'ProfilesTab', titleKey: 'common:tab.profiles', icon: 'people' },
];

const Tab = createBottomTabNavigator();

const styles = StyleSheet.create({ label: { fontFamily: TYPOGRAPHY.label.fontFamily } });

function createTabOptions(title, icon) {
  const getColor = (isFocused) => (isFocused ? 'accent' : 'textMuted');
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={25} color={getColor(focused)} />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="footnote"
        color={getColor(focused)}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {title}
      </AppText>
    ),
  };
}

export default function TabNavigator() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const tabBarStyle = { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: SPACING.xs };

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarLabelPosition: 'below-icon', tabBarStyle }}
      screenListeners={{ tabPress: () => haptics.playHaptic('selection') }}
    >
      {TABS.map(({ name, titleKey, icon }) => (
        <Tab.Screen key={name} name={name} options={createTabOptions(t(titleKey), icon)}>
          {() => <RouteStack routes={ROUTES_BY_TAB[name]} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
