import { StackActions } from '@react-navigation/native';
import { router, useNavigationContainerRef } from 'expo-router';

const TAB_NAMES_BY_PATH = { '/': 'index', '/progress': 'progress', '/community': 'community' };

type TabPath = keyof typeof TAB_NAMES_BY_PATH;

export function isTabPath(path: string): path is TabPath {
  return path in TAB_NAMES_BY_PATH;
}

/**
 * Returns a function that closes every screen above the member's tabs and selects the tab at `path`.
 *
 * A thread is in the root stack, and a screen opened from it is in a second member stack. From either,
 * `router.dismissTo` would mount the tabs again, so each stack is popped by its key.
 */
export function useReturnToTab() {
  const navigation = useNavigationContainerRef();

  return function returnToTab(path: TabPath): void {
    if (!router.canDismiss()) {
      router.navigate(path);
      return;
    }
    // expo-router nests the root stack in the only route of its own navigator.
    const rootStack = navigation.getRootState()?.routes[0]?.state;
    const firstMemberStack = rootStack?.routes[0]?.state;
    const popToTab = StackActions.popTo('(tabs)', { screen: TAB_NAMES_BY_PATH[path] });
    navigation.dispatch({ ...popToTab, target: firstMemberStack?.key });
    if (rootStack && rootStack.routes.length > 1)
      navigation.dispatch({ ...StackActions.popToTop(), target: rootStack.key });
  };
}
