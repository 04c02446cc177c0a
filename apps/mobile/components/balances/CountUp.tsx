import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '@/components/ui';
import { useFormat } from '@/i18n';
import { MOTION } from '@/theme';

/** Inside a `Text`. Give it a `key` in a recycled row, or it counts from the last row's number. */
export function CountUp({ value }: { value: number }): ReactElement {
  const format = useFormat();
  const reducedMotion = useReducedMotion();
  const [counter] = useState(() => new Animated.Value(value));
  const [shown, setShown] = useState(value);
  const settled = shown === value;

  useEffect(() => {
    if (settled) return undefined;
    const listener = counter.addListener((frame) => setShown(Math.round(frame.value)));
    const counting = Animated.timing(counter, {
      toValue: value,
      duration: reducedMotion ? 0 : MOTION.fillMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    counting.start();
    return () => {
      counting.stop();
      counter.removeListener(listener);
    };
  }, [counter, reducedMotion, settled, value]);

  return <>{format.number(shown)}</>;
}
