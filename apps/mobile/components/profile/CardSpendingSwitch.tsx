import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { RequestError } from '@/components/feedback/RequestError';
import { Column, SwitchRow } from '@/components/ui';
import { useUpdateMe } from '@/hooks/session/update-me';
import { useT } from '@/i18n';
import { useMe } from '@/stores/session';
import { useTheme } from '@/theme';

export function CardSpendingSwitch(): ReactElement {
  const t = useT();
  const { space } = useTheme();
  const { cardSpending } = useMe();
  const { mutate, isPending, variables, error } = useUpdateMe();
  return (
    <>
      <SwitchRow
        icon={CreditCard}
        title={t('account.cardSpending')}
        subtitle={t('account.cardSpendingHint')}
        value={isPending ? Boolean(variables.body.cardSpending) : cardSpending}
        disabled={isPending}
        onChange={(allowed) => mutate({ body: { cardSpending: allowed } })}
      />
      {error && (
        <Column style={{ paddingBottom: space.md }}>
          <RequestError error={error} />
        </Column>
      )}
    </>
  );
}
