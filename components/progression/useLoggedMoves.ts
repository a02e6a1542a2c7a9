import { useMemo } from 'react';

import type { Move } from '@/domain/catalog/schema';
import { listLoggedMoves } from '@/domain/progression/records';
import { useMember } from '@/hooks/member/useMember';

export function useLoggedMoves(): Move[] {
  const progress = useMember(({ member }) => member.progress);
  const catalog = useMember((state) => state.catalog);
  return useMemo(() => listLoggedMoves(progress, catalog), [progress, catalog]);
}
