import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { CustomerTabs } from '@/components/shell/CustomerTabs';
import { useMode } from '@/stores/mode';

/** A redirect, not a guard, so that `/` leads home in both modes. */
export default function CustomerLayout(): ReactElement {
  return useMode() === 'customer' ? <CustomerTabs /> : <Redirect href="/counter" />;
}
