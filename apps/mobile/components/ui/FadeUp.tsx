import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { MOTION } from '@/theme';
import { NATIVE_DRIVER, useReducedMotion } from './motion';

/** Content that arrives: it fades in while rising a little. */
export function FadeUp({ style, ...rest }: ViewProps): ReactElement {
  const reducedMotion = useReducedMotion();
  const [shown] = useState(() => new Animated.Value(reducedMotion ? 1 : 0));
  useEffect(() => {
    const entrance = Animated.timing(shown, {
      toValue: 1,
      duration: MOTION.enterMs,
      useNativeDriver: NATIVE_DRIVER,
    });
    entrance.start();
    return entrance.stop;
  }, [shown]);
  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [12, 0] });
  return <Animated.View {...rest} style={[style, { opacity: shown, transform: [{ translateY }] }]} />;
}
