import { useNavigation } from 'expo-router';
import { CommonActions, useRoute } from 'expo-router/react-navigation';
import { useEffect } from 'react';

/**
 * Removes its route from the stack if another route covers it, so that Back cannot return to it.
 * `Stack.Protected` would too, but drops a redirect that is issued as its guard turns true.
 */
export function RemoveFromHistory() {
  const navigation = useNavigation();
  const { key } = useRoute();

  useEffect(() => {
    if (navigation.isFocused()) return;
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => route.key !== key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [key, navigation]);

  return null;
}
