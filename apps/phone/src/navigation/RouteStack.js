import { createNativeStackNavigator } from '@react-navigation/native-stack';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../context/ThemeContext.js';

const Stack = createNativeStackNavigator();

/** A native stack of routes. It starts at the first, which draws its own title. */
export default function RouteStack({ routes }) {
  const { t } = useTranslation();
  const { colors, isMotionReduced } = useTheme();
  const screenOptions = {
    animation: isMotionReduced ? 'fade' : 'default',
    headerBackButtonDisplayMode: 'minimal',
    headerShadowVisible: false,
    headerStyle: { backgroundColor: colors.background },
    headerTintColor: colors.text,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontSize: 17 },
  };

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {routes.map((route, index) => (
        <Stack.Screen
          key={route.name}
          name={route.name}
          component={route.component}
          options={{ title: t(route.titleKey), headerShown: index > 0, ...route.options }}
        />
      ))}
    </Stack.Navigator>
  );
}

RouteStack.propTypes = {
  routes: PropTypes.arrayOf(PropTypes.shape({
    name: PropTypes.string.isRequired,
    component: PropTypes.elementType.isRequired,
    titleKey: PropTypes.string.isRequired,
    options: PropTypes.shape({}),
  })).isRequired,
};
