import { useSessionStore } from '../stores/session-store';

export function useSession(): { isSignedIn: boolean } {
  return { isSignedIn: useSessionStore((session) => session.level === 'user') };
}
