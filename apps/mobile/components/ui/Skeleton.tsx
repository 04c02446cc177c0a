import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type DimensionValue } from 'react-native';
import { useT } from '@/i18n';
import { useTheme } from '@/theme';
import { Card } from './Card';
import { Column, Row } from './layout';
import { NATIVE_DRIVER, useReducedMotion } from './motion';

const PULSE_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height = 14, radius = 8 }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const reducedMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (reducedMotion) return undefined;
    const fade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_MS,
        isInteraction: false,
        useNativeDriver: NATIVE_DRIVER,
      });
    const pulse = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
    pulse.start();
    return pulse.stop;
  }, [opacity, reducedMotion]);
  return (
    <Animated.View
      aria-hidden
      style={{ width, height, borderRadius: radius, backgroundColor: colors.line, opacity }}
    />
  );
}

/** The shape of a list of cards, each with a tile and two lines. */
export function SkeletonList({ rows = 3 }: { rows?: number }): ReactElement {
  const t = useT();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          <Row>
            <Skeleton width={48} height={48} radius={14} />
            <Column fill gap="sm">
              <Skeleton width="55%" />
              <Skeleton width="85%" height={10} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
