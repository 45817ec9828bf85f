import { Redirect, useNavigation } from 'expo-router';
import { CommonActions, useNavigationState } from 'expo-router/react-navigation';
import { useEffect } from 'react';

/**
 * Redirects the welcome route to the tabs, or removes it from the stack once the tabs cover it, so
 * that Back cannot return to it. `Stack.Protected` is not used: it drops the redirect to the welcome
 * route that follows the deletion of the last coach.
 */
export function LeaveWelcome() {
  const navigation = useNavigation();
  const hasTabs = useNavigationState(({ routes }) => routes.some(({ name }) => name === '(tabs)'));

  useEffect(() => {
    if (!hasTabs) return;
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => name !== 'welcome');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [hasTabs, navigation]);

  return hasTabs ? null : <Redirect href="/" />;
}
