import { useCatalogStore } from '@/stores/catalog.store';
import { useMemberStore } from '@/stores/member.store';

/** True once her account and the catalogue are on this device, from when onboarding also works offline. */
export function useCanOnboard(): boolean {
  const hasAccount = useMemberStore((view) => view.account !== null);
  const hasCatalog = useCatalogStore((state) => state.catalog !== null);
  return hasAccount && hasCatalog;
}
