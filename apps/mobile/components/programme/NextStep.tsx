import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Card, Column, Text } from '@/components/ui';
import { useBrackets } from '@/hooks/programme/brackets';
import { useOwnedRewards } from '@/hooks/rewards/managing';
import { useT } from '@/i18n';

/** Leads a new business to its first bracket, then its first reward. */
export function NextStep({ businessId }: { businessId: string }): ReactElement | null {
  const t = useT();
  const { data: brackets } = useBrackets(businessId);
  const { data: rewards } = useOwnedRewards(businessId);
  if (!brackets || !rewards || (brackets.length > 0 && rewards.length > 0)) return null;
  const step = brackets.length === 0 ? 'brackets' : 'rewards';
  return (
    <Card tone="primary">
      <Column gap="md">
        <Text variant="heading">{t('programme.nextStep')}</Text>
        <Text>{t(`programme.${step}.why`)}</Text>
        <Button label={t(`programme.${step}.first`)} onPress={() => router.push(`/manage/${step}`)} />
      </Column>
    </Card>
  );
}
