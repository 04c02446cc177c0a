import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '@/theme';
import { BackButton } from './BackButton';
import { GutterContext, useBottomInset } from './insets';
import { Text } from './Text';

interface ScreenProps {
  /** Large on a tab, and beside the arrow when there is `back`. */
  title?: string;
  /** A path is where to go when there is no history. */
  back?: boolean | Href;
  actions?: ReactNode;
  /** False when the content scrolls by itself, as `PagedList` does; it then keeps clear with `useBottomInset`. */
  scroll?: boolean;
  /** The content starts under the status bar and has no gutters: a cover, a camera, a map. */
  bleed?: boolean;
  /** The content fills a wide window instead of a centred column. */
  wide?: boolean;
  /** Stays in view above the keyboard and the tab bar. */
  footer?: ReactNode;
  onRefresh?: () => void;
  refreshing?: boolean;
  children?: ReactNode;
}

export function Screen({
  title,
  back,
  actions,
  scroll = true,
  bleed,
  wide,
  footer,
  onRefresh,
  refreshing = false,
  children,
}: ScreenProps): ReactElement {
  const { colors, space } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = { paddingBottom: useBottomInset() + space.lg };
  const hasHeader = Boolean(title || back || actions);
  const column = [!wide && styles.column, !bleed && styles.gutters];
  const body = [column, styles.body, !bleed && { paddingTop: hasHeader ? space.xs : space.lg }];

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[
        styles.screen,
        !bleed && { paddingTop: insets.top },
        !wide && { paddingHorizontal: Math.max(insets.left, insets.right) },
      ]}
    >
      <GutterContext value={bleed ? 0 : space.gutter}>
        {hasHeader && (
          <View style={[column, styles.header]}>
            {back ? <BackButton fallback={back === true ? undefined : back} /> : null}
            <View style={styles.fill}>
              {title ? (
                <Text
                  level={1}
                  variant={back ? 'heading' : 'largeTitle'}
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.5}
                >
                  {title}
                </Text>
              ) : null}
            </View>
            {actions}
          </View>
        )}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={refreshing}
                  onRefresh={onRefresh}
                  tintColor={colors.primary}
                  colors={[colors.brand]}
                />
              )
            }
            contentContainerStyle={[body, styles.grow, footer ? { paddingBottom: space.lg } : bottom]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[body, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={[styles.column, styles.gutters, styles.footer, bottom]}>{footer}</View> : null}
      </GutterContext>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  gutters: { paddingHorizontal: space.gutter },
  header: {
    minHeight: size.target + 2 * space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  body: { gap: space.gap },
  footer: { gap: space.sm, paddingTop: space.md },
}));
