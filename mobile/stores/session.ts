import { create } from 'zustand';
import type { Session } from '@/services/session';

interface SessionState {
  /** False until the font, the theme and any stored session have been loaded. */
  isAppReady: boolean;
  session: Session | null;
}

export const useSession = create<SessionState>(() => ({ isAppReady: false, session: null }));

export function getSession(): Session {
  const { session } = useSession.getState();
  if (!session) throw new Error('getSession was called while no user is signed in');
  return session;
}
