import { Tabs } from 'expo-router/js-tabs';
import Gift from 'lucide-react-native/icons/gift';
import ScanLine from 'lucide-react-native/icons/scan-line';
import User from 'lucide-react-native/icons/user';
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
    { name: 'programme', label: t('account.tabs.programme'), icon: Gift },
    counter,
    profile,
  ];
  return (
    <Tabs
      screenOptions={STACK_OPTIONS}
      tabBar={(bar) => <TabBar {...bar} tabs={isOwner ? ownerTabs : [counter, profile]} />}
    >
      <Tabs.Screen name="counter" />
      <Tabs.Protected guard={isOwner}>
        <Tabs.Screen name="programme" />
      </Tabs.Protected>
    </Tabs>
  );
}
