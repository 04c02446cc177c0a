import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Column, ErrorState, Screen } from '@/components/ui';
import { useT } from '@/i18n';

/** Takes the place of the one screen that threw, so that the tabs and the other screens keep working. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const t = useT();
  return (
    <Screen back>
      <Column fill justify="center">
        <ErrorState
          title={t('account.feedback.crashTitle')}
          message={t('account.feedback.crashHint')}
          onRetry={() => void retry()}
        />
      </Column>
    </Screen>
  );
}
