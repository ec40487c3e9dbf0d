import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface SessionState {
  token: string | null;
  /** True when the server, and not the administrator, ended the last session. */
  hasExpired: boolean;
}

/** Persisted in `sessionStorage`, so closing the tab discards the token. */
export const useSessionStore = create(
  persist<SessionState>(() => ({ token: null, hasExpired: false }), {
    name: 'tramo.console.session',
    storage: createJSONStorage(() => sessionStorage),
  }),
);
