import type { MapView, Pin } from '@loyalty/shared/contracts/discovery';
import type { LatLng } from '@loyalty/shared/rules/geo';
import { useState, type ReactElement } from 'react';
import { CATEGORY_ICONS, ListRow, Sheet } from '@/components/ui';
import type { MapCamera } from '@/hooks/discover/camera';
import { usePlaceNames } from '@/hooks/discover/results';
import { useFormat, useT } from '@/i18n';
import type { MapMarker, Viewport } from '@/services/device/map/map.types';
import { MapCanvas } from '@/services/device/map/MapCanvas';
import { mapProvider } from '@/services/device/map/provider';
import { clusterView, type Group } from '@/services/discover/clusters';
import { useChosenCity } from '@/stores/discover';
import { useTheme } from '@/theme';
import { GroupFace, PinFace, PositionFace } from './MarkerFaces';
import { openShop } from './open-shop';

interface ShopMapProps {
  camera: MapCamera;
  viewport: Viewport | null;
  view: MapView | undefined;
  position: LatLng | null;
  webKey: string | null;
  onViewportChange: (viewport: Viewport) => void;
}

const NOTHING: MapView = { pins: [], cells: [] };

export function ShopMap({
  camera,
  viewport,
  view = NOTHING,
  position,
  webKey,
  onViewportChange,
}: ShopMapProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { scheme } = useTheme();
  const city = useChosenCity((chosen) => chosen.camera);
  const placeNames = usePlaceNames(viewport && mapProvider(webKey) === 'bundled' ? viewport.box : null);
  const [stack, setStack] = useState({ open: false, pins: [] as Pin[] });
  const closeStack = (): void => setStack({ ...stack, open: false });
  const { pins, groups } = clusterView(view, (viewport?.camera ?? camera.target).zoom);

  function tagOf({ hasEvent, slotsLeft }: Pin): string | null {
    if (!hasEvent) return null;
    return slotsLeft === null ? t('discover.live') : t('discover.slotsLeft', { count: slotsLeft });
  }

  function describe(pin: Pin): string {
    return [t(`common.categories.${pin.category}`), tagOf(pin)].filter(Boolean).join(' · ');
  }

  function pinMarker(pin: Pin): MapMarker {
    const tag = tagOf(pin);
    return {
      id: pin.branchId,
      lat: pin.lat,
      lng: pin.lng,
      label: `${pin.name} · ${describe(pin)}`,
      face: <PinFace category={pin.category} tag={tag} />,
      faceKey: `${scheme} ${pin.category} ${tag}`,
      raised: pin.hasEvent,
      onPress: () => openShop(pin.businessId),
    };
  }

  function groupMarker(group: Group): MapMarker {
    const { lat, lng, count, hasEvent, stacked, splitZoom } = group;
    const shown =
      count < 1000 ? format.number(count) : t('discover.thousands', { number: Math.floor(count / 1000) });
    return {
      id: `${lat} ${lng}`,
      lat,
      lng,
      label: [t('discover.places', { count }), hasEvent && t('discover.hasEvent')]
        .filter(Boolean)
        .join(' · '),
      face: <GroupFace count={shown} hasEvent={hasEvent} />,
      faceKey: `${shown} ${hasEvent}`,
      raised: hasEvent,
      onPress: () => (stacked ? setStack({ open: true, pins: stacked }) : camera.moveTo(group, splitZoom)),
    };
  }

  const you = {
    id: 'you',
    label: t('discover.you'),
    face: <PositionFace />,
    faceKey: `${scheme} you`,
    raised: false,
  };
  return (
    <>
      <MapCanvas
        target={camera.target}
        markers={[
          ...(position ? [{ ...you, ...position }] : []),
          ...groups.map(groupMarker),
          ...pins.map(pinMarker),
        ]}
        placeNames={placeNames}
        ringCentre={city ?? position}
        webKey={webKey}
        onViewportChange={onViewportChange}
      />
      <Sheet
        visible={stack.open}
        onClose={closeStack}
        title={t('discover.places', { count: stack.pins.length })}
      >
        {stack.pins.map((pin) => (
          <ListRow
            key={pin.branchId}
            title={pin.name}
            subtitle={describe(pin)}
            icon={CATEGORY_ICONS[pin.category]}
            tone={pin.hasEvent ? 'event' : 'primary'}
            onPress={() => {
              closeStack();
              openShop(pin.businessId);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
