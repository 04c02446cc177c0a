import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { Column, EmptyState, Screen } from '@/components/ui';
import { useT } from '@/i18n';
import { useSignedIn } from '@/stores/session';

export function NotFound(): ReactElement {
  const t = useT();
  const home = useSignedIn() ? '/' : '/welcome';
  return (
    <Screen>
      <Column fill justify="center">
        <EmptyState
          icon={Signpost}
          title={t('account.feedback.notFoundTitle')}
          hint={t('account.feedback.notFoundHint')}
          action={{ label: t('account.feedback.goHome'), onPress: () => router.dismissTo(home) }}
        />
      </Column>
    </Screen>
  );
}
