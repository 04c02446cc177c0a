import {
  createEvent,
  listEvents,
  updateEvent,
  type NewEvent,
  type RewardEvent,
} from '@loyalty/shared/contracts/events';
import { listRewards } from '@loyalty/shared/contracts/rewards';
import { MAX_EVENT_TITLE } from '@loyalty/shared/rules/events';
import { HOUR_MS, MINUTE_MS } from '@loyalty/shared/rules/time';
import { useState, type ReactElement } from 'react';
import { RequestError } from '@/components/feedback/RequestError';
import {
  Button,
  ChoiceField,
  DateTimeField,
  NumberField,
  Sheet,
  showToast,
  TextField,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/api/mutations';
import { useApiAll } from '@/hooks/api/queries';
import { useContractForm } from '@/hooks/forms/contract-form';
import { useT } from '@/i18n';
import { serverNow } from '@/services/api/server-clock';

interface EventSheetProps {
  businessId: string;
  timeZone: string;
  /** Absent for a new one. */
  event?: RewardEvent;
  onClose: () => void;
}

function draftOf(event?: RewardEvent): NewEvent {
  const thisMinute = Math.floor(serverNow() / MINUTE_MS) * MINUTE_MS;
  return {
    title: event?.title ?? '',
    startsAt: event?.startsAt ?? new Date(thisMinute).toISOString(),
    endsAt: event?.endsAt ?? new Date(thisMinute + 2 * HOUR_MS).toISOString(),
    slotCap: event?.slotCap ?? null,
    rewardId: event?.rewardId ?? null,
  };
}

export function EventSheet({ businessId, timeZone, event, onClose }: EventSheetProps): ReactElement {
  const t = useT();
  const { data: rewards = [] } = useApiAll(listRewards, { params: { businessId } });
  const create = useApiMutation(createEvent, { invalidates: [listEvents] });
  const update = useApiMutation(updateEvent, { invalidates: [listEvents] });
  const [draft] = useState(() => draftOf(event));
  const form = useContractForm(createEvent.body, draft);
  const { control } = form;
  const save = form.submit(async (body) => {
    if (event) await update.mutateAsync({ params: { businessId, eventId: event.id }, body });
    else await create.mutateAsync({ params: { businessId }, body });
    showToast(t('common.saved'));
    onClose();
  });
  return (
    <Sheet
      visible
      title={t(event ? 'events.form.edit' : 'events.form.new')}
      dirty={form.unsaved}
      onClose={onClose}
      footer={<Button label={t('common.save')} loading={form.submitting} onPress={save} />}
    >
      <TextField control={control} name="title" label={t('events.form.title')} limit={MAX_EVENT_TITLE} />
      <DateTimeField control={control} name="startsAt" label={t('events.form.starts')} timeZone={timeZone} />
      <DateTimeField control={control} name="endsAt" label={t('events.form.ends')} timeZone={timeZone} />
      <NumberField
        control={control}
        name="slotCap"
        label={t('events.form.slots')}
        hint={t('events.form.slotsHint')}
      />
      {rewards.length > 0 && (
        <ChoiceField
          control={control}
          name="rewardId"
          label={t('events.form.reward')}
          hint={t('events.form.rewardHint')}
          options={[
            { value: null, label: t('events.form.noReward') },
            ...rewards.map(({ id, title }) => ({ value: id, label: title })),
          ]}
        />
      )}
      <RequestError error={form.error} />
    </Sheet>
  );
}
