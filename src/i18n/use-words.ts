import { create } from 'zustand';
import { en } from './en';
import type { Words } from './words';

const useDictionary = create<{ words: Words }>(() => ({ words: en }));

export function useWords(): Words {
  return useDictionary(({ words }) => words);
}

/** For event handlers outside components. */
export function currentWords(): Words {
  return useDictionary.getState().words;
}
