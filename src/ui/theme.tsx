import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions, View, type TextStyle } from 'react-native';
import { create } from 'zustand';
import { LanguageRoot } from '@/i18n/LanguageRoot';
import { PALETTES, type Palette } from './palette';
import { lineHeightOf, phoneLineHeight, type Variant } from './type-scale';

export type Appearance = 'system' | 'light' | 'dark';

export const useAppearance = create<{ appearance: Appearance }>(() => ({ appearance: 'system' }));

const PaletteContext = createContext<Palette>(PALETTES.light);
const FontScaleContext = createContext(1);
const VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

export function ThemeRoot({ children }: { children: ReactNode }): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { appearance } = useAppearance();
  const { fontScale } = useWindowDimensions();
  const mode = appearance === 'system' ? system : appearance;
  return (
    <PaletteContext value={PALETTES[mode]}>
      <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
      <View testID="theme-root" className="flex-1 overflow-hidden bg-page" style={VARIABLES[mode]}>
        <FontScaleContext value={fontScale}>
          <LanguageRoot>{children}</LanguageRoot>
        </FontScaleContext>
      </View>
    </PaletteContext>
  );
}

/** For the few props that take a colour and not a class. */
export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Keeps lines on whole points when the system's text size isn't the usual one, for which the classes do it. */
export function useScaledLines(variant: Variant, arabic: boolean, mostGrowth = Infinity): TextStyle | undefined {
  const scale = Math.min(useContext(FontScaleContext), mostGrowth);
  return scale === 1 ? undefined : { lineHeight: phoneLineHeight(lineHeightOf(variant, arabic), scale) };
}
