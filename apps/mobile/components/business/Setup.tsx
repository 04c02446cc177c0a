import { createBusiness } from '@loyalty/shared/contracts/businesses';
import { CATEGORIES } from '@loyalty/shared/rules/categories';
import { PLAN_IDS } from '@loyalty/shared/rules/plans';
import { Redirect } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { LeaveGuard } from '@/components/feedback/LeaveGuard';
import { RequestError } from '@/components/feedback/RequestError';
import { Button, CATEGORY_ICONS, ChoiceField, Screen, SectionHeader, Text, TextField } from '@/components/ui';
import { useStartBusiness } from '@/hooks/business/settings';
import { useContractForm } from '@/hooks/forms/contract-form';
import { useT } from '@/i18n';
import { BranchFields } from './BranchFields';
import { describePlan } from './describePlan';

const EMPTY_BRANCH = { name: '', address: '', lat: null, lng: null };

export function Setup(): ReactElement {
  const t = useT();
  const start = useStartBusiness();
  const [started, setStarted] = useState(false);
  const form = useContractForm(createBusiness.body, {
    name: '',
    description: '',
    planId: 'starter',
    branches: [{ ...EMPTY_BRANCH, name: t('business.firstBranch') }],
  });
  const { control } = form;
  const branches = useFieldArray({ control, name: 'branches' });
  const planId = useWatch({ control, name: 'planId' });
  const submit = form.submit(async (body) => {
    await start(body);
    setStarted(true);
  });

  if (started) return <Redirect href="/programme" />;
  return (
    <Screen
      back="/profile"
      title={t('account.startBusiness')}
      footer={<Button label={t('business.start')} loading={form.submitting} onPress={submit} />}
    >
      <TextField control={control} name="name" kind="name" label={t('business.name')} />
      <ChoiceField
        control={control}
        name="category"
        label={t('common.category')}
        options={CATEGORIES.map((value) => ({
          value,
          label: t(`common.categories.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
      />
      <TextField multiline control={control} name="description" label={t('business.description')} />
      <SectionHeader title={t('business.branches')} />
      {branches.fields.map(({ id }, index) => (
        <BranchFields
          key={id}
          control={control}
          index={index}
          onRemove={branches.fields.length > 1 ? () => branches.remove(index) : undefined}
        />
      ))}
      <Button
        variant="soft"
        icon={Plus}
        label={t('business.addBranch')}
        onPress={() => branches.append(EMPTY_BRANCH)}
      />
      <ChoiceField
        control={control}
        name="planId"
        label={t('business.plan')}
        hint={describePlan(planId, t)}
        options={PLAN_IDS.map((value) => ({ value, label: t(`business.plans.${value}`) }))}
      />
      <Text tone="muted">{t('business.trialHint')}</Text>
      <RequestError error={form.error} />
      <LeaveGuard when={form.unsaved} />
    </Screen>
  );
}
