import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useContext, type ReactElement } from 'react';
import { ActivityIndicator, Platform, View } from 'react-native';
import { useT } from '@/i18n';
import { useTheme } from '@/theme';
import { Button } from './Button';
import { GutterContext, useBottomInset } from './insets';

/** The part of React Query's infinite query that paging needs: pass the query itself. */
interface Paging {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'getItemType' | 'onRefresh' | 'refreshing' | 'extraData' | 'testID'
> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement | null;
  paging?: Paging;
  header?: ReactElement;
  footer?: ReactElement;
  /** Shown in place of no rows: the empty, loading or error state. */
  empty?: ReactElement;
  /** Between rows. */
  gap?: number;
}

function NextPage({ paging }: { paging: Paging }): ReactElement | null {
  const t = useT();
  const { colors, space } = useTheme();
  if (paging.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={{ padding: space.lg }}
      />
    );
  }
  if (!paging.isFetchNextPageError) return null;
  return <Button variant="ghost" label={t('common.retryMore')} onPress={paging.fetchNextPage} />;
}

/** A long list for a `Screen` with `scroll={false}`. It draws only the rows in view. */
export function PagedList<Item>({
  items,
  keyOf,
  renderItem,
  paging,
  header,
  footer,
  empty,
  gap,
  ...rest
}: PagedListProps<Item>): ReactElement {
  const { space } = useTheme();
  const gutter = useContext(GutterContext);
  const bottomInset = useBottomInset();

  function loadMore(): void {
    if (paging?.hasNextPage && !paging.isFetchingNextPage && !paging.isFetchNextPageError)
      paging.fetchNextPage();
  }

  return (
    <View style={{ flex: 1, marginHorizontal: -gutter }}>
      <FlashList
        {...rest}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <View style={{ paddingBottom: gap ?? space.gap }}>{renderItem(item, index)}</View>
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={{ gap: space.gap, paddingBottom: space.gap }}
        ListEmptyComponent={empty}
        ListFooterComponent={
          <>
            {paging && <NextPage paging={paging} />}
            {footer}
          </>
        }
        onEndReached={loadMore}
        onEndReachedThreshold={0.6}
        // By default the list holds its place, which would hide a new first row above the top.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={{
          paddingHorizontal: gutter || space.gutter,
          paddingTop: space.xs,
          paddingBottom: bottomInset + space.lg,
        }}
      />
    </View>
  );
}
