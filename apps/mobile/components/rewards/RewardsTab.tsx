import type { RewardShelf } from '@loyalty/shared/contracts/rewards';
import { CATEGORIES, type Category } from '@loyalty/shared/rules/categories';
import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { OpenClaims } from '@/components/events/OpenClaims';
import { QueryState } from '@/components/feedback/QueryState';
import { CodeSheet } from '@/components/redemptions/CodeSheet';
import { OpenCodes } from '@/components/redemptions/OpenCodes';
import { showRedeemFailure } from '@/components/redemptions/redeemFailure';
import {
  Button,
  CategoryChips,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  SectionHeader,
} from '@/components/ui';
import { useRedeeming } from '@/hooks/redemptions/redeeming';
import { useRewardShelves } from '@/hooks/rewards/browsing';
import { browseRows, type BrowseRow, type ShelvedReward } from '@/hooks/rewards/sections';
import { useT } from '@/i18n';
import { useMe } from '@/stores/session';
import { RewardDetails } from './RewardDetails';
import { RewardTile } from './RewardTile';

export function RewardsTab(): ReactElement {
  const t = useT();
  const { tier } = useMe();
  const shelves = useRewardShelves();
  const redeeming = useRedeeming(showRedeemFailure);
  /** Null while the search field is put away. */
  const [search, setSearch] = useState<string | null>(null);
  const [category, setCategory] = useState<Category | null>(null);
  const [detailed, setDetailed] = useState<ShelvedReward | null>(null);
  const stocked = (shelves.data ?? []).filter(({ rewards }) => rewards.length > 0);
  const categories = CATEGORIES.filter(
    (one) => one === category || stocked.some((shelf) => shelf.category === one),
  );

  function renderRow(row: BrowseRow): ReactElement {
    if (typeof row === 'string') return <SectionHeader title={t(`rewards.browse.${row}`)} />;
    return (
      <RewardTile
        reward={row.reward}
        purse={row.shelf.balance}
        shopName={row.shelf.name}
        redeeming={redeeming}
        onPress={() => setDetailed(row)}
      />
    );
  }

  function openShop({ businessId }: RewardShelf): void {
    setDetailed(null);
    router.push(`/business/${businessId}`);
  }

  return (
    <Screen
      scroll={false}
      title={t('account.tabs.rewards')}
      actions={
        <>
          <IconButton
            raised
            icon={ReceiptText}
            label={t('rewards.past.title')}
            onPress={() => router.push('/redemptions')}
          />
          <IconButton
            raised
            icon={Search}
            label={t('common.search')}
            aria-expanded={search !== null}
            onPress={() => setSearch(search === null ? '' : null)}
          />
        </>
      }
    >
      {search !== null && (
        <SearchField
          autoFocus
          value={search}
          onChangeText={setSearch}
          placeholder={t('rewards.browse.search')}
        />
      )}
      <PagedList
        items={browseRows(stocked, tier, { search: search ?? '', category })}
        keyOf={(row) => (typeof row === 'string' ? row : row.reward.id)}
        getItemType={(row) => typeof row}
        renderItem={renderRow}
        header={
          <>
            <OpenCodes codes={redeeming.openCodes} onShow={redeeming.show} />
            <OpenClaims />
            {(categories.length > 1 || category !== null) && (
              <CategoryChips value={category} onChange={setCategory} categories={categories} />
            )}
          </>
        }
        empty={<QueryState query={shelves}>{() => <NoRewards filtered={stocked.length > 0} />}</QueryState>}
      />
      {detailed && (
        <RewardDetails
          reward={detailed.reward}
          onClose={() => setDetailed(null)}
          footer={
            <Button
              variant="soft"
              label={t('rewards.openShop', { name: detailed.shelf.name })}
              onPress={() => openShop(detailed.shelf)}
            />
          }
        />
      )}
      <CodeSheet redeeming={redeeming} />
    </Screen>
  );
}

function NoRewards({ filtered }: { filtered: boolean }): ReactElement {
  const t = useT();
  return filtered ? (
    <EmptyState icon={Search} title={t('rewards.browse.noMatch')} hint={t('rewards.browse.noMatchHint')} />
  ) : (
    <EmptyState
      icon={Gift}
      title={t('rewards.browse.empty')}
      hint={t('rewards.browse.emptyHint')}
      action={{ label: t('rewards.browse.discover'), onPress: () => router.navigate('/discover') }}
    />
  );
}
