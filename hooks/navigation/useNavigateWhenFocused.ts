import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function for navigation that follows an `await`. `router` acts on whichever screen is focused at
 * that time, so `navigate` runs only while the calling screen is: at once, or when it regains focus. It never
 * runs if the calling screen has been removed.
 */
export function useNavigateWhenFocused() {
  const navigation = useNavigation();

  return function navigateWhenFocused(navigate: () => void): void {
    if (navigation.isFocused()) {
      navigate();
      return;
    }
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      navigate();
    });
  };
}
