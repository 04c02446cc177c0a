import { Tabs } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Gift from 'lucide-react-native/icons/gift';
import ScanLine from 'lucide-react-native/icons/scan-line';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { TabBar, type Tab } from '@/components/ui';
import { useT } from '@/i18n';
import { useWorkplace } from '@/stores/mode';
import { STACK_OPTIONS } from './stack-options';

export function BusinessTabs(): ReactElement {
  const t = useT();
  const { isOwner } = useWorkplace();
  const counter: Tab = { name: 'counter', label: t('account.tabs.counter'), icon: ScanLine, raised: true };
  const profile: Tab = { name: 'account', label: t('account.tabs.profile'), icon: User };
  const ownerTabs: Tab[] = [
    { name: 'customers', label: t('account.tabs.customers'), icon: Users },
    { name: 'programme', label: t('account.tabs.programme'), icon: Gift },
    counter,
    { name: 'analytics', label: t('account.tabs.analytics'), icon: ChartColumn },
    profile,
  ];
  return (
    <Tabs
      screenOptions={STACK_OPTIONS}
      tabBar={(bar) => <TabBar {...bar} tabs={isOwner ? ownerTabs : [counter, profile]} />}
    >
      <Tabs.Screen name="counter" />
      <Tabs.Protected guard={isOwner}>
        <Tabs.Screen name="customers" />
        <Tabs.Screen name="programme" />
        <Tabs.Screen name="analytics" />
      </Tabs.Protected>
    </Tabs>
  );
}
