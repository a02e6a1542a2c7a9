import { startTransition, useEffect, useState } from 'react';

/** Like `useDeferredValue`, but the deferred render starts only after the next frame, so it cannot delay that frame. */
export function useValueAfterFrame<Value>(value: Value, initialValue: Value = value): Value {
  const [deferredValue, setDeferredValue] = useState(initialValue);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setDeferredValue(value)));
    return () => cancelAnimationFrame(frameId);
  }, [value]);

  return deferredValue;
}
