import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { QueryState } from '@/components/feedback/QueryState';
import { Button, EmptyState, ListRow, SectionHeader, Text } from '@/components/ui';
import { useTodaysAwards } from '@/hooks/counter/queries';
import { useFormat, useT } from '@/i18n';

export function TodaysAwards({ branchId }: { branchId: string }): ReactElement {
  const t = useT();
  const format = useFormat();
  const today = useTodaysAwards(branchId);
  return (
    <>
      <SectionHeader title={t('counter.today')} />
      <QueryState query={today}>
        {(awards) => (
          <View>
            {awards.length === 0 && (
              <EmptyState icon={ScanLine} title={t('counter.noneToday')} hint={t('counter.noneTodayHint')} />
            )}
            {awards.map(({ id, customer, label, occurredAt, operatorName, points, undone }) => (
              <ListRow
                key={id}
                divided
                testID="todays-award"
                icon={undone ? Undo2 : Plus}
                tone={undone ? 'neutral' : 'ready'}
                title={customer.displayName}
                subtitle={`${label} · ${format.time(occurredAt)} · ${operatorName}`}
                trailing={
                  <Text variant="label" tone={undone ? 'muted' : 'ready'} tabular>
                    {undone ? t('counter.undone') : format.signed(points)}
                  </Text>
                }
              />
            ))}
          </View>
        )}
      </QueryState>
      {today.hasNextPage && (
        <Button
          variant="soft"
          label={t('counter.earlier')}
          loading={today.isFetchingNextPage}
          onPress={today.loadMore}
        />
      )}
    </>
  );
}
