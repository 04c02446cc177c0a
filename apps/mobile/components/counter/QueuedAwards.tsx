import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, ListRow, Row, SectionHeader, showToast, Text } from '@/components/ui';
import { useQueuedEntries } from '@/hooks/counter/queue';
import { useFormat, useT } from '@/i18n';
import { awardQueue, dismissFailure } from '@/services/counter/device-queue';
import type { QueueEntry } from '@/services/award-queue/entries';

/** A day offline may queue a thousand awards. The badge counts them all. */
const MAX_ROWS = 30;

function QueuedRow({ entry }: { entry: QueueEntry }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { note, failure, request } = entry;
  const isUndo = entry.kind === 'undo';
  const notStored = (): void => void showToast(t('counter.notStored'), { tone: 'error' });
  return (
    <ListRow
      divided
      icon={failure ? CircleAlert : CloudOff}
      tone={failure ? 'danger' : 'event'}
      title={note.customerName ?? t('counter.unverifiedCustomer')}
      subtitle={`${isUndo ? t('common.undo') : note.label} · ${format.time(request.occurredAt)}`}
      trailing={
        <Text variant="label" tone="muted" tabular>
          {format.signed(isUndo ? -note.points : note.points)}
        </Text>
      }
    >
      <Text variant="caption" weight="medium" tone={failure ? 'danger' : 'event'}>
        {failure?.message ?? t('counter.pending')}
      </Text>
      {failure && (
        <Row gap="sm" wrap>
          <Button
            small
            variant="soft"
            label={t('common.retry')}
            onPress={() => void awardQueue.retry(request.id).catch(notStored)}
          />
          <Button
            small
            variant="ghost"
            label={t('counter.dismiss')}
            onPress={() => void dismissFailure(entry).catch(notStored)}
          />
        </Row>
      )}
    </ListRow>
  );
}

/** Failures first, then the newest of what is pending. */
export function QueuedAwards(): ReactElement | null {
  const t = useT();
  const entries = useQueuedEntries();
  if (entries.length === 0) return null;
  const rows = [
    ...entries.filter(({ failure }) => failure),
    ...entries.filter(({ failure }) => !failure).reverse(),
  ];
  return (
    <>
      <SectionHeader title={t('counter.notSynced')} />
      <View>
        {rows.slice(0, MAX_ROWS).map((entry) => (
          <QueuedRow key={entry.request.id} entry={entry} />
        ))}
      </View>
    </>
  );
}
