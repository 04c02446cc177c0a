import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gift from 'lucide-react-native/icons/gift';
import Tags from 'lucide-react-native/icons/tags';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { Card, ListRow, Screen, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { useWorkplace } from '@/stores/mode';
import { NextStep } from './NextStep';

const PARTS = [
  { name: 'brackets', icon: Tags },
  { name: 'rewards', icon: Gift },
  { name: 'events', icon: CalendarClock },
  { name: 'campaigns', icon: Zap },
] as const;

export function Programme(): ReactElement {
  const t = useT();
  const { workplace, businessId } = useWorkplace();
  return (
    <Screen title={t('account.tabs.programme')}>
      <Text tone="muted">{workplace.name}</Text>
      <NextStep businessId={businessId} />
      <Card list>
        {PARTS.map(({ name, icon }, index) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`programme.${name}.title`)}
            subtitle={t(`programme.${name}.hint`)}
            divided={index > 0}
            onPress={() => router.push(`/manage/${name}`)}
          />
        ))}
      </Card>
      <Card list>
        <ListRow
          icon={CreditCard}
          title={t('business.billing')}
          onPress={() => router.push('/manage/billing')}
        />
      </Card>
    </Screen>
  );
}
