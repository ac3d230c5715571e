import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** Replaces the route's own title in the navigation header. */
export function useScreenTitle(title) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ title });
  }, [navigation, title]);
}
