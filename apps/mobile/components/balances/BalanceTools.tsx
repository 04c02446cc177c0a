import type { BalanceCard } from '@loyalty/shared/contracts/balances';
import { CATEGORIES } from '@loyalty/shared/rules/categories';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { PickerSheet } from '@/components/profile/PickerSheet';
import { CategoryChips, IconButton, SearchField, SectionHeader, showToast } from '@/components/ui';
import type { ArrangementControls } from '@/hooks/balances/arrangement';
import { useT } from '@/i18n';
import { BALANCE_ORDERS, type BalanceOrder } from '@/services/balances/arrange';

interface BalanceToolsProps {
  cards: readonly BalanceCard[];
  controls: ArrangementControls;
  searching: boolean;
  onSearchingChange: (searching: boolean) => void;
}

export function BalanceTools({
  cards,
  controls,
  searching,
  onSearchingChange,
}: BalanceToolsProps): ReactElement {
  const t = useT();
  const [sorting, setSorting] = useState(false);
  const { search, category, order } = controls.arrangement;

  async function sortBy(chosen: BalanceOrder): Promise<void> {
    if (!(await controls.chooseOrder(chosen))) showToast(t('balances.sort.noPosition'), { tone: 'info' });
  }

  function toggleSearch(): void {
    controls.clearFilters();
    onSearchingChange(!searching);
  }

  const actions = (
    <>
      <IconButton
        icon={searching ? X : Search}
        label={t(searching ? 'balances.search.close' : 'balances.search.open')}
        onPress={toggleSearch}
      />
      <IconButton
        icon={ArrowDownUp}
        tone={order === 'recent' ? 'muted' : 'primary'}
        label={t('balances.sort.title')}
        onPress={() => setSorting(true)}
      />
    </>
  );

  return (
    <>
      <SectionHeader title={t('balances.title')} actions={(cards.length > 0 || searching) && actions} />
      {searching && (
        <>
          <SearchField
            autoFocus
            value={search}
            onChangeText={controls.setSearch}
            placeholder={t('balances.search.open')}
          />
          <CategoryChips
            value={category}
            onChange={controls.setCategory}
            categories={CATEGORIES.filter((held) => cards.some((card) => card.category === held))}
          />
        </>
      )}
      <PickerSheet
        visible={sorting}
        title={t('balances.sort.title')}
        options={BALANCE_ORDERS.map((value) => ({ value, label: t(`balances.sort.${value}`) }))}
        value={order}
        onChange={(chosen) => void sortBy(chosen)}
        onClose={() => setSorting(false)}
      />
    </>
  );
}
