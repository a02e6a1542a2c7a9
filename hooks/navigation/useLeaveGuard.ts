import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Holds back a navigation away from the screen, by button, gesture or Android's back key, until she confirms. */
export function useLeaveGuard(isGuarded: boolean, onAttempt?: () => void) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isAllowedRef = useRef(false);

  usePreventRemove(isGuarded, ({ data }) => {
    if (isAllowedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    onAttempt?.();
    setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== undefined,
    cancel: () => setBlockedAction(undefined),
    confirm: () => blockedAction && navigation.dispatch(blockedAction),
    /** Lets the next navigation through, such as after a save. */
    allowLeaving() {
      isAllowedRef.current = true;
    },
  };
}
