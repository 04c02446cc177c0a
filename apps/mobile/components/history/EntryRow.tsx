import type { EntryKind } from '@loyalty/shared/contracts/balances';
import Archive from 'lucide-react-native/icons/archive';
import Gift from 'lucide-react-native/icons/gift';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, ListRow, SectionHeader, Text, type IconSource } from '@/components/ui';
import { useFormat, useT } from '@/i18n';
import type { HistoryRow } from '@/services/balances/history-rows';
import { makeStyles, type Tone } from '@/theme';
import { describeEntry } from './wording';

const LOOKS: Record<EntryKind, { icon: IconSource; tone: Tone }> = {
  award: { icon: Plus, tone: 'ready' },
  redemption: { icon: Gift, tone: 'primary' },
  undo: { icon: Undo2, tone: 'neutral' },
  correction: { icon: Pencil, tone: 'event' },
  closing: { icon: Archive, tone: 'neutral' },
};

/** Each row draws its own slice of the day's card, so that a day of any length is recycled row by row. */
export function EntryRow({ entry, opensDay, closesDay }: HistoryRow): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const { title, detail } = describeEntry(entry, t, format);
  const amounts = (
    <Column gap="xxs" align="flex-end">
      <Text variant="label" tone={entry.points > 0 ? 'ready' : 'text'} tabular>
        {format.signed(entry.points)}
      </Text>
      <Text
        variant="caption"
        tone="muted"
        tabular
        accessibilityLabel={t('balances.history.balanceAfter', { points: entry.balanceAfter })}
      >
        {format.number(entry.balanceAfter)}
      </Text>
    </Column>
  );
  return (
    <Column gap="sm">
      {opensDay && <SectionHeader quiet title={format.dayHeading(entry.occurredAt)} />}
      <View style={[styles.slice, opensDay && styles.first, closesDay && styles.last]}>
        <ListRow
          testID="history-entry"
          {...LOOKS[entry.kind]}
          title={title}
          subtitle={detail}
          divided={!opensDay}
          trailing={amounts}
        />
      </View>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  slice: {
    paddingHorizontal: space.lg,
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderStartWidth: 1,
    borderEndWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopStartRadius: radius.lg, borderTopEndRadius: radius.lg },
  last: {
    marginBottom: space.gap,
    borderBottomWidth: 1,
    borderBottomStartRadius: radius.lg,
    borderBottomEndRadius: radius.lg,
  },
}));
