import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { create } from 'zustand';
import { LanguageRoot } from '@/i18n/LanguageRoot';
import { PALETTES, type Palette } from './palette';

export type Appearance = 'system' | 'light' | 'dark';

export const useAppearance = create<{ appearance: Appearance }>(() => ({ appearance: 'system' }));

const PaletteContext = createContext<Palette>(PALETTES.light);
const VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

export function ThemeRoot({ children }: { children: ReactNode }): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { appearance } = useAppearance();
  const mode = appearance === 'system' ? system : appearance;
  return (
    <PaletteContext value={PALETTES[mode]}>
      <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 overflow-hidden bg-page" style={VARIABLES[mode]}>
        <LanguageRoot>{children}</LanguageRoot>
      </View>
    </PaletteContext>
  );
}

/** For the few props that take a colour and not a class. */
export function usePalette(): Palette {
  return useContext(PaletteContext);
}
