import {
  Pressable as NativePressable,
  type GestureResponderEvent,
  type PressableProps as NativePressableProps,
} from 'react-native';

import { toPressInput, usePressGuard } from './usePressGuard';

interface PressableProps extends NativePressableProps {
  onPress: () => void;
  /** Accepts consecutive presses at any rate, for a control that steps, such as Next move. */
  isRepeatable?: boolean;
}

/** React Native's `Pressable`, ignoring the second press of a double tap. */
export function Pressable({ onPress, isRepeatable, ...props }: PressableProps) {
  const acceptPress = usePressGuard(isRepeatable);

  function handlePress(event: GestureResponderEvent): void {
    if (acceptPress(toPressInput(event))) onPress();
  }

  return <NativePressable {...props} onPress={handlePress} />;
}
