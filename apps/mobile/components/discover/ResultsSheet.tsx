import type { MapView } from '@loyalty/shared/contracts/discovery';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, PanResponder, View } from 'react-native';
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

export function ResultsList({ results: { view, shops }, located, empty }: ResultsProps): ReactElement {
  const t = useT();
  const { colors, space } = useTheme();
  const bottomInset = useBottomInset();
  return (
    <FlatList
      testID="shops-in-view"
      data={shops.data}
      keyExtractor={(shop) => shop.id}
      renderItem={({ item, index }) => (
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

const SWIPE_POINTS = 12;

/** Rests under the map, and rises over it when its handle is tapped or swiped. */
export function ResultsSheet({ restingHeight, topInset, ...list }: ResultsSheetProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const [raised, setRaised] = useState(false);
  const [swipe] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dy }) => Math.abs(dy) > SWIPE_POINTS,
      onPanResponderMove: (_, { dy }) => setRaised(dy < 0),
    }),
  );
  return (
    <View style={[styles.sheet, raised ? { top: topInset } : { height: restingHeight }]}>
      <View {...swipe.panHandlers}>
        <Touchable
          aria-label={t(raised ? 'discover.showMap' : 'discover.showList')}
          hitSlop={10}
          onPress={() => setRaised(!raised)}
          style={styles.handle}
        >
          <View style={styles.grip} />
        </Touchable>
      </View>
      <ResultsList {...list} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  sheet: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    borderTopStartRadius: radius.xl,
    borderTopEndRadius: radius.xl,
    backgroundColor: colors.card,
    boxShadow: shadow.bar,
  },
  handle: { height: space.xl, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.outline },
}));
