import type { ReactElement } from 'react';
import { QueryState } from '@/components/feedback/QueryState';
import { Notice, Screen } from '@/components/ui';
import { useBalanceCard } from '@/hooks/balances/cards';
import { useHistory } from '@/hooks/balances/ledger';
import { useT } from '@/i18n';
import { Ledger, NoEntries } from './Ledger';

export function PointsHistory({ businessId }: { businessId: string }): ReactElement {
  const t = useT();
  const balance = useBalanceCard(businessId);
  const history = useHistory(businessId);
  return (
    <Screen back scroll={false} title={balance.data?.name ?? t('balances.history.title')}>
      {balance.error?.status === 404 ? (
        <NoEntries />
      ) : (
        <QueryState query={balance}>
          {(card) => (
            <Ledger totals={card} history={history}>
              {card.closed && <Notice tone="info" message={t('balances.closed')} />}
            </Ledger>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
