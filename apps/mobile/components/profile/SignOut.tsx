import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { Button, ConfirmSheet } from '@/components/ui';
import { useQueuedEntries } from '@/hooks/counter/queue';
import { useT } from '@/i18n';
import { signOut } from '@/services/session/session';

export function SignOut(): ReactElement {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const total = useQueuedEntries().length;
  const hint = t('account.signOutHint');
  return (
    <>
      <Button
        variant="dangerGhost"
        icon={LogOut}
        label={t('account.signOut')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        destructive
        visible={asking}
        title={t('account.signOutTitle')}
        message={total > 0 ? `${t('counter.signOutWarning', { total })} ${hint}` : hint}
        confirmLabel={t('account.signOut')}
        onConfirm={() => void signOut()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
