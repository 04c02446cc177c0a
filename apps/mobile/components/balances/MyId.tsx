import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { QueryState } from '@/components/feedback/QueryState';
import { Column, EmptyState, PagedList, Screen, Text } from '@/components/ui';
import { useArrangement } from '@/hooks/balances/arrangement';
import { useBalanceCards } from '@/hooks/balances/cards';
import { useFormat, useT } from '@/i18n';
import { arrangeCards, distanceTo } from '@/services/balances/arrange';
import { useOnline } from '@/stores/connection';
import { BalanceRow } from './BalanceRow';
import { BalanceTools } from './BalanceTools';
import { Confetti } from './Confetti';
import { IdCard } from './IdCard';
import { NewTierNotice } from './NewTierNotice';

export function MyId(): ReactElement {
  const t = useT();
  const format = useFormat();
  const online = useOnline();
  const balances = useBalanceCards();
  const controls = useArrangement();
  const [searching, setSearching] = useState(false);
  const [refreshing, setRefreshing] = useState(false);
  const { arrangement } = controls;
  const cards = balances.data ?? [];
  const origin = arrangement.order === 'nearest' ? arrangement.position : null;

  function refresh(): void {
    setRefreshing(true);
    void balances.refetch().finally(() => setRefreshing(false));
  }

  // The card gives way to a search, or the keyboard would cover every result.
  const header = (
    <Column gap="xs">
      {!searching && (
        <Column>
          <IdCard />
          <NewTierNotice />
        </Column>
      )}
      <BalanceTools
        cards={cards}
        controls={controls}
        searching={searching}
        onSearchingChange={setSearching}
      />
      {cards.length > 0 && (!online || balances.isError) && (
        <Text variant="caption" tone="muted">
          {t('balances.updated', { when: format.dateTime(balances.dataUpdatedAt) })}
        </Text>
      )}
    </Column>
  );

  const empty = (
    <QueryState query={balances}>
      {(all) =>
        all.length === 0 ? (
          <EmptyState
            icon={ScanLine}
            title={t('balances.empty')}
            action={{ label: t('balances.findShops'), onPress: () => router.navigate('/discover') }}
          />
        ) : (
          <EmptyState
            icon={SearchX}
            title={t('balances.search.none')}
            action={{ label: t('balances.search.showAll'), onPress: controls.clearFilters }}
          />
        )
      }
    </QueryState>
  );

  return (
    <>
      <Screen scroll={false}>
        <PagedList
          testID="balances"
          items={arrangeCards(cards, arrangement)}
          keyOf={(card) => card.businessId}
          renderItem={(card) => <BalanceRow card={card} distance={distanceTo(card, origin)} />}
          header={header}
          empty={empty}
          onRefresh={refresh}
          refreshing={refreshing}
        />
      </Screen>
      <Confetti />
    </>
  );
}
