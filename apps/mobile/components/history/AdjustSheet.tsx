import { adjustBalance, idReused } from '@loyalty/shared/contracts/awards';
import { useState, type ReactElement } from 'react';
import { RequestError } from '@/components/feedback/RequestError';
import { Button, Notice, NumberField, Sheet, showToast, TextField } from '@/components/ui';
import { useAdjustBalance, type CustomerAtBusiness } from '@/hooks/balances/ledger';
import { useContractForm } from '@/hooks/forms/contract-form';
import { useT } from '@/i18n';
import { isRefusal } from '@/services/api/api-error';
import { newId } from '@/services/device/ids';

const FIELDS = adjustBalance.body.omit({ id: true });

export function AdjustSheet({
  params,
  onClose,
}: {
  params: CustomerAtBusiness;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  // One id for the life of the form: saving again after a lost reply cannot adjust twice.
  const [id] = useState(newId);
  const { mutateAsync } = useAdjustBalance();
  const form = useContractForm(FIELDS, { reason: '' });
  const save = form.submit(async (fields) => {
    const { balance } = await mutateAsync({ params, body: { id, ...fields } });
    onClose();
    showToast(t('balances.adjust.saved', { points: t('common.points', { count: balance.points }) }));
  });
  return (
    <Sheet
      visible
      title={t('balances.adjust.title')}
      dirty={form.unsaved}
      onClose={onClose}
      footer={<Button label={t('common.save')} loading={form.submitting} onPress={save} />}
    >
      <NumberField
        signed
        control={form.control}
        name="points"
        label={t('balances.adjust.points')}
        hint={t('balances.adjust.pointsHint')}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('balances.adjust.reason')}
        hint={t('balances.adjust.reasonHint')}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      {isRefusal(form.error, idReused) ? (
        <Notice tone="warn" message={t('balances.adjust.alreadySaved')} />
      ) : (
        <RequestError error={form.error} />
      )}
    </Sheet>
  );
}
