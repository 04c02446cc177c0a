import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { haptics } from '@/services/device/haptics';
import { MOTION } from '@/theme';
import { NATIVE_DRIVER, useReducedMotion } from './motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress?: () => void;
  haptic?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Whatever can be tapped: it dims and springs under the thumb, or only dims with reduced motion. */
export function Touchable({
  onPress,
  haptic = false,
  role = 'button',
  style,
  ...rest
}: TouchableProps): ReactElement {
  const reducedMotion = useReducedMotion();
  const [pressed] = useState(() => new Animated.Value(0));

  function springTo(toValue: number): void {
    Animated.spring(pressed, { toValue, speed: 40, bounciness: 6, useNativeDriver: NATIVE_DRIVER }).start();
  }

  function press(): void {
    if (haptic) haptics.tap();
    onPress?.();
  }

  // react-native-web answers the space bar only on buttons, but people expect it on switches and choices.
  function pressOnSpace(event: { nativeEvent: { key: string }; preventDefault: () => void }): void {
    if (event.nativeEvent.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    press();
  }

  const opacity = pressed.interpolate({ inputRange: [0, 1], outputRange: [1, 0.85], extrapolate: 'clamp' });
  const scale = pressed.interpolate({
    inputRange: [0, 1],
    outputRange: [1, reducedMotion ? 1 : MOTION.pressedScale],
  });
  return (
    <AnimatedPressable
      role={role}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace })}
      {...rest}
      onPress={press}
      onPressIn={() => springTo(1)}
      onPressOut={() => springTo(0)}
      style={[style, { opacity, transform: [{ scale }] }]}
    />
  );
}
