import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { BusinessTabs } from '@/components/shell/BusinessTabs';
import { useMode } from '@/stores/mode';

export default function BusinessLayout(): ReactElement {
  return useMode() === 'business' ? <BusinessTabs /> : <Redirect href="/" />;
}
