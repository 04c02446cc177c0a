import type { User } from '@loyalty/shared/contracts/auth';
import { formatShortCode } from '@loyalty/shared/rules/codes';
import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, CodeText, Column, Direction, QrCode, Text } from '@/components/ui';
import { ToastHost } from '@/components/ui/ToastHost';
import { useT } from '@/i18n';
import { useScreenGlow } from '@/services/device/screen-glow';
import { makeStyles, ThemeScope } from '@/theme';

const LARGEST_QR = 520;

export function FullScreenQr({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  useScreenGlow(true);
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      aria-label={t('balances.id.qr')}
      onRequestClose={onClose}
    >
      <ThemeScope scheme="light">
        <Direction style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <Column fill gap="sm" justify="center">
            <Text variant="title" align="center" numberOfLines={2} style={styles.inset}>
              {user.displayName}
            </Text>
            <QrCode
              value={user.qrToken}
              size={Math.min(width, height * 0.55, LARGEST_QR)}
              label={t('balances.id.qr')}
            />
            <CodeText variant="title">{formatShortCode(user.shortCode)}</CodeText>
            <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          </Column>
          <Button variant="soft" label={t('common.done')} onPress={onClose} style={styles.inset} />
          <ToastHost />
        </Direction>
      </ThemeScope>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  page: { flex: 1, backgroundColor: colors.white },
  inset: { margin: space.lg },
}));
