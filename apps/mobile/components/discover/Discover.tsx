import { boxAround } from '@loyalty/shared/rules/geo';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, useBottomInset } from '@/components/ui';
import { useMapCamera } from '@/hooks/discover/camera';
import { useResults } from '@/hooks/discover/results';
import { useServiceInfo } from '@/hooks/session/service-info';
import { useT } from '@/i18n';
import { useKnownPosition } from '@/services/device/location';
import type { Viewport } from '@/services/device/map/map.types';
import { mapProvider } from '@/services/device/map/provider';
import { makeStyles, MAP_COLORS, useTheme } from '@/theme';
import { FilterChips } from './FilterChips';
import { NothingHere } from './NothingHere';
import { PlaceSearch } from './PlaceSearch';
import { ResultsList, ResultsSheet } from './ResultsSheet';
import { ShopMap } from './ShopMap';
import { WhereToLook } from './WhereToLook';

const SHEET_SHARE_OF_WINDOW = 0.3;
/** The search box and the chips. */
const CONTROLS_HEIGHT = 120;
/** With no map to give a view, the list covers about 20 km each way. */
const LIST_SPAN_DEGREES = 0.4;

export default function Discover(): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { radius, space } = useTheme();
  const { top } = useSafeAreaInsets();
  const sheetHeight = useWindowDimensions().height * SHEET_SHARE_OF_WINDOW + useBottomInset();
  const webKey = useServiceInfo()?.webMapsKey ?? null;
  const hasMap = mapProvider(webKey) !== 'none';
  const camera = useMapCamera();
  const position = useKnownPosition();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const centre = viewport?.camera ?? camera.target;
  const box = hasMap ? (viewport?.box ?? null) : boxAround(centre, LIST_SPAN_DEGREES, LIST_SPAN_DEGREES);
  const results = useResults(box, position);
  const list = {
    results,
    located: position !== null,
    empty: <NothingHere camera={camera} centre={centre} />,
  };

  const locate = (
    <IconButton
      raised
      icon={LocateFixed}
      tone="primary"
      label={t('discover.locate')}
      disabled={camera.locating}
      onPress={camera.locate}
    />
  );
  const controls = (
    <View style={[styles.controls, { paddingTop: top + space.md }]}>
      <View style={styles.search}>
        <View style={styles.fill}>
          <PlaceSearch placeholder={t('discover.search')} shopsNear={position ?? centre} camera={camera} />
        </View>
        {!hasMap && locate}
      </View>
      <FilterChips />
      {camera.question && (
        <View style={styles.inset}>
          <WhereToLook camera={camera} question={camera.question} />
        </View>
      )}
    </View>
  );

  if (!hasMap) {
    return (
      <View style={styles.page}>
        {controls}
        <ResultsList {...list} />
      </View>
    );
  }
  return (
    <View style={styles.page}>
      {controls}
      <View style={styles.sheetLayer}>
        <View style={styles.sheetColumn}>
          <ResultsSheet {...list} restingHeight={sheetHeight} topInset={top + CONTROLS_HEIGHT} />
        </View>
      </View>
      <View testID="map" style={[styles.map, { bottom: sheetHeight - radius.xl }]}>
        <ShopMap
          camera={camera}
          viewport={viewport}
          view={results.view}
          position={position}
          webKey={webKey}
          onViewportChange={setViewport}
        />
        <View style={styles.mapButtons}>
          {Platform.OS === 'web' && (
            <>
              <IconButton
                raised
                icon={Plus}
                label={t('discover.zoomIn')}
                onPress={() => camera.moveTo(centre, centre.zoom + 1)}
              />
              <IconButton
                raised
                icon={Minus}
                label={t('discover.zoomOut')}
                onPress={() => camera.moveTo(centre, centre.zoom - 1)}
              />
            </>
          )}
          {locate}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, scheme, size, space }) => {
  const column = {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  } as const;
  return {
    page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
    fill: { flex: 1 },
    controls: { ...column, zIndex: 2, gap: space.xs },
    search: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.gutter },
    inset: { paddingHorizontal: space.gutter },
    // Two views, because browsers apply alignSelf vertically to a view that is itself absolute.
    sheetLayer: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      start: 0,
      end: 0,
      zIndex: 1,
      pointerEvents: 'box-none',
    },
    sheetColumn: { ...column, flex: 1 },
    map: { position: 'absolute', top: 0, start: 0, end: 0, backgroundColor: MAP_COLORS[scheme].land },
    mapButtons: { position: 'absolute', end: space.gutter, bottom: radius.xl + space.md, gap: space.sm },
  };
});
