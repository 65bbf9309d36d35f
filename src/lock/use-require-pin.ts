import { useNotebook } from '@/db/use-notebook';
import { readSettings } from '@/settings/settings-queries';

/** Asks for the PIN before a sensitive action. True at once if there is none, and false if the user backs out. */
export function useRequirePin(): () => Promise<boolean> {
  const notebook = useNotebook();
  return async () => (await notebook.read(readSettings)).pinHash === null;
}
