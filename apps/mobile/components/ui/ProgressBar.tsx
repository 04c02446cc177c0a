import { useState, type ReactElement } from 'react';
import { Easing, I18nManager, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { MOTION, useTheme, type Colors } from '@/theme';
import { NATIVE_DRIVER, useReducedMotion } from './motion';

const TONES = {
  primary: { fill: 'primary', track: 'line' },
  ready: { fill: 'ready', track: 'line' },
  event: { fill: 'eventFill', track: 'eventTrack' },
  onGradient: { fill: 'gold', track: 'onGradientTrack' },
} as const satisfies Record<string, { fill: keyof Colors; track: keyof Colors }>;

const FILLING = { duration: MOTION.fillMs, easing: Easing.out(Easing.cubic) };

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  tone?: keyof typeof TONES;
  /** Leave it out where the text beside the bar already says the same. */
  label?: string;
  height?: number;
}

export function ProgressBar({ value, tone = 'primary', label, height = 7 }: ProgressBarProps): ReactElement {
  const { colors, isRtl } = useTheme();
  const reducedMotion = useReducedMotion();
  const [laidOut, setLaidOut] = useState(false);
  const fraction = Math.min(1, Math.max(0, value || 0));
  // The library follows the system's direction, which the language chosen in the app may oppose.
  const flipped = isRtl !== Boolean(I18nManager.isRTL);
  return (
    <View
      {...(label
        ? {
            accessible: true,
            role: 'progressbar',
            'aria-label': label,
            'aria-valuemin': 0,
            'aria-valuemax': 100,
            'aria-valuenow': Math.round(fraction * 100),
          }
        : { 'aria-hidden': true })}
      onLayout={() => setLaidOut(true)}
      style={[{ alignSelf: 'stretch' }, flipped && { transform: [{ scaleX: -1 }] }]}
    >
      <Bar
        progress={laidOut ? fraction : 0}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={colors[TONES[tone].fill]}
        unfilledColor={colors[TONES[tone].track]}
        animated={!reducedMotion}
        animationType="timing"
        animationConfig={FILLING}
        useNativeDriver={NATIVE_DRIVER}
      />
    </View>
  );
}
