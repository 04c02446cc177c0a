import { REWARD_ICONS, rewardDraft, type OwnedReward } from '@loyalty/shared/contracts/rewards';
import { TIERS } from '@loyalty/shared/rules/tiers';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { RequestError } from '@/components/feedback/RequestError';
import { RewardCard } from '@/components/rewards/RewardCard';
import { REWARD_GLYPHS } from '@/components/rewards/rewardGlyphs';
import {
  Button,
  ChoiceField,
  ConfirmSheet,
  Field,
  NumberField,
  Sheet,
  showToast,
  SwitchField,
  TextField,
  TierBadge,
} from '@/components/ui';
import { useContractForm } from '@/hooks/forms/contract-form';
import { useDeleteReward, useSaveReward, type Bracket } from '@/hooks/rewards/managing';
import { useT } from '@/i18n';

interface RewardEditorProps {
  businessId: string;
  /** A saved reward, a suggestion, or nothing. */
  start: Partial<OwnedReward>;
  typical: Bracket | undefined;
  onClose: () => void;
}

const BLANK = {
  title: '',
  costPoints: 100,
  description: '',
  terms: '',
  icon: 'gift',
  minTier: 'bronze',
  active: true,
} as const;

export function RewardEditor({ businessId, start, typical, onClose }: RewardEditorProps): ReactElement {
  const t = useT();
  const rewardId = start.id;
  const form = useContractForm(rewardDraft, { ...BLANK, ...start });
  const { control } = form;
  const { title, costPoints, description, icon, minTier } = useWatch({ control });
  const saveReward = useSaveReward(businessId, rewardId);
  const remove = useDeleteReward();
  const [deleting, setDeleting] = useState(false);
  const save = form.submit(async (body) => {
    await saveReward(body);
    onClose();
    showToast(t('common.saved'));
  });
  const purchases =
    typical && costPoints && costPoints > 0
      ? t('rewards.manage.purchases', {
          count: Math.ceil(costPoints / typical.basePoints),
          bracket: typical.label,
        })
      : undefined;

  return (
    <Sheet
      visible
      title={t(rewardId ? 'rewards.manage.edit' : 'rewards.manage.add')}
      dirty={form.unsaved}
      onClose={onClose}
      footer={
        <>
          <RequestError error={form.error} onLeave={onClose} />
          <Button label={t('common.save')} loading={form.submitting} onPress={save} />
        </>
      }
    >
      <Field label={t('rewards.manage.preview')}>
        <RewardCard
          icon={REWARD_GLYPHS[icon ?? BLANK.icon]}
          tone="ready"
          title={title?.trim() || t('rewards.manage.untitled')}
          caption={t('common.pts', { count: costPoints || 0 })}
          note={description}
          action={minTier && minTier !== 'bronze' && <TierBadge tier={minTier} show="only" />}
        />
      </Field>
      <TextField control={control} name="title" label={t('rewards.manage.name')} />
      <NumberField control={control} name="costPoints" label={t('rewards.manage.cost')} hint={purchases} />
      <ChoiceField
        control={control}
        name="minTier"
        label={t('rewards.manage.minTier')}
        options={TIERS.map((value) => ({
          value,
          label: value === 'bronze' ? t('rewards.manage.everyone') : t(`common.tiers.${value}`),
        }))}
      />
      <SwitchField
        control={control}
        name="active"
        label={t('rewards.manage.active')}
        hint={t('rewards.manage.activeHint')}
      />
      <ChoiceField
        control={control}
        name="icon"
        label={t('rewards.manage.icon')}
        options={REWARD_ICONS.map((value) => ({
          value,
          label: t(`rewards.icons.${value}`),
          icon: REWARD_GLYPHS[value],
        }))}
      />
      <TextField multiline control={control} name="description" label={t('rewards.manage.description')} />
      <TextField multiline control={control} name="terms" label={t('rewards.manage.terms')} />
      {rewardId !== undefined && (
        <>
          <Button
            variant="dangerGhost"
            label={t('rewards.manage.delete')}
            onPress={() => setDeleting(true)}
          />
          <ConfirmSheet
            destructive
            visible={deleting}
            title={t('rewards.manage.deleteQuestion', { title: start.title ?? '' })}
            message={t('rewards.manage.deleteHint')}
            confirmLabel={t('common.delete')}
            loading={remove.isPending}
            error={remove.error?.message}
            onConfirm={() => remove.mutate({ params: { businessId, rewardId } }, { onSuccess: onClose })}
            onClose={() => setDeleting(false)}
          />
        </>
      )}
    </Sheet>
  );
}
