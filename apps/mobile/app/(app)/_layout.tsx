import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { OfflineStrip } from '@/components/feedback/OfflineStrip';
import { SignedInEffects } from '@/components/shell/SignedInEffects';
import { STACK_OPTIONS } from '@/components/shell/stack-options';
import { useSignedIn } from '@/stores/session';

/** A screen opened by a link has home beneath it. */
export const unstable_settings = { anchor: '(customer)' };

export default function SignedInLayout(): ReactNode {
  // Screens count on a user, so they go in the same render as the user does.
  if (!useSignedIn()) return null;
  return (
    <OfflineStrip>
      <SignedInEffects />
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="(customer)" options={{ animation: 'none' }} />
        <Stack.Screen name="(business)" options={{ animation: 'none' }} />
      </Stack>
    </OfflineStrip>
  );
}
