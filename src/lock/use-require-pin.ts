import { createElement } from 'react';
import { useNotebook } from '@/db/use-notebook';
import { currentWords } from '@/i18n/use-words';
import { readSettings } from '@/preferences/settings-queries';
import { PinChallenge } from './PinChallenge';
import { openPrompt } from './use-prompt';

/** Asks for the PIN before a sensitive action. True at once if there is none, and false if the user backs out. */
export function useRequirePin(): () => Promise<boolean> {
  const notebook = useNotebook();
  return async () => {
    if ((await notebook.read(readSettings)).pinHash === null) return true;
    return openPrompt((onPassed, onBack) =>
      createElement(PinChallenge, { ...currentWords().lock.prompt, onPassed, onBack }),
    );
  };
}
