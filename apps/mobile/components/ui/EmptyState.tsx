import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, type Tone } from '@/theme';
import { Button, type ButtonProps } from './Button';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconSource;
  tone?: Tone;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, hint, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Text variant="heading" align="center" style={styles.apart}>
        {title}
      </Text>
      {hint ? (
        <Text tone="muted" align="center">
          {hint}
        </Text>
      ) : null}
      {action && <Button small variant="soft" {...action} style={styles.apart} />}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  state: { alignItems: 'center', gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.xl },
  apart: { marginTop: space.md },
}));
