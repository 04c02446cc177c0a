import { deleteEvent, endEvent, listEvents, type RewardEvent } from '@loyalty/shared/contracts/events';
import type { ReactElement } from 'react';
import { messageOf } from '@/components/feedback/messageOf';
import { ConfirmSheet } from '@/components/ui';
import { useApiMutation } from '@/hooks/api/mutations';
import { useT } from '@/i18n';

const ROUTES = { end: endEvent, delete: deleteEvent };

export interface Withdrawal {
  event: RewardEvent;
  how: keyof typeof ROUTES;
}

export function WithdrawSheet({ event, how, onClose }: Withdrawal & { onClose: () => void }): ReactElement {
  const t = useT();
  const { mutate, isPending, error } = useApiMutation(ROUTES[how], {
    invalidates: [listEvents],
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      visible
      destructive
      title={t(`events.${how}.question`, { title: event.title })}
      message={t(`events.${how}.effect`)}
      confirmLabel={t(`events.${how}.action`)}
      loading={isPending}
      error={error && messageOf(error, t)}
      onConfirm={() => mutate({ params: { businessId: event.businessId, eventId: event.id } })}
      onClose={onClose}
    />
  );
}
