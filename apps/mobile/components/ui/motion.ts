import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

export const NATIVE_DRIVER = Platform.OS !== 'web';

const useMotionSetting = create(() => ({ reduced: false }));

/** Returns the function that stops following. */
export function followMotionSetting(): () => void {
  const apply = (reduced: boolean): void => useMotionSetting.setState({ reduced });
  void AccessibilityInfo.isReduceMotionEnabled().then(apply);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', apply);
  return () => subscription.remove();
}

export function useReducedMotion(): boolean {
  return useMotionSetting((state) => state.reduced);
}
