import { useMemberStore } from '@/stores/member.store';
import { useSessionStore } from '@/stores/session.store';

/** The first screen of the one part of the app that is open to the current user. */
export function useHomePath(): '/welcome' | '/coach' | '/start' | '/' {
  const isSignedIn = useSessionStore((session) => session.user !== null);
  const isCoach = useMemberStore((view) => view.account?.role === 'coach');
  const isOnboarded = useMemberStore((view) => view.member !== null);
  if (!isSignedIn) return '/welcome';
  if (isCoach) return '/coach';
  return isOnboarded ? '/' : '/start';
}
