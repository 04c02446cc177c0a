import type { Redemption } from '@loyalty/shared/contracts/redemptions';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/feedback/QueryState';
import { Badge, Card, CATEGORY_ICONS, EmptyState, ListRow, PagedList, Screen } from '@/components/ui';
import { usePastRedemptions } from '@/hooks/redemptions/codes';
import { useFormat, useT } from '@/i18n';

export function PastRedemptions(): ReactElement {
  const t = useT();
  const past = usePastRedemptions();
  return (
    <Screen back="/rewards" scroll={false} title={t('rewards.past.title')}>
      <QueryState query={past}>
        {(items) => (
          <PagedList
            items={items}
            paging={past}
            keyOf={({ id }) => id}
            renderItem={(code) => <PastRow code={code} />}
            empty={
              <EmptyState
                icon={ReceiptText}
                title={t('rewards.past.empty')}
                hint={t('rewards.past.emptyHint')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

function PastRow({ code }: { code: Redemption }): ReactElement {
  const t = useT();
  const format = useFormat();
  const confirmed = code.status === 'confirmed';
  const tone = confirmed ? 'ready' : 'neutral';
  const facts = [
    code.businessName,
    code.branchName,
    confirmed && t('common.pts', { count: code.costPoints }),
  ];
  return (
    <Card list>
      <ListRow
        icon={CATEGORY_ICONS[code.category]}
        tone={tone}
        title={code.title}
        subtitle={`${facts.filter(Boolean).join(' · ')}\n${format.dateTime(code.settledAt ?? code.expiresAt)}`}
        trailing={<Badge tone={tone} label={t(`rewards.status.${code.status}`)} />}
      />
    </Card>
  );
}
