import { Cairo_400Regular } from '@expo-google-fonts/cairo/400Regular';
import { Cairo_600SemiBold } from '@expo-google-fonts/cairo/600SemiBold';
import { Cairo_700Bold } from '@expo-google-fonts/cairo/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';
import type { Typeface, Weight } from './tokens';

const FILES: Record<`${Typeface}_${Weight}`, number> = {
  Inter_regular: Inter_400Regular,
  Inter_medium: Inter_500Medium,
  Inter_semibold: Inter_600SemiBold,
  Inter_bold: Inter_700Bold,
  Cairo_regular: Cairo_400Regular,
  Cairo_medium: Cairo_600SemiBold,
  Cairo_semibold: Cairo_600SemiBold,
  Cairo_bold: Cairo_700Bold,
};

/** Each weight is a family of its own, because Android cannot pick a weight among fonts loaded at run time. */
export function fontFor(typeface: Typeface, weight: Weight): TextStyle {
  return { fontFamily: `${typeface}_${weight}` };
}

/** A font that fails to load gives way to the system's; it never keeps the app shut. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts(FILES);
  return loaded || error !== null;
}
