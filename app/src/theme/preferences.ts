import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { PaletteId } from './palettes';

export interface Preferences {
  appearance: 'dark' | 'light' | 'system';
  darkPalette: PaletteId;
  lightPalette: PaletteId;
  appLock: boolean;
}

const DEFAULTS: Preferences = {
  appearance: 'dark',
  darkPalette: 'ember',
  lightPalette: 'linen',
  appLock: false,
};

/** This device's own choices. They are needed before the books open, so they live outside them. */
export const usePreferences = create<Preferences>()(
  persist(() => DEFAULTS, {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
