import { useMemo } from 'react';

import { listShelves, type Shelf } from '@/domain/library/shelves';

import { useDayProfile } from '../member/useDayProfile';
import { useMember } from '../member/useMember';

export function useShelves(): Shelf[] {
  const profile = useDayProfile();
  const catalog = useMember((state) => state.catalog);
  return useMemo(() => listShelves(profile, catalog), [profile, catalog]);
}
