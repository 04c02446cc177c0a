import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { STACK_OPTIONS } from '@/components/shell/stack-options';
import { useChosenWorkplace } from '@/stores/mode';

export default function OwnerLayout(): ReactNode {
  if (useChosenWorkplace()?.role !== 'owner') return <Redirect href="/" />;
  return <Stack screenOptions={STACK_OPTIONS} />;
}
