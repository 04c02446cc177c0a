import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, useTheme, type Tone } from '@/theme';
import { GutterContext } from './insets';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  tone?: Tone;
  /** The violet edge of a balance card. */
  striped?: boolean;
  /** For a card of `ListRow`s, which bring their own height. */
  list?: boolean;
  /** A card that is pressed must hold no other button. */
  onPress?: () => void;
}

export function Card({ tone, striped, list, onPress, style, children, ...rest }: CardProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const look = [
    styles.card,
    list && styles.list,
    tone ? { backgroundColor: theme.tint(tone).wash } : styles.raised,
    style,
  ];
  const content = (
    <GutterContext value={theme.space.lg}>
      {striped && (
        <View style={styles.stripeFrame}>
          <View style={styles.stripe} />
        </View>
      )}
      {children}
    </GutterContext>
  );
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={look}>
      {content}
    </Touchable>
  ) : (
    <View {...rest} style={look}>
      {content}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  card: { borderRadius: radius.lg, padding: space.lg, gap: space.gap },
  raised: { backgroundColor: colors.card, boxShadow: shadow.card },
  list: { paddingVertical: space.xs, gap: 0 },
  stripeFrame: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.lg,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  stripe: { flex: 1, width: 4, backgroundColor: colors.brand },
}));
