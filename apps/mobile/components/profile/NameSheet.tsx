import { updateMe } from '@loyalty/shared/contracts/auth';
import type { ReactElement } from 'react';
import { RequestError } from '@/components/feedback/RequestError';
import { Button, Sheet, TextField } from '@/components/ui';
import { useContractForm } from '@/hooks/forms/contract-form';
import { useUpdateMe } from '@/hooks/session/update-me';
import { useT } from '@/i18n';

export function NameSheet({ name, onClose }: { name: string; onClose: () => void }): ReactElement {
  const t = useT();
  const { mutateAsync } = useUpdateMe();
  const form = useContractForm(updateMe.body, { displayName: name });
  const save = form.submit(async (body) => {
    await mutateAsync({ body });
    onClose();
  });
  return (
    <Sheet
      visible
      title={t('account.editName')}
      dirty={form.unsaved}
      onClose={onClose}
      footer={<Button label={t('common.save')} loading={form.submitting} onPress={save} />}
    >
      <TextField
        control={form.control}
        name="displayName"
        kind="name"
        label={t('auth.displayName')}
        hint={t('auth.displayNameHint')}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <RequestError error={form.error} />
    </Sheet>
  );
}
