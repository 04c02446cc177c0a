import { useEffect, useState } from 'react';
import {
  Animated,
  Easing,
  PanResponder,
  useWindowDimensions,
  type GestureResponderHandlers,
} from 'react-native';
import { MOTION } from '@/theme';
import { NATIVE_DRIVER, useReducedMotion } from './motion';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 0.8;

interface SheetMotion {
  translateY: Animated.Value;
  scrimOpacity: Animated.AnimatedInterpolation<number>;
  /** For the part of the sheet by which it is dragged. */
  dragHandlers: GestureResponderHandlers;
}

function settle(translateY: Animated.Value): Animated.CompositeAnimation {
  return Animated.timing(translateY, {
    toValue: 0,
    duration: MOTION.enterMs,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: NATIVE_DRIVER,
  });
}

/** Slides a sheet in, and lets it be dragged down. It springs back, in case its owner keeps it open. */
export function useSheetMotion(onDraggedAway: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const reducedMotion = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(reducedMotion ? 0 : height));

  useEffect(() => {
    const entrance = settle(translateY);
    entrance.start();
    return entrance.stop;
  }, [translateY]);

  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_, { dy }) => translateY.setValue(Math.max(0, dy)),
    onPanResponderRelease: (_, { dy, vy }) => {
      settle(translateY).start();
      if (dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY) onDraggedAway();
    },
    onPanResponderTerminate: () => settle(translateY).start(),
  });

  const scrimOpacity = translateY.interpolate({
    inputRange: [0, height],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });
  return { translateY, scrimOpacity, dragHandlers: panHandlers };
}
