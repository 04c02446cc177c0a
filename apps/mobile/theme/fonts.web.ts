import { Cairo_400Regular } from '@expo-google-fonts/cairo/400Regular';
import { Cairo_600SemiBold } from '@expo-google-fonts/cairo/600SemiBold';
import { Cairo_700Bold } from '@expo-google-fonts/cairo/700Bold';
import interLatinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import interLatin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { Asset } from 'expo-asset';
import type { TextStyle } from 'react-native';
import type { Typeface, Weight } from './tokens';

const WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

// The phones' four Inter files weigh 1.4 MB; this variable Latin subset weighs 48 KB. A browser fetches a
// face only once some text needs it, so Cairo costs nothing outside Arabic.
const FACES: [Typeface, number, FontFaceDescriptors][] = [
  ['Inter', interLatinExtended, { weight: '100 900', unicodeRange: 'U+100-2FF, U+1E00-1EFF, U+20A0-20C0' }],
  [
    'Inter',
    interLatin,
    { weight: '100 900', unicodeRange: 'U+0-FF, U+152-153, U+2000-206F, U+20AC, U+2212' },
  ],
  ['Cairo', Cairo_400Regular, { weight: '400' }],
  ['Cairo', Cairo_600SemiBold, { weight: '500 600' }],
  ['Cairo', Cairo_700Bold, { weight: '700' }],
];

for (const [typeface, file, descriptors] of FACES) {
  const source = `url("${Asset.fromModule(file).uri}")`;
  document.fonts.add(new FontFace(typeface, source, { display: 'swap', ...descriptors }));
}

export function fontFor(typeface: Typeface, weight: Weight): TextStyle {
  return { fontFamily: `${typeface}, system-ui, sans-serif`, fontWeight: WEIGHTS[weight] };
}

/** The first paint never waits: the system's font shows until ours arrives. */
export function useFontsSettled(): boolean {
  return true;
}
