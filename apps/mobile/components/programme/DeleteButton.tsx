import { useState, type ReactElement } from 'react';
import { messageOf } from '@/components/feedback/messageOf';
import { Button, ConfirmSheet } from '@/components/ui';
import { useT } from '@/i18n';

interface DeleteButtonProps {
  label: string;
  deletion: { isPending: boolean; error: Error | null };
  onConfirm: () => void;
}

export function DeleteButton({ label, deletion, onConfirm }: DeleteButtonProps): ReactElement {
  const t = useT();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="dangerGhost" label={label} onPress={() => setAsking(true)} />
      <ConfirmSheet
        destructive
        visible={asking}
        title={label}
        message={t('programme.deleteHint')}
        confirmLabel={t('common.delete')}
        loading={deletion.isPending}
        error={deletion.error && messageOf(deletion.error, t)}
        onConfirm={onConfirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
