import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { useAnnouncement } from './announce';
import { Button } from './Button';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

const LOOKS = {
  info: { icon: Info, tone: 'primary' },
  success: { icon: CircleCheck, tone: 'ready' },
  warn: { icon: TriangleAlert, tone: 'event' },
  error: { icon: CircleAlert, tone: 'danger' },
} as const;

interface NoticeProps {
  tone?: keyof typeof LOOKS;
  title?: string;
  message: string;
  icon?: IconSource;
  action?: { label: string; onPress: () => void; loading?: boolean };
}

export function Notice({ tone = 'info', title, message, icon, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  const look = LOOKS[tone];
  const { ink, wash } = useTheme().tint(look.tone);
  const urgent = tone === 'error';
  useAnnouncement(urgent ? message : undefined);
  return (
    <View
      role={urgent ? 'alert' : 'status'}
      aria-live={urgent ? 'assertive' : 'polite'}
      style={[styles.notice, { backgroundColor: wash }, urgent && { borderColor: ink }]}
    >
      <Icon icon={icon ?? look.icon} color={ink} />
      <View style={styles.texts}>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant={title ? 'caption' : 'body'}>{message}</Text>
        {action && <Button small {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  texts: { flex: 1, gap: space.xxs },
  action: { alignSelf: 'flex-start', marginTop: space.sm },
}));
