import type { ReactNode } from 'react';

import { UnreachableState } from '@/components/ui/feedback/States';
import type { RemoteData } from '@/hooks/data/useRemoteData';

import { WaitingState } from './WaitingState';

/** Renders remote data once it has arrived, and its loading, offline or error state until then. */
export function RemoteContent<Value>({
  remote,
  children: renderData,
}: {
  remote: RemoteData<Value>;
  children: (data: Value) => ReactNode;
}) {
  if (remote.data !== undefined) return renderData(remote.data);
  return remote.error ? <UnreachableState onRetry={remote.retry} /> : <WaitingState />;
}
