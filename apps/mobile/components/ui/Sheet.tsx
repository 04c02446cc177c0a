import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '@/i18n';
import { makeStyles, useTheme } from '@/theme';
import { Button } from './Button';
import { Direction } from './Direction';
import { IconButton } from './IconButton';
import { GutterContext } from './insets';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { useSheetMotion } from './useSheetMotion';

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** The content draws its own heading, and the title only names the sheet for screen readers. */
  hideTitle?: boolean;
  /** Something was typed: closing asks first. */
  dirty?: boolean;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A modal bottom sheet. Its content is mounted only while it is visible. */
export function Sheet({ visible, ...sheet }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({
  onClose,
  title,
  hideTitle,
  dirty,
  footer,
  children,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const t = useT();
  const { space } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  const requestClose = (): void => (dirty ? setAsking(true) : onClose());
  const { translateY, scrimOpacity, dragHandlers } = useSheetMotion(requestClose);

  const discardQuestion = (
    <>
      <Text role="alert" variant="heading">
        {t('common.discardQuestion')}
      </Text>
      <Button variant="danger" label={t('common.discard')} onPress={onClose} />
      <Button variant="soft" label={t('common.keepEditing')} onPress={() => setAsking(false)} />
    </>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      <Direction style={styles.fill}>
        <Animated.View style={[styles.scrim, { opacity: scrimOpacity }]}>
          <Pressable aria-hidden tabIndex={-1} onPress={requestClose} style={styles.fill} />
        </Animated.View>
        <KeyboardAvoidingView behavior="padding" style={[styles.dock, { paddingTop: insets.top + space.xl }]}>
          <Animated.View
            onAccessibilityEscape={requestClose}
            style={[styles.sheet, { paddingBottom: insets.bottom + space.sm, transform: [{ translateY }] }]}
          >
            <View {...dragHandlers} style={styles.header}>
              <View style={styles.handle} />
              {!hideTitle && (
                <Text level={2} variant="subtitle" style={styles.title}>
                  {title}
                </Text>
              )}
            </View>
            <GutterContext value={space.gutter}>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                tabIndex={0}
                style={styles.scroller}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
              {(asking || Boolean(footer)) && (
                <View style={styles.content}>{asking ? discardQuestion : footer}</View>
              )}
            </GutterContext>
            <IconButton icon={X} label={t('common.close')} onPress={requestClose} style={styles.close} />
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastHost />
      </Direction>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  dock: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    borderTopStartRadius: radius.xl,
    borderTopEndRadius: radius.xl,
    backgroundColor: colors.card,
  },
  header: { paddingTop: space.sm, paddingBottom: space.sm, gap: space.md, userSelect: 'none' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  title: { marginStart: space.gutter, marginEnd: size.target + space.md },
  close: { position: 'absolute', top: space.md + 2, end: space.sm },
  scroller: { flexGrow: 0, outlineStyle: 'solid', outlineWidth: 0 },
  content: { gap: space.gap, paddingHorizontal: space.gutter, paddingVertical: space.sm },
}));
