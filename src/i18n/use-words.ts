import { create } from 'zustand';
import { DICTIONARIES, type Language } from './languages';
import type { Words } from './words';

const useShown = create<{ language: Language | null }>(() => ({ language: null }));

/** Null until start-up has chosen one. */
export function useLanguage(): Language | null {
  return useShown().language;
}

export function showLanguage(language: Language): void {
  if (language !== useShown.getState().language) useShown.setState({ language });
}

export function useWords(): Words {
  return DICTIONARIES[useLanguage() ?? 'en'];
}

/** For event handlers outside components. */
export function currentWords(): Words {
  return DICTIONARIES[useShown.getState().language ?? 'en'];
}
