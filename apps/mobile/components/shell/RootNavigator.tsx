import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { CrashScreen } from '@/components/feedback/CrashScreen';
import { useWaitingLink } from '@/hooks/session/waiting-link';
import { useSignedIn } from '@/stores/session';
import { STACK_OPTIONS } from './stack-options';

export function RootNavigator(): ReactElement {
  const signedIn = useSignedIn();
  useWaitingLink();
  return (
    <Stack screenOptions={STACK_OPTIONS} unstable_screenErrorBoundary={CrashScreen}>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
