import { createCampaign, type Campaign, type NewCampaign } from '@loyalty/shared/contracts/campaigns';
import { DAY_MS, MINUTE_MS, toMillis } from '@loyalty/shared/rules/time';
import { useState, type ReactElement } from 'react';
import { RequestError } from '@/components/feedback/RequestError';
import { Button, ChoiceField, DateTimeField, NumberField, Sheet } from '@/components/ui';
import { useContractForm } from '@/hooks/forms/contract-form';
import { useDeleteCampaign, useSaveCampaign } from '@/hooks/programme/campaigns';
import { useT } from '@/i18n';
import { serverNow } from '@/services/api/server-clock';
import { useWorkplace } from '@/stores/mode';
import { DeleteButton } from './DeleteButton';

function doublePointsForADay(): NewCampaign {
  const start = Math.floor(toMillis(serverNow()) / MINUTE_MS) * MINUTE_MS;
  return {
    multiplier: 2,
    startsAt: new Date(start).toISOString(),
    endsAt: new Date(start + DAY_MS).toISOString(),
    branchIds: [],
  };
}

export function CampaignSheet({
  campaign,
  onClose,
}: {
  campaign?: Campaign;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const { businessId, workplace, branch } = useWorkplace();
  const { timeZone } = workplace.branches[0] ?? branch;
  const saveCampaign = useSaveCampaign(businessId, campaign?.id);
  const deletion = useDeleteCampaign();
  const [suggested] = useState(doublePointsForADay);
  const form = useContractForm(createCampaign.body, campaign ?? suggested);
  const { control } = form;
  const save = form.submit(async (body) => {
    await saveCampaign(body);
    onClose();
  });
  return (
    <Sheet
      visible
      title={t(campaign ? 'programme.campaigns.edit' : 'programme.campaigns.add')}
      dirty={form.unsaved}
      onClose={onClose}
      footer={<Button label={t('common.save')} loading={form.submitting} onPress={save} />}
    >
      <NumberField
        control={control}
        name="multiplier"
        decimals={2}
        unit="×"
        label={t('programme.campaigns.multiplier')}
        hint={t('programme.campaigns.multiplierHint')}
      />
      <DateTimeField
        control={control}
        name="startsAt"
        timeZone={timeZone}
        label={t('programme.campaigns.starts')}
      />
      <DateTimeField
        control={control}
        name="endsAt"
        timeZone={timeZone}
        label={t('programme.campaigns.ends')}
      />
      {workplace.branches.length > 1 && (
        <ChoiceField
          multiple
          control={control}
          name="branchIds"
          label={t('business.branches')}
          hint={t('programme.campaigns.branchesHint')}
          options={workplace.branches.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <RequestError error={form.error} onLeave={onClose} />
      {campaign && (
        <DeleteButton
          label={t('programme.campaigns.delete')}
          deletion={deletion}
          onConfirm={() =>
            deletion.mutate({ params: { businessId, campaignId: campaign.id } }, { onSuccess: onClose })
          }
        />
      )}
    </Sheet>
  );
}
