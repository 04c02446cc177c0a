import { Tabs } from 'expo-router/js-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Compass from 'lucide-react-native/icons/compass';
import Gift from 'lucide-react-native/icons/gift';
import QrCode from 'lucide-react-native/icons/qr-code';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { TabBar, type Tab } from '@/components/ui';
import { useUnreadCount } from '@/hooks/notifications/inbox';
import { useT } from '@/i18n';
import { STACK_OPTIONS } from './stack-options';

export function CustomerTabs(): ReactElement {
  const t = useT();
  const unread = useUnreadCount();
  const tabs: Tab[] = [
    { name: 'rewards', label: t('account.tabs.rewards'), icon: Gift },
    { name: 'discover', label: t('account.tabs.discover'), icon: Compass },
    { name: 'index', label: t('account.tabs.myId'), icon: QrCode, raised: true },
    { name: 'notifications', label: t('account.tabs.notifications'), icon: Bell, badge: unread },
    { name: 'profile', label: t('account.tabs.profile'), icon: User },
  ];
  return (
    <Tabs screenOptions={STACK_OPTIONS} tabBar={(bar) => <TabBar {...bar} tabs={tabs} />}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
