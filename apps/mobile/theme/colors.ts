import type { Tier } from '@loyalty/shared/rules/tiers';

export type Scheme = 'light' | 'dark';

/** The same in both themes: what sits on the brand gradient, on a camera's picture or on paper. */
const FIXED = {
  white: '#FFFFFF',
  black: '#000000',
  ink: '#0F172A',
  brand: '#7C3AED',
  onGradient: '#FFFFFF',
  onGradientMuted: '#F5F3FF',
  onGradientTrack: 'rgba(255, 255, 255, 0.28)',
  gold: '#FBBF24',
  eventFill: '#F59E0B',
  onEventFill: '#0F172A',
  transparent: 'transparent',
};

const LIGHT = {
  ...FIXED,
  page: '#F8FAFC',
  card: '#FFFFFF',
  line: '#E2E8F0',
  /** The outline of a field or a switch, which needs a contrast of 3. */
  outline: '#8492A6',
  text: '#0F172A',
  muted: '#5B6B82',
  neutral: '#475569',
  neutralWash: '#E2E8F0',
  primary: '#7C3AED',
  onPrimary: '#FFFFFF',
  primaryWash: '#F1EBFE',
  event: '#B45309',
  eventWash: '#FEF3C7',
  eventTrack: '#FDE68A',
  ready: '#047857',
  onReady: '#FFFFFF',
  readyWash: '#D1FAE5',
  danger: '#DC2626',
  onDanger: '#FFFFFF',
  dangerWash: '#FFF5F5',
  scrim: 'rgba(15, 23, 42, 0.6)',
  glass: 'rgba(255, 255, 255, 0.92)',
};

export type Colors = typeof LIGHT;

const DARK: Colors = {
  ...FIXED,
  page: '#0F172A',
  card: '#1E293B',
  line: '#334155',
  outline: '#64748B',
  text: '#F1F5F9',
  muted: '#94A3B8',
  neutral: '#CBD5E1',
  neutralWash: '#334155',
  primary: '#A78BFA',
  onPrimary: '#0F172A',
  primaryWash: '#2E2A55',
  event: '#FBBF24',
  eventWash: '#40351A',
  eventTrack: '#5C4A1E',
  ready: '#34D399',
  onReady: '#0F172A',
  readyWash: '#12382F',
  danger: '#F87171',
  onDanger: '#0F172A',
  dangerWash: '#3F1D28',
  scrim: 'rgba(2, 6, 23, 0.72)',
  glass: 'rgba(30, 41, 59, 0.94)',
};

export const COLORS: Readonly<Record<Scheme, Colors>> = { light: LIGHT, dark: DARK };

export const BRAND_GRADIENT = ['#5B21B6', '#7C3AED', '#9D44CE'] as const;

export interface Tint {
  ink: string;
  wash: string;
}

/** Violet is the brand and the action, amber an event, green ready. */
export type Tone = 'primary' | 'ready' | 'event' | 'danger' | 'neutral';

export function tintOf(colors: Colors, tone: Tone): Tint {
  return { ink: colors[tone], wash: colors[`${tone}Wash`] };
}

/** Metals keep their colour in the dark, and on the gradient. */
export const TIER_TINTS: Readonly<Record<Tier, Tint>> = {
  bronze: { ink: '#7C2D12', wash: '#FED7AA' },
  silver: { ink: '#334155', wash: '#E2E8F0' },
  gold: { ink: '#78350F', wash: '#FDE68A' },
  diamond: { ink: '#155E75', wash: '#CFFAFE' },
};
