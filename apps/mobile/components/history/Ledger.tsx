import type { Balance } from '@loyalty/shared/contracts/balances';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement, ReactNode } from 'react';
import { CountUp } from '@/components/balances/CountUp';
import { QueryState } from '@/components/feedback/QueryState';
import { Column, EmptyState, GradientCard, PagedList, Row, Text } from '@/components/ui';
import type { PagesResult } from '@/hooks/api/queries';
import { useT } from '@/i18n';
import { historyRows, type LedgerEntry } from '@/services/balances/history-rows';
import { EntryRow } from './EntryRow';

type Totals = Balance & { earned: number; spent: number };

function Summary({ points, available, earned, spent, visits }: Totals): ReactElement {
  const t = useT();
  const figures = [
    t('balances.history.earned', { points: earned }),
    t('balances.history.spent', { points: spent }),
    t('common.visits', { count: visits }),
    ...(available < points ? [t('balances.history.setAside', { points: points - available })] : []),
  ];
  return (
    <GradientCard compact>
      <Column gap="xxs">
        <Text variant="caption" tone="onGradientMuted">
          {t('balances.history.balance')}
        </Text>
        <Text variant="display" tone="onGradient" maxFontSizeMultiplier={1.3} tabular>
          <CountUp value={points} /> {t('common.ptsUnit', { count: points })}
        </Text>
        <Row wrap gap="xxs" style={{ columnGap: 20 }}>
          {figures.map((figure) => (
            <Text key={figure} variant="caption" weight="semibold" tone="onGradient">
              {figure}
            </Text>
          ))}
        </Row>
      </Column>
    </GradientCard>
  );
}

interface LedgerProps {
  totals: Totals;
  history: PagesResult<LedgerEntry>;
  /** Under the totals. */
  children?: ReactNode;
}

export function NoEntries(): ReactElement {
  const t = useT();
  return (
    <EmptyState
      icon={ReceiptText}
      title={t('balances.history.empty')}
      hint={t('balances.history.emptyHint')}
    />
  );
}

/** A balance and how it came about, the same for the customer and the owner. */
export function Ledger({ totals, history, children }: LedgerProps): ReactElement {
  return (
    <PagedList
      testID="history"
      gap={0}
      items={historyRows(history.data ?? [])}
      keyOf={({ entry }) => entry.id}
      getItemType={({ opensDay }) => (opensDay ? 'first' : 'next')}
      renderItem={(row) => <EntryRow {...row} />}
      paging={history}
      header={
        <>
          <Summary {...totals} />
          {children}
        </>
      }
      empty={<QueryState query={history}>{() => <NoEntries />}</QueryState>}
    />
  );
}
