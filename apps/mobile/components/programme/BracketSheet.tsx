import { createBracket, currencyCode, type Bracket } from '@loyalty/shared/contracts/brackets';
import { getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { RequestError } from '@/components/feedback/RequestError';
import { Button, NumberField, Sheet, TextField } from '@/components/ui';
import { useContractForm } from '@/hooks/forms/contract-form';
import { useDeleteBracket, useSaveBracket } from '@/hooks/programme/brackets';
import { useT } from '@/i18n';
import { useWorkplace } from '@/stores/mode';
import { DeleteButton } from './DeleteButton';

interface BracketSheetProps {
  bracket?: Bracket;
  /** A new bracket starts where this one ends. */
  dearest?: Bracket;
  onClose: () => void;
}

export function BracketSheet({ bracket, dearest, onClose }: BracketSheetProps): ReactElement {
  const t = useT();
  const { businessId } = useWorkplace();
  const saveBracket = useSaveBracket(businessId, bracket?.id);
  const deletion = useDeleteBracket();
  const usualCurrency = (bracket ?? dearest)?.currency ?? getLocales()[0]?.currencyCode ?? 'EUR';
  const form = useContractForm(
    createBracket.body,
    bracket ?? {
      label: '',
      currency: usualCurrency,
      minAmountMinor: dearest?.maxAmountMinor ?? 0,
      maxAmountMinor: null,
      basePoints: 10,
    },
  );
  const { control } = form;
  const currency = currencyCode.safeParse(useWatch({ control, name: 'currency' })).data ?? usualCurrency;
  const save = form.submit(async (body) => {
    await saveBracket(body);
    onClose();
  });
  return (
    <Sheet
      visible
      title={t(bracket ? 'programme.brackets.edit' : 'programme.brackets.add')}
      dirty={form.unsaved}
      onClose={onClose}
      footer={<Button label={t('common.save')} loading={form.submitting} onPress={save} />}
    >
      <TextField control={control} name="label" label={t('programme.brackets.label')} />
      <TextField control={control} name="currency" kind="code" label={t('programme.brackets.currency')} />
      <NumberField
        control={control}
        name="minAmountMinor"
        currency={currency}
        label={t('programme.brackets.min')}
      />
      <NumberField
        control={control}
        name="maxAmountMinor"
        currency={currency}
        label={t('programme.brackets.max')}
        hint={t('programme.brackets.maxHint')}
      />
      <NumberField control={control} name="basePoints" label={t('programme.brackets.points')} />
      <RequestError error={form.error} onLeave={onClose} />
      {bracket && (
        <DeleteButton
          label={t('programme.brackets.delete')}
          deletion={deletion}
          onConfirm={() =>
            deletion.mutate({ params: { businessId, bracketId: bracket.id } }, { onSuccess: onClose })
          }
        />
      )}
    </Sheet>
  );
}
