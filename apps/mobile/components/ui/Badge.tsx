import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, useTheme, type Tint, type Tone } from '@/theme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface BadgeProps extends Omit<ViewProps, 'children'> {
  label: string;
  /** `live` is the solid amber of a running event. */
  tone?: Tone | 'live';
  tint?: Tint;
  icon?: IconSource;
}

export function Badge({ label, tone = 'primary', tint, icon, ...rest }: BadgeProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const { ink, wash } =
    tint ??
    (tone === 'live' ? { ink: theme.colors.onEventFill, wash: theme.colors.eventFill } : theme.tint(tone));
  // The outer row keeps the pill at its own width in a column, and lets a row centre it.
  return (
    <View {...rest} style={[styles.frame, rest.style]}>
      <View style={[styles.badge, { backgroundColor: wash }]}>
        {icon && <Icon icon={icon} size={14} color={ink} />}
        <Text variant="caption" weight="semibold" color={ink} tabular style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  frame: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
}));
