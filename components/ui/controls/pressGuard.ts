/** The taps of an accidental double tap are up to 800 ms apart. */
export const DOUBLE_TAP_WINDOW_MS = 1_000;

/** In points. About half the minimum target size, so that an adjacent control lies outside it. */
const DOUBLE_TAP_RADIUS = 24;

export interface PressInput {
  /** When the input occurred, in milliseconds. A busy JavaScript thread handles it later than that. */
  timestamp: number;
  /** Window coordinates. Undefined for a press by keyboard or TalkBack. */
  point?: { x: number; y: number };
}

export interface Press extends PressInput {
  controlId: string;
  isRepeatable: boolean;
}

/** Rejects the second press of a double tap, whichever control receives it. */
export function createPressGuard() {
  let lastPress: Press | undefined;
  let haveControlsChanged = false;

  function isDoubleTap(first: Press, second: Press): boolean {
    // Touch and accessibility events are stamped by different clocks, so the difference can be negative.
    if (Math.abs(second.timestamp - first.timestamp) >= DOUBLE_TAP_WINDOW_MS) return false;
    if (second.controlId === first.controlId) return !second.isRepeatable;
    // A press with no point goes to the focused control, and the system moves the focus when controls change.
    if (!first.point || !second.point) return haveControlsChanged;
    return Math.hypot(second.point.x - first.point.x, second.point.y - first.point.y) <= DOUBLE_TAP_RADIUS;
  }

  return {
    /** Records `press`, and returns whether its control should act on it. */
    acceptPress(press: Press): boolean {
      if (lastPress && isDoubleTap(lastPress, press)) {
        // A burst of taps on a repeatable control can outlast that control, so the window extends to its end.
        if (lastPress.isRepeatable) lastPress = { ...lastPress, timestamp: press.timestamp };
        return false;
      }
      lastPress = press;
      haveControlsChanged = false;
      return true;
    },

    /** Records that a control has mounted or unmounted. */
    recordControlChange(): void {
      haveControlsChanged = true;
    },
  };
}
