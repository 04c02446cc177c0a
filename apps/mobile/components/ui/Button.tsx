import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { makeStyles, useTheme, type Colors } from '@/theme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  soft: { fill: 'primaryWash', ink: 'primary' },
  ready: { fill: 'ready', ink: 'onReady' },
  danger: { fill: 'danger', ink: 'onDanger' },
  ghost: { fill: 'transparent', ink: 'primary' },
  dangerGhost: { fill: 'transparent', ink: 'danger' },
} as const satisfies Record<string, { fill: keyof Colors; ink: keyof Colors }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  /** For a button inside a row or a card. */
  small?: boolean;
  icon?: IconSource;
  /** Shows a spinner and ignores further presses. */
  loading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  small,
  icon,
  loading,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fill, ink } = VARIANTS[variant];
  const color = colors[disabled ? 'neutral' : ink];
  const backgroundColor = colors[disabled && fill !== 'transparent' ? 'neutralWash' : fill];
  return (
    <Touchable
      {...rest}
      disabled={Boolean(disabled || loading)}
      aria-busy={loading}
      style={[styles.button, small && styles.small, { backgroundColor }, style]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon icon={icon} size={18} color={color} />
      )}
      <Text
        variant={small && disabled ? 'caption' : 'label'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  button: {
    minHeight: size.control,
    minWidth: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  small: {
    minHeight: size.target,
    paddingHorizontal: space.md + 2,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
}));
