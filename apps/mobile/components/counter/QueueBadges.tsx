import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui';
import { useQueuedEntries } from '@/hooks/counter/queue';
import { useT } from '@/i18n';

export function QueueBadges(): ReactElement {
  const t = useT();
  const entries = useQueuedEntries();
  const failed = entries.filter((entry) => entry.failure).length;
  const pending = entries.length - failed;
  return (
    <>
      {failed > 0 && (
        <Badge tone="danger" icon={CircleAlert} label={t('counter.failedCount', { total: failed })} />
      )}
      {pending > 0 && (
        <Badge tone="event" icon={CloudOff} label={t('counter.pendingCount', { total: pending })} />
      )}
    </>
  );
}
