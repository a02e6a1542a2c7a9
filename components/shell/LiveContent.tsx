import type { ReactNode } from 'react';

import { UnreachableState } from '@/components/ui/feedback/States';
import type { LiveData } from '@/hooks/data/useLiveData';

import { WaitingState } from './WaitingState';

/** Renders live data once it has arrived, and its loading, offline or error state until then. */
export function LiveContent<Value>({
  live,
  children: renderData,
}: {
  live: LiveData<Value>;
  children: (data: Value) => ReactNode;
}) {
  if (live.data !== undefined) return renderData(live.data);
  return live.hasFailed ? <UnreachableState onRetry={live.retry} /> : <WaitingState />;
}
