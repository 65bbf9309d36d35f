import { colorScheme } from 'nativewind';
import { useLanguageChoice } from '@/i18n/LanguageRoot';
import type { KeyStorePort } from '@/ports/key-store';
import { useAppearance } from '@/ui/theme';
import { readDisplay, storeDisplay, USUAL_DISPLAY, type DisplayPreferences } from './display-preferences';

function apply({ appearance, language }: DisplayPreferences): void {
  useLanguageChoice.setState({ choice: language });
  useAppearance.setState({ appearance });
  // The keyboard and the system's pickers follow this.
  colorScheme.set(appearance);
}

/** A key store that doesn't answer leads to the recovery screen, which still has to be drawn. */
export async function loadDisplay(keyStore: KeyStorePort): Promise<void> {
  apply(await readDisplay(keyStore).catch(() => USUAL_DISPLAY));
}

export async function changeDisplay(keyStore: KeyStorePort, changes: Partial<DisplayPreferences>): Promise<void> {
  apply(await storeDisplay(keyStore, changes));
}
