import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

interface AppearanceState {
  appearance: Appearance;
  /** The remembered choice has been read, or could not be. */
  restored: boolean;
}

export const useAppearance = create<AppearanceState>()(
  persist((): AppearanceState => ({ appearance: 'system', restored: false }), {
    name: 'preferences.appearance',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ appearance }) => ({ appearance }),
    onRehydrateStorage: () => markRestored,
  }),
);

function markRestored(): void {
  useAppearance.setState({ restored: true });
}

export function setAppearance(appearance: Appearance): void {
  useAppearance.setState({ appearance });
}
