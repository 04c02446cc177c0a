import type { Category } from '@loyalty/shared/rules/categories';
import { useState } from 'react';
import type { Arrangement, BalanceOrder } from '@/services/balances/arrange';
import { askForPosition, useKnownPosition } from '@/services/device/location';
import { useBalanceOrder } from '@/stores/balances';

export interface ArrangementControls {
  arrangement: Arrangement;
  setSearch: (search: string) => void;
  setCategory: (category: Category | null) => void;
  /** False when the order needs a position that the phone will not give. */
  chooseOrder: (order: BalanceOrder) => Promise<boolean>;
  clearFilters: () => void;
}

export function useArrangement(): ArrangementControls {
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState<Category | null>(null);
  const order = useBalanceOrder((state) => state.order);
  const position = useKnownPosition();
  return {
    arrangement: { search, category, order, position },
    setSearch,
    setCategory,
    async chooseOrder(chosen) {
      if (chosen === 'nearest' && (await askForPosition()).status !== 'found') return false;
      useBalanceOrder.setState({ order: chosen });
      return true;
    },
    clearFilters() {
      setSearch('');
      setCategory(null);
    },
  };
}
