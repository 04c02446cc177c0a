import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from '@/components/ui';
import { NATIVE_DRIVER } from '@/components/ui/motion';
import { useCelebration } from '@/stores/balances';
import { makeStyles, useTheme } from '@/theme';

const FALL_MS = 1600;
const INKS = ['gold', 'ready', 'primary', 'eventFill'] as const;

/** Multiples of irrational numbers scatter evenly without looking like a pattern. */
const PIECES = Array.from({ length: 28 }, (_, index) => ({
  across: (index * 0.618) % 1,
  depth: 0.35 + ((index * 0.414) % 0.5),
  turn: `${(index % 2 === 0 ? 1 : -1) * (240 + index * 20)}deg`,
  ink: INKS[index % INKS.length] ?? 'gold',
}));

function Fall(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [time] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const fall = Animated.timing(time, {
      toValue: 1,
      duration: FALL_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: NATIVE_DRIVER,
    });
    fall.start(() => useCelebration.setState({ running: false }));
    return fall.stop;
  }, [time]);
  const opacity = time.interpolate({ inputRange: [0, 0.8, 1], outputRange: [1, 1, 0] });

  return (
    <View aria-hidden style={styles.sky}>
      {PIECES.map(({ across, depth, turn, ink }) => (
        <Animated.View
          key={turn}
          style={[
            styles.piece,
            {
              start: across * width,
              backgroundColor: colors[ink],
              opacity,
              transform: [
                { translateY: time.interpolate({ inputRange: [0, 1], outputRange: [0, depth * height] }) },
                { rotate: time.interpolate({ inputRange: [0, 1], outputRange: ['0deg', turn] }) },
              ],
            },
          ]}
        />
      ))}
    </View>
  );
}

/** Falls over the screen at a new reward or tier, and never takes a tap. */
export function Confetti(): ReactElement | null {
  const running = useCelebration((state) => state.running);
  const reducedMotion = useReducedMotion();
  return running && !reducedMotion ? <Fall /> : null;
}

const useStyles = makeStyles(() => ({
  sky: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: -16, width: 8, height: 14, borderRadius: 2 },
}));
