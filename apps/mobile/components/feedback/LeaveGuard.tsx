import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui';
import { useT } from '@/i18n';

/** Asks before the screen is left with something typed and not saved. A `Sheet` has `dirty` for this. */
export function LeaveGuard({ when }: { when: boolean }): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setHeld(data.action));

  function leave(): void {
    setHeld(null);
    if (held) navigation.dispatch(held);
  }

  return (
    <ConfirmSheet
      destructive
      visible={held !== null}
      title={t('common.discardQuestion')}
      message={t('account.feedback.discardHint')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={leave}
      onClose={() => setHeld(null)}
    />
  );
}
