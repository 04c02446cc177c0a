import type { RewardEvent } from '@loyalty/shared/contracts/events';
import { SECOND_MS, windowCovers } from '@loyalty/shared/rules/time';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { QueryState } from '@/components/feedback/QueryState';
import { Button, EmptyState, IconButton, PagedList, Row, Screen, Text } from '@/components/ui';
import { useServerNow } from '@/hooks/api/server-now';
import { useOwnedEvents } from '@/hooks/events/managing';
import { useFormat, useT } from '@/i18n';
import { useWorkplace } from '@/stores/mode';
import { EventCard } from './EventCard';
import { EventSheet } from './EventSheet';
import { WithdrawSheet, type Withdrawal } from './WithdrawSheet';

export function ManageEvents(): ReactElement {
  const t = useT();
  const format = useFormat();
  const { businessId, workplace } = useWorkplace();
  const timeZone = workplace.branches[0]?.timeZone ?? 'UTC';
  const events = useOwnedEvents(businessId);
  const now = useServerNow(SECOND_MS);
  const [editing, setEditing] = useState<{ event?: RewardEvent } | null>(null);
  const [withdrawal, setWithdrawal] = useState<Withdrawal | null>(null);

  function renderEvent(event: RewardEvent): ReactElement {
    const { title } = event;
    return (
      <EventCard event={event} now={now} timeZone={timeZone}>
        <Row wrap justify="space-between">
          <Text variant="label" tabular>
            {t('events.claimed', { total: event.slotsClaimed })}
          </Text>
          <Row gap="xs">
            {windowCovers(event, now) && (
              <Button
                small
                variant="soft"
                label={t('events.end.action')}
                onPress={() => setWithdrawal({ event, how: 'end' })}
              />
            )}
            <IconButton
              icon={Pencil}
              label={t('events.editNamed', { title })}
              onPress={() => setEditing({ event })}
            />
            <IconButton
              icon={Trash}
              label={t('events.deleteNamed', { title })}
              onPress={() => setWithdrawal({ event, how: 'delete' })}
            />
          </Row>
        </Row>
      </EventCard>
    );
  }

  return (
    <Screen
      scroll={false}
      back="/programme"
      title={t('events.title')}
      footer={<Button icon={Plus} label={t('events.form.new')} onPress={() => setEditing({})} />}
    >
      <PagedList
        items={events.data ?? []}
        keyOf={(event) => event.id}
        renderItem={renderEvent}
        paging={events}
        extraData={now}
        header={
          format.time(now, timeZone) === format.time(now) ? undefined : (
            <Text variant="caption" tone="muted">
              {t('common.form.inTimeZone', { zone: timeZone.replaceAll('_', ' ') })}
            </Text>
          )
        }
        empty={
          <QueryState query={events}>
            {() => (
              <EmptyState icon={Zap} tone="event" title={t('events.empty')} hint={t('events.emptyHint')} />
            )}
          </QueryState>
        }
      />
      {editing && (
        <EventSheet
          {...editing}
          businessId={businessId}
          timeZone={timeZone}
          onClose={() => setEditing(null)}
        />
      )}
      {withdrawal && <WithdrawSheet {...withdrawal} onClose={() => setWithdrawal(null)} />}
    </Screen>
  );
}
