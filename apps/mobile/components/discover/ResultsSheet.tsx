import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ListedBusiness, MapView } from '@loyalty/shared/contracts/discovery';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Zap from 'lucide-react-native/icons/zap';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { QueryState } from '@/components/feedback/QueryState';
import { Badge, Column, Row, Text, Touchable, useBottomInset } from '@/components/ui';
import type { Results } from '@/hooks/discover/results';
import { useT } from '@/i18n';
import { useOnline } from '@/stores/connection';
import { makeStyles, useTheme } from '@/theme';
import { openShop } from './open-shop';
import { ShopRow } from './ShopRow';

interface ResultsProps {
  results: Results;
  /** Whether distances are from the customer rather than the map's centre. */
  located: boolean;
  empty: ReactElement;
}

function Summary({ view, located }: { view: MapView | undefined; located: boolean }): ReactElement {
  const t = useT();
  const online = useOnline();
  const count = view && view.cells.reduce((sum, cell) => sum + cell.count, view.pins.length);
  const events = new Set(view?.pins.filter((pin) => pin.hasEvent).map((pin) => pin.businessId)).size;
  return (
    <Column gap="xxs">
      <Row justify="space-between" wrap>
        <Text variant="heading" level={1} aria-live="polite">
          {count === undefined ? t('account.tabs.discover') : t('discover.placesHere', { count })}
        </Text>
        {!online && view && <Badge tone="neutral" icon={WifiOff} label={t('discover.lastResults')} />}
        {online && events > 0 && (
          <Badge tone="event" icon={Zap} label={t('discover.liveEvents', { count: events })} />
        )}
      </Row>
      {!located && Boolean(count) && (
        <Text variant="caption" tone="muted">
          {t('discover.fromCentre')}
        </Text>
      )}
    </Column>
  );
}

export function ResultsList({
  results: { view, shops },
  located,
  empty,
  inSheet,
}: ResultsProps & { inSheet?: boolean }): ReactElement {
  const t = useT();
  const { colors, space } = useTheme();
  const bottomInset = useBottomInset();
  const List = inSheet ? BottomSheetFlatList<ListedBusiness> : FlatList<ListedBusiness>;
  return (
    <List
      testID="shops-in-view"
      data={shops.data}
      keyExtractor={(shop: ListedBusiness) => shop.id}
      renderItem={({ item, index }: { item: ListedBusiness; index: number }) => (
        <ShopRow shop={item} divided={index > 0} onPress={() => openShop(item.id)} />
      )}
      ListHeaderComponent={
        <Column gap="xs">
          <Summary view={view} located={located} />
          <QueryState query={shops}>{(items) => items.length === 0 && empty}</QueryState>
        </Column>
      }
      ListFooterComponent={
        shops.isFetchingNextPage ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        ) : null
      }
      onEndReached={shops.loadMore}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: space.gutter, paddingBottom: bottomInset + space.xl }}
    />
  );
}

interface ResultsSheetProps extends ResultsProps {
  restingHeight: number;
  /** The room left above the raised sheet. */
  topInset: number;
}

export function ResultsSheet({ restingHeight, topInset, ...list }: ResultsSheetProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const sheet = useRef<BottomSheet>(null);
  const [raised, setRaised] = useState(false);
  const handle = (): ReactElement => (
    <Touchable
      aria-label={t(raised ? 'discover.showMap' : 'discover.showList')}
      hitSlop={10}
      onPress={() => sheet.current?.snapToIndex(raised ? 0 : 1)}
      style={styles.handle}
    >
      <View style={styles.grip} />
    </Touchable>
  );
  return (
    <BottomSheet
      ref={sheet}
      snapPoints={[restingHeight, '100%']}
      topInset={topInset}
      enableDynamicSizing={false}
      animateOnMount={false}
      // Otherwise screen readers meet the sheet as one slider, and never its rows.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={handle}
      backgroundComponent={Backing}
      onChange={(index) => setRaised(index > 0)}
    >
      <ResultsList {...list} inSheet />
    </BottomSheet>
  );
}

function Backing(): ReactElement {
  return <View style={useStyles().backing} />;
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  backing: {
    position: 'absolute',
    inset: 0,
    borderTopStartRadius: radius.xl,
    borderTopEndRadius: radius.xl,
    backgroundColor: colors.card,
    boxShadow: shadow.bar,
  },
  handle: { height: space.xl, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.outline },
}));
