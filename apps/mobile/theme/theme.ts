import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { COLORS, tintOf, type Colors, type Scheme, type Tint, type Tone } from './colors';
import { fontFor } from './fonts';
import { RADIUS, SHADOW, SIZE, SPACE, TYPE_SCALE, type TextVariant, type Weight } from './tokens';

export type Direction = 'ltr' | 'rtl';

export interface Theme {
  scheme: Scheme;
  direction: Direction;
  isRtl: boolean;
  colors: Colors;
  space: typeof SPACE;
  radius: typeof RADIUS;
  size: typeof SIZE;
  shadow: typeof SHADOW;
  tint: (tone: Tone) => Tint;
  font: (weight: Weight) => TextStyle;
  type: (variant: TextVariant) => TextStyle;
}

/** Arabic letters reach further above and below the line than Latin ones. */
const ARABIC_LEADING = 1.6;

function buildTheme(scheme: Scheme, direction: Direction): Theme {
  const colors = COLORS[scheme];
  const isRtl = direction === 'rtl';
  const font = (weight: Weight): TextStyle => fontFor(isRtl ? 'Cairo' : 'Inter', weight);
  return {
    scheme,
    direction,
    isRtl,
    colors,
    space: SPACE,
    radius: RADIUS,
    size: SIZE,
    shadow: SHADOW,
    tint: (tone) => tintOf(colors, tone),
    font,
    type: (variant) => {
      const { size, line, weight } = TYPE_SCALE[variant];
      return {
        ...font(weight),
        fontSize: size,
        lineHeight: isRtl ? Math.round(size * ARABIC_LEADING) : line,
        // Spacing would break the joins between Arabic letters.
        letterSpacing: !isRtl && size >= TYPE_SCALE.subtitle.size ? size * -0.02 : 0,
      };
    },
  };
}

export const THEMES: Readonly<Record<Scheme, Record<Direction, Theme>>> = {
  light: { ltr: buildTheme('light', 'ltr'), rtl: buildTheme('light', 'rtl') },
  dark: { ltr: buildTheme('dark', 'ltr'), rtl: buildTheme('dark', 'rtl') },
};

export const ThemeContext = createContext<Theme>(THEMES.light.ltr);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** `const useStyles = makeStyles((theme) => ({ … }))`. Each sheet is built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  function sheetFor(theme: Theme): Styles {
    const sheet = sheets.get(theme) ?? StyleSheet.create(describe(theme));
    sheets.set(theme, sheet);
    return sheet;
  }
  return function useStyles(): Styles {
    // The compiler would hoist this hook out of the factory, away from `sheetFor`.
    'use no memo';
    return sheetFor(useTheme());
  };
}
