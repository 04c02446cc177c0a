import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { messageOf } from '@/components/feedback/messageOf';
import { Button, ConfirmSheet, showToast } from '@/components/ui';
import { useReplaceCard } from '@/hooks/card/replace-card';
import { useT } from '@/i18n';

export function ReplaceCard(): ReactElement {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const { mutate, isPending, error, reset } = useReplaceCard();

  function ask(): void {
    if (error) reset();
    setAsking(true);
  }
  function finish(): void {
    setAsking(false);
    showToast(t('card.replaced'));
  }

  return (
    <>
      <Button variant="dangerGhost" icon={RefreshCw} label={t('card.replace')} onPress={ask} />
      <ConfirmSheet
        destructive
        visible={asking}
        title={t('card.replaceTitle')}
        message={t('card.replaceHint')}
        confirmLabel={t('card.replaceConfirm')}
        loading={isPending}
        error={error && messageOf(error, t)}
        onConfirm={() => mutate(undefined, { onSuccess: finish })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
