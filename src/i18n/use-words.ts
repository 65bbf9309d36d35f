import { createContext, createElement, useContext, type ReactNode } from 'react';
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

// Nearly every component reads words, and a context costs less to mount than a subscription each.
const WordsContext = createContext<Words>(DICTIONARIES.en);

export function WordsProvider({ children }: { children: ReactNode }): ReactNode {
  return createElement(WordsContext, { value: DICTIONARIES[useLanguage() ?? 'en'] }, children);
}

export function useWords(): Words {
  return useContext(WordsContext);
}

/** For event handlers outside components. */
export function currentWords(): Words {
  return DICTIONARIES[useShown.getState().language ?? 'en'];
}
