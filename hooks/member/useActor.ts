import type { Actor } from '@/domain/actions/context';

import { useSession } from '../account/useSession';

/** Who is acting on the member in `MemberContext`: she herself, or her coach. */
export function useActor(): Actor {
  return useSession().account?.role === 'coach' ? 'coach' : 'member';
}
