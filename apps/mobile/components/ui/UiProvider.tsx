import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { refreshDeviceLocale, useLanguage, useLanguageSettings } from '@/i18n/language';
import { matchSystemChrome } from '@/services/device/system-chrome';
import { ThemeScope, useAppearance, useTheme } from '@/theme';
import { useFontsSettled } from '@/theme/fonts';
import { Direction } from './Direction';
import { GestureRoot } from './GestureRoot';
import { followMotionSetting } from './motion';
import { ToastHost } from './ToastHost';

void SplashScreen.preventAutoHideAsync();

function Shell({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  const language = useLanguage();
  const appearance = useAppearance((state) => state.appearance);
  useEffect(() => matchSystemChrome({ theme, appearance, language }), [theme, appearance, language]);

  const dark = theme.scheme === 'dark';
  const base = dark ? DarkTheme : DefaultTheme;
  const { page: background, card, line: border, text, primary } = theme.colors;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background, card, border, text, primary } }}>
      <LocaleProvider direction={theme.direction}>
        <Direction style={{ flex: 1, backgroundColor: background }}>
          <StatusBar style={dark ? 'light' : 'dark'} />
          {children}
          <ToastHost />
        </Direction>
      </LocaleProvider>
    </ThemeProvider>
  );
}

interface UiProviderProps {
  /** False keeps the splash screen up for something else, such as the stored sign-in. */
  ready?: boolean;
  children: ReactNode;
}

/** Draws nothing until the remembered theme and language are known, so that neither flashes. */
export function UiProvider({ ready = true, children }: UiProviderProps): ReactElement | null {
  const fontsSettled = useFontsSettled();
  const appearanceRestored = useAppearance((state) => state.restored);
  const languageRestored = useLanguageSettings((state) => state.restored);
  const drawable = fontsSettled && appearanceRestored && languageRestored;

  useEffect(() => {
    if (drawable && ready) SplashScreen.hide();
  }, [drawable, ready]);
  useEffect(() => followMotionSetting(), []);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', refreshDeviceLocale);
    return () => subscription.remove();
  }, []);

  if (!drawable) return null;
  return (
    <GestureRoot style={{ flex: 1 }}>
      <SafeAreaProvider>
        <ThemeScope>
          <Shell>{children}</Shell>
        </ThemeScope>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
