import { useEffect, useState } from 'react';

/** True once `condition` has held for `delayMs`, so that a brief wait shows no notice. */
export function useHasLasted(condition: boolean, delayMs: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);

  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setHasLasted(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [condition, delayMs]);

  return condition && hasLasted;
}
