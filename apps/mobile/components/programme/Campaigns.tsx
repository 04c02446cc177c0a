import type { Campaign } from '@loyalty/shared/contracts/campaigns';
import { MINUTE_MS, toMillis, windowCovers } from '@loyalty/shared/rules/time';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { QueryState } from '@/components/feedback/QueryState';
import { Badge, Button, Card, Column, EmptyState, PagedList, Row, Screen, Text } from '@/components/ui';
import { useServerNow } from '@/hooks/api/server-now';
import { useCampaigns } from '@/hooks/programme/campaigns';
import { useFormat, useT } from '@/i18n';
import { useWorkplace } from '@/stores/mode';
import { CampaignSheet } from './CampaignSheet';

const STATUS_TONES = { running: 'ready', upcoming: 'primary', ended: 'neutral' } as const;

function CampaignCard({ campaign, onPress }: { campaign: Campaign; onPress: () => void }): ReactElement {
  const t = useT();
  const format = useFormat();
  const now = useServerNow(MINUTE_MS);
  const { branches } = useWorkplace().workplace;
  const timeZone = branches[0]?.timeZone;
  const idle = toMillis(campaign.endsAt) <= toMillis(now) ? 'ended' : 'upcoming';
  const status = windowCovers(campaign, now) ? 'running' : idle;
  const names = branches.filter(({ id }) => campaign.branchIds.includes(id)).map(({ name }) => name);
  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <Row wrap justify="space-between">
          <Text variant="heading">
            {t('programme.campaigns.boost', { multiplier: format.multiplier(campaign.multiplier) })}
          </Text>
          <Badge tone={STATUS_TONES[status]} label={t(`programme.campaigns.${status}`)} />
        </Row>
        <Text>{`${format.dateTime(campaign.startsAt, timeZone)} – ${format.dateTime(campaign.endsAt, timeZone)}`}</Text>
        <Text tone="muted">
          {campaign.branchIds.length === 0 ? t('programme.campaigns.everywhere') : names.join(' · ')}
        </Text>
      </Column>
    </Card>
  );
}

export function Campaigns(): ReactElement {
  const t = useT();
  const campaigns = useCampaigns(useWorkplace().businessId);
  const [editing, setEditing] = useState<{ campaign?: Campaign } | null>(null);
  return (
    <Screen
      back="/programme"
      scroll={false}
      title={t('programme.campaigns.title')}
      footer={<Button icon={Plus} label={t('programme.campaigns.add')} onPress={() => setEditing({})} />}
    >
      <PagedList
        items={campaigns.data ?? []}
        keyOf={({ id }) => id}
        paging={campaigns}
        renderItem={(campaign) => (
          <CampaignCard campaign={campaign} onPress={() => setEditing({ campaign })} />
        )}
        empty={
          <QueryState query={campaigns}>
            {() => (
              <EmptyState
                icon={Zap}
                title={t('programme.campaigns.none')}
                hint={t('programme.campaigns.why')}
              />
            )}
          </QueryState>
        }
      />
      {editing && <CampaignSheet campaign={editing.campaign} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
