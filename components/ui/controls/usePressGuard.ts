import { useEffect, useId, useRef } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

import { createPressGuard, type PressInput } from './pressGuard';

// Shared by all controls, since the second tap can reach another screen or a modal.
const pressGuard = createPressGuard();

export function toPressInput(event: GestureResponderEvent): PressInput {
  // TalkBack's click has an empty `nativeEvent`, and react-native-web's keyboard event has none.
  const { timestamp, pageX, pageY }: Partial<NativeTouchEvent> = event.nativeEvent ?? {};
  return {
    timestamp: timestamp ?? event.timeStamp,
    // A browser reports a click by keyboard at (0, 0).
    point: pageX && pageY ? { x: pageX, y: pageY } : undefined,
  };
}

/** Returns a function that reports whether the calling control should act on a press. */
export function usePressGuard(isRepeatable = false) {
  const controlId = useId();

  useEffect(() => {
    pressGuard.recordControlChange();
    return pressGuard.recordControlChange;
  }, []);

  return function acceptPress(input: PressInput): boolean {
    return pressGuard.acceptPress({ ...input, controlId, isRepeatable });
  };
}

/**
 * Guards a native control such as `Switch`, whose change event has no point or timestamp. `wrapperProps` go on a
 * view around the control, to capture them from the touch.
 */
export function useNativeControlGuard({ isRepeatable = false } = {}) {
  const acceptPress = usePressGuard(isRepeatable);
  const touchRef = useRef<PressInput>(undefined);

  function captureTouch(event: GestureResponderEvent): boolean {
    touchRef.current = toPressInput(event);
    return false;
  }

  function acceptChange(): boolean {
    const input = touchRef.current ?? { timestamp: Date.now() };
    touchRef.current = undefined;
    return acceptPress(input);
  }

  return { wrapperProps: { onStartShouldSetResponderCapture: captureTouch }, acceptChange };
}
