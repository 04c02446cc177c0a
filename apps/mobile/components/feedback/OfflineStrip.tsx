import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, useAnnouncement } from '@/components/ui';
import { useT } from '@/i18n';
import { useOnline } from '@/stores/connection';
import { makeStyles } from '@/theme';

/** Says above its children that the API is out of reach. It pushes them down, so that it covers no control. */
export function OfflineStrip({ children }: { children: ReactNode }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const message = t('account.feedback.offline');
  useAnnouncement(online ? undefined : message);
  return (
    <View style={styles.fill}>
      {!online && (
        <View role="status" style={[styles.strip, { borderTopWidth: insets.top }]}>
          <Icon icon={WifiOff} size={14} tone="neutral" />
          <Text
            variant="caption"
            weight="medium"
            tone="neutral"
            maxFontSizeMultiplier={1.5}
            style={styles.text}
          >
            {message}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={online ? insets : { ...insets, top: 0 }}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  fill: { flex: 1 },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    backgroundColor: colors.neutralWash,
    borderTopColor: colors.neutralWash,
  },
  text: { flexShrink: 1 },
}));
