export { APPEARANCES, setAppearance, useAppearance, type Appearance } from './appearance';
export { BRAND_GRADIENT, TIER_TINTS, type Colors, type Scheme, type Tint, type Tone } from './colors';
export { makeStyles, useTheme, type Theme } from './theme';
export { ThemeScope } from './ThemeScope';
export { MOTION, type TextVariant, type Weight } from './tokens';
export { MAP_COLORS } from './map-colors';
