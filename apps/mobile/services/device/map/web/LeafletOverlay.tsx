import { wrapLongitude, type LatLng } from '@loyalty/shared/rules/geo';
import { divIcon, marker, type Map as LeafletMap } from 'leaflet';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

interface LeafletOverlayProps extends LatLng {
  map: LeafletMap;
  /** Higher layers cover lower ones. */
  layer: number;
  children: ReactNode;
}

/** Leaflet orders markers by their height on the screen, in pixels, plus an offset. */
const LAYER_OFFSET = 10_000;

/** Holds React content at a place, on whichever copy of the world is in view. */
export function LeafletOverlay({ map, lat, lng, layer, children }: LeafletOverlayProps): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    const inView = (): LatLng => {
      const centre = map.getCenter().lng;
      return { lat, lng: centre + wrapLongitude(lng - centre) };
    };
    const icon = divIcon({ html: element, className: '', iconSize: [0, 0] });
    const pin = marker(inView(), { icon, keyboard: false, zIndexOffset: layer * LAYER_OFFSET }).addTo(map);
    const follow = (): void => void pin.setLatLng(inView());
    map.on('moveend', follow);
    return () => {
      map.off('moveend', follow);
      pin.remove();
    };
  }, [map, element, lat, lng, layer]);
  return createPortal(children, element);
}
