import { StackActions, useNavigation } from '@react-navigation/native';
import { router } from 'expo-router';

/**
 * For a screen of the member stack. A thread is in the root stack, so a screen opened from one is in a second member
 * stack, where `dismissTo` alone would mount the tabs again.
 */
export function useReturnToTab() {
  const rootNavigation = useNavigation().getParent();

  return function returnToTab(path: '/' | '/community'): void {
    if (rootNavigation?.canGoBack()) rootNavigation.dispatch(StackActions.popToTop());
    router.dismissTo(path);
  };
}
