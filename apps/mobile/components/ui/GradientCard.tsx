import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { BRAND_GRADIENT, makeStyles } from '@/theme';
import { Touchable } from './Touchable';

/** Fills its parent with the brand's gradient, behind the parent's other children. */
export function GradientFill(): ReactElement {
  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      locations={[0, 0.6, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface GradientCardProps extends ViewProps {
  /** A banner, with a list card's corners and padding. */
  compact?: boolean;
  onPress?: () => void;
}

/** Text on it takes the tone `onGradient` or `onGradientMuted`. */
export function GradientCard({
  compact,
  onPress,
  style,
  children,
  ...rest
}: GradientCardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.card, compact && styles.compact, style];
  const content = (
    <>
      <GradientFill />
      {children}
    </>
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

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    backgroundColor: colors.brand,
    borderRadius: radius.xl,
    padding: space.lg,
    gap: space.gap,
    overflow: 'hidden',
  },
  compact: { borderRadius: radius.lg, paddingVertical: space.md + 2 },
}));
