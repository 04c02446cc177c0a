import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useLanguage } from '@/i18n/language';
import { useAppearance } from './appearance';
import type { Scheme } from './colors';
import { ThemeContext, THEMES } from './theme';

interface ThemeScopeProps {
  /** Holds this part in one scheme, such as dark over a camera or light on paper. */
  scheme?: Scheme;
  children: ReactNode;
}

export function ThemeScope({ scheme, children }: ThemeScopeProps): ReactElement {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useAppearance((state) => state.appearance);
  const direction = useLanguage() === 'ar' ? 'rtl' : 'ltr';
  const theme = THEMES[scheme ?? (appearance === 'system' ? system : appearance)][direction];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
