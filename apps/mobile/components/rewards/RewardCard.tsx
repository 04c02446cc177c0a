import type { ReactElement, ReactNode } from 'react';
import { Card, Column, IconTile, ProgressBar, Row, Text, Touchable, type IconSource } from '@/components/ui';
import { makeStyles, type Tone } from '@/theme';

interface RewardCardProps {
  icon: IconSource;
  tone: Tone;
  title: string;
  shopName?: string;
  caption: string;
  /** From 0 to 1. */
  progress?: number;
  note?: string;
  action?: ReactNode;
  onPress?: () => void;
}

/** The layout of a reward. With large text or a narrow phone, the action drops below the words. */
export function RewardCard({
  icon,
  tone,
  title,
  shopName,
  caption,
  progress,
  note,
  action,
  onPress,
}: RewardCardProps): ReactElement {
  const styles = useStyles();
  const summary = (
    <Row>
      <IconTile icon={icon} tone={tone} />
      <Column fill gap="xxs">
        <Text variant="label">{title}</Text>
        {shopName ? (
          <Text variant="caption" tone="muted">
            {shopName}
          </Text>
        ) : null}
        {progress !== undefined && <ProgressBar value={progress} />}
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
        {note ? (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {note}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
  return (
    <Card style={styles.card}>
      <Row wrap gap="sm" justify="flex-end">
        {onPress ? (
          <Touchable onPress={onPress} style={styles.summary}>
            {summary}
          </Touchable>
        ) : (
          <Column style={styles.summary}>{summary}</Column>
        )}
        {action}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { padding: space.md + 2 },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
}));
