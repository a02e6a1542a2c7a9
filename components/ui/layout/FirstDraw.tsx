import { createContext, use, type ReactNode } from 'react';

import { useValueAfterFrame } from './useValueAfterFrame';

const IsFirstDrawContext = createContext(false);

/** Splits a launch in two: one frame of the main content, then the rest in a render that a tap can interrupt. */
export function FirstDrawProvider({ children }: { children: ReactNode }) {
  const isFirstDraw = useValueAfterFrame(false, true);
  return <IsFirstDrawContext value={isFirstDraw}>{children}</IsFirstDrawContext>;
}

export function useIsFirstDraw(): boolean {
  return use(IsFirstDrawContext);
}

/** Leaves `children` out of a launch's first frame. `placeholder` reserves their space, so that nothing moves. */
export function AfterFirstDraw({ placeholder, children }: { placeholder?: ReactNode; children: ReactNode }) {
  return useIsFirstDraw() ? placeholder : children;
}
