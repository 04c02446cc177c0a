export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gap: 12, gutter: 16 } as const;

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const SIZE = {
  /** The least that a thumb can hit. */
  target: 44,
  /** Buttons and fields. */
  control: 52,
  /** The widest that content grows on a tablet or a desktop. */
  column: 640,
} as const;

export const SHADOW = {
  card: '0px 2px 12px rgba(0, 0, 0, 0.08)',
  floating: '0px 4px 20px rgba(0, 0, 0, 0.16)',
  bar: '0px -2px 16px rgba(0, 0, 0, 0.08)',
  brand: '0px 4px 14px rgba(124, 58, 237, 0.4)',
} as const;

export const MOTION = { pressedScale: 0.97, fillMs: 700, enterMs: 240 } as const;

export type Weight = 'regular' | 'medium' | 'semibold' | 'bold';
export type Typeface = 'Inter' | 'Cairo';

interface TypeStep {
  size: number;
  line: number;
  weight: Weight;
}

export const TYPE_SCALE = {
  display: { size: 40, line: 48, weight: 'bold' },
  hero: { size: 32, line: 38, weight: 'bold' },
  largeTitle: { size: 28, line: 34, weight: 'bold' },
  title: { size: 24, line: 30, weight: 'bold' },
  subtitle: { size: 20, line: 26, weight: 'bold' },
  heading: { size: 17, line: 22, weight: 'bold' },
  label: { size: 15, line: 20, weight: 'semibold' },
  body: { size: 15, line: 21, weight: 'regular' },
  caption: { size: 13, line: 18, weight: 'regular' },
  micro: { size: 11, line: 14, weight: 'medium' },
} as const satisfies Record<string, TypeStep>;

export type TextVariant = keyof typeof TYPE_SCALE;
