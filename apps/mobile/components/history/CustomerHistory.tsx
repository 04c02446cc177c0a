import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { QueryState } from '@/components/feedback/QueryState';
import { Button, Screen, TierBadge } from '@/components/ui';
import { useCustomerLedger } from '@/hooks/balances/ledger';
import { useT } from '@/i18n';
import { useWorkplace } from '@/stores/mode';
import { AdjustSheet } from './AdjustSheet';
import { Ledger } from './Ledger';

export function CustomerHistory({ customerId }: { customerId: string }): ReactElement {
  const t = useT();
  const params = { businessId: useWorkplace().businessId, customerId };
  const { account, history } = useCustomerLedger(params);
  const [adjusting, setAdjusting] = useState(false);
  const customer = account.data?.customer;
  return (
    <Screen
      back
      scroll={false}
      title={customer?.displayName ?? t('balances.history.title')}
      actions={customer && <TierBadge tier={customer.tier} />}
    >
      <QueryState query={account}>
        {({ balance }) => (
          <Ledger totals={balance} history={history}>
            <Button
              variant="soft"
              icon={Pencil}
              label={t('balances.adjust.title')}
              onPress={() => setAdjusting(true)}
            />
          </Ledger>
        )}
      </QueryState>
      {adjusting && <AdjustSheet params={params} onClose={() => setAdjusting(false)} />}
    </Screen>
  );
}
