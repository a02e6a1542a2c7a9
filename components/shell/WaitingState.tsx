import { LoadingState, UnreachableState } from '@/components/ui/feedback/States';
import { useHasLasted } from '@/hooks/device/useHasLasted';
import { useDeviceStore } from '@/stores/device.store';

const UNREACHABLE_AFTER_MS = 10_000;

/** Stands in for data that arrives by itself once the server is reachable. */
export function WaitingState() {
  const isOnline = useDeviceStore((device) => device.isOnline);
  const isOverdue = useHasLasted(true, UNREACHABLE_AFTER_MS);
  return isOnline && !isOverdue ? <LoadingState /> : <UnreachableState />;
}
