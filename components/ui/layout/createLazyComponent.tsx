import { useEffect, useState, type ComponentType } from 'react';

import { LoadingState, UnreachableState } from '../feedback/States';

const loaders = new Set<() => Promise<unknown>>();

/** Loads every lazy component in turn, so that each opens at once, and still opens in a browser that goes offline. */
export async function preloadLazyComponents(): Promise<void> {
  // Iterating a set also visits the loaders that these modules add.
  for (const load of loaders) await Promise.allSettled([load()]);
}

/**
 * For the web build only: loads a module from its own chunk. Unlike `React.lazy`, a preloaded one renders without
 * suspending. It also keeps a large library out of the entry chunk, which takes every module that two screens import.
 */
export function createLazyComponent<Props extends object>(
  importModule: () => Promise<{ default: ComponentType<Props> }>,
) {
  let loadedModule: { default: ComponentType<Props> } | undefined;
  const load = async () => (loadedModule ??= await importModule());
  loaders.add(load);

  return function LazyComponent(props: Props) {
    const [result, setResult] = useState<typeof loadedModule | 'failed'>(loadedModule);
    useEffect(() => {
      if (!result) load().then(setResult, () => setResult('failed'));
    }, [result]);

    if (result === 'failed') return <UnreachableState onRetry={() => setResult(undefined)} />;
    return result ? <result.default {...props} /> : <LoadingState />;
  };
}
