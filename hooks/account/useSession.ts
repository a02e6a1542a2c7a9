import { countUnsentActions, useMemberStore } from '@/stores/member.store';
import { signOut, useSessionStore } from '@/stores/session.store';

export function useSession() {
  return { ...useSessionStore(), account: useMemberStore((view) => view.account), signOut };
}

export function useUnsentActionCount(): number {
  return useMemberStore(countUnsentActions);
}

/** Empty only in the moment between signing out and leaving the screen. */
export function useUserId(): string {
  return useSessionStore((session) => session.user?.id ?? '');
}
