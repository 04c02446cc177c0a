import type { Language } from '@loyalty/shared/wording';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance as SystemAppearance } from 'react-native';
import type { Appearance, Theme } from '@/theme';

export interface Chrome {
  theme: Theme;
  appearance: Appearance;
  language: Language;
}

/** Makes what the system draws for the app (pickers, keyboard, the window behind screens) match it. */
export function matchSystemChrome({ theme, appearance }: Chrome): void {
  SystemAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  void setBackgroundColorAsync(theme.colors.page);
}
