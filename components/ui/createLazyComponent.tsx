import { useEffect, useState, type ComponentType } from 'react';

import { LoadingState } from './States';

/**
 * Keeps a large library out of the web build's start-up chunk, which takes every module that two routes
 * import. Unlike `React.lazy`, a preloaded component renders at once instead of suspending for 300 ms.
 */
export function createLazyComponent<Props extends object>(
  loadModule: () => Promise<{ default: ComponentType<Props> }>,
) {
  let loadedModule: { default: ComponentType<Props> } | undefined;
  const preload = async () => (loadedModule ??= await loadModule());

  function LazyComponent(props: Props) {
    const [module, setModule] = useState(loadedModule);
    useEffect(() => {
      void preload().then(setModule);
    }, []);
    return module ? <module.default {...props} /> : <LoadingState />;
  }

  return Object.assign(LazyComponent, { preload });
}
