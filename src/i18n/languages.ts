import { ar } from './ar';
import { en } from './en';
import type { Words } from './words';

/** Getters, so that start-up builds only the dictionary that it shows. */
export const DICTIONARIES = {
  get en(): Words {
    return en;
  },
  get ar(): Words {
    return ar;
  },
};

export type Language = keyof typeof DICTIONARIES;

/** What a switch offers: each language under its own name. */
export function languageOptions(): { value: Language; label: string }[] {
  return (Object.keys(DICTIONARIES) as Language[]).map((value) => ({ value, label: DICTIONARIES[value].ownName }));
}

/** The first of a user's languages that has a dictionary. It takes codes or whole tags: `ar` or `ar-EG`. */
export function bestLanguage(preferred: readonly string[]): Language {
  const codes = preferred.map((tag) => tag.split('-')[0]!);
  return codes.find((code): code is Language => Object.hasOwn(DICTIONARIES, code)) ?? 'en';
}
