import { createContext, useContext } from 'react';
import type { Opening } from '@/db/open-notebook';

export interface Session {
  opening: Opening;
  /** Moves the app to setup, recovery or an open notebook. The route gates follow. */
  enter(opening: Opening): void;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('The app has not started');
  return session;
}
