import { useCallback, useRef, useState } from 'react';

import { getErrorMessage } from '@/lib/errors';

/** Runs `task` one call at a time, with its progress and the text to show if it fails. */
export function useAsyncTask<Args extends unknown[]>(task: (...args: Args) => Promise<unknown>) {
  const [state, setState] = useState<{ isRunning: boolean; errorMessage?: string }>({ isRunning: false });
  const isRunningRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true });
    try {
      await task(...args);
      setState({ isRunning: false });
    } catch (error) {
      setState({ isRunning: false, errorMessage: getErrorMessage(error) });
    }
    isRunningRef.current = false;
  }

  const clearError = useCallback(
    () => setState((current) => (current.errorMessage ? { isRunning: false } : current)),
    [],
  );

  return { ...state, run, clearError };
}
