import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, ThemeScope, useTheme } from '@/theme';
import { useAnnouncement } from './announce';
import { Button } from './Button';
import { FadeUp } from './FadeUp';
import { Icon } from './Icon';
import { Text } from './Text';
import { addToastHost, dismissToast, useToasts, type Toast } from './toast';

const LOOKS = {
  success: { icon: CircleCheck, tone: 'ready' },
  error: { icon: CircleAlert, tone: 'danger' },
  info: { icon: Info, tone: 'primary' },
} as const;

const GLANCE_MS = 4000;
const READING_MS = 8000;

function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const { message, tone = 'success', action } = toast;
  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(dismissToast, action || tone === 'error' ? READING_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [action, tone]);
  return (
    <FadeUp style={[styles.toast, action ? styles.touchable : styles.untouchable]}>
      <Icon {...LOOKS[tone]} />
      <Text weight="medium" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          small
          variant="ghost"
          label={action.label}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        />
      )}
    </FadeUp>
  );
}

/** At the top, where it covers neither the keyboard nor the buttons under the thumb. */
export function ToastHost(): ReactElement {
  const host = useId();
  const { space } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useToasts((state) => (state.hosts.at(-1) === host ? state.toast : null));
  useEffect(() => addToastHost(host), [host]);
  return (
    <View aria-live="polite" style={[styles.host, { top: top + space.sm }]}>
      <ThemeScope scheme="dark">{toast && <ToastCard key={toast.id} toast={toast} />}</ThemeScope>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, size, space }) => ({
  host: {
    position: 'absolute',
    start: space.gutter,
    end: space.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: size.target + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  touchable: { paddingEnd: space.xs },
  untouchable: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: space.md },
}));
