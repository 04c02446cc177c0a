import { pickLanguage, type Language } from '@loyalty/shared/wording';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type LanguageChoice = Language | 'system';

/** Each in its own words, so that someone lost in another language can find theirs. */
export const LANGUAGE_NAMES: Readonly<Record<Language, string>> = {
  en: 'English',
  fr: 'Français',
  ar: 'العربية',
};

interface DeviceLocale {
  language: Language;
  region: string | null;
}

interface LanguageState {
  choice: LanguageChoice;
  device: DeviceLocale;
  /** The remembered choice has been read, or could not be. */
  restored: boolean;
}

function readDevice(): DeviceLocale {
  const locales = getLocales();
  return {
    language: pickLanguage(locales.map((locale) => locale.languageTag)),
    // Browsers report oddities such as `US@posix`, on which Intl throws.
    region: /^([A-Z]{2}|\d{3})\b/.exec(locales[0]?.regionCode ?? '')?.[0] ?? null,
  };
}

export const useLanguageSettings = create<LanguageState>()(
  persist((): LanguageState => ({ choice: 'system', device: readDevice(), restored: false }), {
    name: 'preferences.language',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ choice }) => ({ choice }),
    onRehydrateStorage: () => markRestored,
  }),
);

function markRestored(): void {
  useLanguageSettings.setState({ restored: true });
}

export function setLanguageChoice(choice: LanguageChoice): void {
  useLanguageSettings.setState({ choice });
}

/** Android changes its language without restarting the app. */
export function refreshDeviceLocale(): void {
  useLanguageSettings.setState({ device: readDevice() });
}

function languageOf({ choice, device }: LanguageState): Language {
  return choice === 'system' ? device.language : choice;
}

/** Our language with the device's region, which decides separators, units and the 12- or 24-hour clock. */
function localeOf(state: LanguageState): string {
  return [languageOf(state), state.device.region].filter(Boolean).join('-');
}

export function useLanguage(): Language {
  return useLanguageSettings(languageOf);
}

export function currentLanguage(): Language {
  return languageOf(useLanguageSettings.getState());
}

export function useLocale(): string {
  return useLanguageSettings(localeOf);
}

export function currentLocale(): string {
  return localeOf(useLanguageSettings.getState());
}
