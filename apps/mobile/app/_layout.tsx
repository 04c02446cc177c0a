import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { RootNavigator } from '@/components/shell/RootNavigator';
import { UiProvider } from '@/components/ui';
import { queryClient } from '@/services/query/query-client';
import { startServices } from '@/services/session/start-up';
import { useSessionStore } from '@/stores/session';

export default function RootLayout(): ReactElement {
  const started = useSessionStore((state) => state.status !== 'starting');
  useEffect(() => startServices(), []);
  return (
    <QueryClientProvider client={queryClient}>
      <UiProvider ready={started}>{started && <RootNavigator />}</UiProvider>
    </QueryClientProvider>
  );
}
