import type { LanguageChoice } from '@/i18n/LanguageRoot';
import type { KeyStorePort } from '@/ports/key-store';
import type { Appearance } from '@/ui/theme';

/** These apply to setup and recovery too, when no notebook is open, so the key store holds them. */
export interface DisplayPreferences {
  appearance: Appearance;
  language: LanguageChoice;
}

export const DISPLAY_ITEM = 'display-preferences';

export const USUAL_DISPLAY: DisplayPreferences = { appearance: 'system', language: 'system' };

export async function readDisplay(keyStore: KeyStorePort): Promise<DisplayPreferences> {
  return {
    ...USUAL_DISPLAY,
    ...(JSON.parse((await keyStore.get(DISPLAY_ITEM)) ?? '{}') as Partial<DisplayPreferences>),
  };
}

export async function storeDisplay(
  keyStore: KeyStorePort,
  changes: Partial<DisplayPreferences>,
): Promise<DisplayPreferences> {
  const display = { ...(await readDisplay(keyStore)), ...changes };
  await keyStore.set(DISPLAY_ITEM, JSON.stringify(display));
  return display;
}
