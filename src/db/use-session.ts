import type { Href } from 'expo-router';
import { createContext, useContext } from 'react';
import type { Notebook } from './notebook';
import type { Opening } from './open-notebook';

export interface Session {
  opening: Opening;
  /** Where the gates send any route that belongs to another phase. */
  home: Href;
  /** How many start-ups in a row before this one ended in recovery. */
  retries: number;
  /** Opens the notebook that setup has just made. */
  enter(notebook: Notebook, landing: Href): Promise<void>;
  /** Takes every screen down, drops unsaved text, closes the notebook and runs start-up again. */
  restart(): void;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('The app has not started');
  return session;
}
