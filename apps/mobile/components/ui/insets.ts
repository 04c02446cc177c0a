import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The side padding around a component, which scrolling rows and lists reach across so that nothing is cut short. */
export const GutterContext = createContext(0);

/** How much of the screen's bottom lies under the tab bar or the home bar. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) ?? bottom;
}
