import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { create } from 'zustand';
import { PALETTES, type Palette } from '@/constants/theme';
import { getServices } from './runtime';

const STORAGE_KEY = 'theme';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const useThemeChoice = create<{ choice: ThemeChoice }>(() => ({ choice: 'system' }));

export async function loadThemeChoice(): Promise<void> {
  const [storedChoice] = await getServices().storage.read([STORAGE_KEY]);
  useThemeChoice.setState({
    choice: THEME_CHOICES.find((choice) => choice === storedChoice) ?? 'system',
  });
}

export async function setThemeChoice(choice: ThemeChoice): Promise<void> {
  useThemeChoice.setState({ choice });
  await getServices().storage.write([[STORAGE_KEY, choice]]);
}

/** The value for `PaletteContext`. Everything below the root reads `usePalette`. */
export function useChosenPalette(): Palette {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { choice } = useThemeChoice();
  return PALETTES[choice === 'system' ? systemScheme : choice];
}

// Every primitive reads the palette, and a context costs less than a subscription in each.
export const PaletteContext = createContext(PALETTES.light);

export function usePalette(): Palette {
  return use(PaletteContext);
}
