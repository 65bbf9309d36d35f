import { useLayoutEffect, type ReactNode } from 'react';
import { create } from 'zustand';
import { usePorts } from '@/ports/use-ports';
import { bestLanguage, DICTIONARIES, type Language } from './languages';
import { showLanguage, useLanguage, WordsProvider } from './use-words';

export type LanguageChoice = Language | 'system';

export const useLanguageChoice = create<{ choice: LanguageChoice }>(() => ({ choice: 'system' }));

/** Shows the app in the user's language, or else the device's. A change redraws the screens and remounts none. */
export function LanguageRoot({ children }: { children: ReactNode }): ReactNode {
  const { appState, device, layout } = usePorts();
  const { choice } = useLanguageChoice();
  const language = useLanguage();

  useLayoutEffect(() => {
    if (choice !== 'system') return showLanguage(choice);
    const followDevice = (): void => showLanguage(bestLanguage(device.languages()));
    followDevice();
    // Android changes its language without restarting the app.
    return appState.subscribe((presence) => presence === 'active' && followDevice());
  }, [appState, device, choice]);

  return (
    language && (
      <layout.Root language={language} direction={DICTIONARIES[language].direction}>
        <WordsProvider>{children}</WordsProvider>
      </layout.Root>
    )
  );
}
