import { BlurView } from 'expo-blur';
import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useContext, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { TabButton, type Tab } from './TabButton';

interface TabBarProps extends BottomTabBarProps {
  /** In order. A route that is not listed gets no button. */
  tabs: readonly Tab[];
}

/** Floats over the screens, which keep clear of it through `useBottomInset`. */
export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactElement {
  const { scheme, space } = useTheme();
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const focusedName = state.routes[state.index]?.name;

  function open(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== focusedName && !event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      role="navigation"
      style={styles.dock}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <View style={styles.bar}>
        <View style={styles.backdrop}>
          {Platform.OS !== 'android' && (
            <BlurView intensity={60} tint={scheme} style={StyleSheet.absoluteFill} />
          )}
          <View style={styles.glass} />
        </View>
        <View role="tablist" style={[styles.tabs, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
          {tabs.map((tab) => (
            <TabButton
              key={tab.name}
              tab={tab}
              focused={tab.name === focusedName}
              onPress={() => open(tab.name)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, size, space }) => {
  const corners = { borderTopStartRadius: radius.xl, borderTopEndRadius: radius.xl };
  return {
    dock: {
      position: 'absolute',
      bottom: 0,
      start: 0,
      end: 0,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    bar: { ...corners, width: '100%', maxWidth: size.column, boxShadow: shadow.bar },
    backdrop: { ...StyleSheet.absoluteFill, ...corners, overflow: 'hidden' },
    // Android blurs only by redrawing the screen beneath, which a map or a camera cannot afford.
    glass: { flex: 1, backgroundColor: Platform.OS === 'android' ? colors.card : colors.glass },
    tabs: { flexDirection: 'row', paddingHorizontal: space.xs },
  };
});
