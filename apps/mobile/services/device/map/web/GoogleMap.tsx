/// <reference types="google.maps" />
import { wrapLongitude } from '@loyalty/shared/rules/geo';
import { APIProvider, Map, useMap, type MapEvent } from '@vis.gl/react-google-maps';
import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { useLanguage } from '@/i18n';
import { useTheme } from '@/theme';
import { googleStyle } from '../google-style';
import { MAX_ZOOM, MIN_ZOOM, type Camera, type MapMarker, type MapProps } from '../map.types';
import { MarkerButton } from './MarkerButton';

/** An overlay, because Google's advanced markers need a cloud map id, which rules out a style of our own. */
function Overlay({ marker }: { marker: MapMarker }): ReactElement {
  const map = useMap();
  const [element] = useState(() => document.createElement('div'));
  const { lat, lng, raised } = marker;
  useEffect(() => {
    if (!map) return;
    const overlay = new google.maps.OverlayView();
    overlay.onAdd = () => overlay.getPanes()?.overlayMouseTarget.append(element);
    overlay.onRemove = () => element.remove();
    overlay.draw = () => {
      const point = overlay.getProjection().fromLatLngToDivPixel({ lat, lng });
      if (!point) return;
      const place = `transform: translate(${point.x}px, ${point.y}px)`;
      element.setAttribute('style', `position: absolute; z-index: ${Number(raised)}; ${place}`);
    };
    overlay.setMap(map);
    return () => overlay.setMap(null);
  }, [map, element, lat, lng, raised]);
  return createPortal(<MarkerButton marker={marker} />, element);
}

function Follow({ target }: { target: Camera }): null {
  const map = useMap();
  useEffect(() => {
    map?.moveCamera({ center: { lat: target.lat, lng: target.lng }, zoom: target.zoom });
  }, [map, target]);
  return null;
}

export default function GoogleMap({
  webKey,
  target,
  markers,
  onViewportChange,
}: MapProps & { webKey: string }): ReactElement {
  const { scheme } = useTheme();
  const language = useLanguage();

  function report({ map }: MapEvent): void {
    const box = map.getBounds()?.toJSON();
    const centre = map.getCenter()?.toJSON();
    const zoom = map.getZoom();
    if (!box || !centre || zoom === undefined || map.getDiv().clientWidth === 0) return;
    onViewportChange({ box, camera: { lat: centre.lat, lng: wrapLongitude(centre.lng), zoom } });
  }

  return (
    <APIProvider apiKey={webKey} language={language}>
      <Map
        style={{ position: 'absolute', inset: 0, direction: 'ltr' }}
        defaultCenter={{ lat: target.lat, lng: target.lng }}
        defaultZoom={target.zoom}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        styles={googleStyle(scheme)}
        gestureHandling="greedy"
        clickableIcons={false}
        disableDefaultUI
        onIdle={report}
      >
        <Follow target={target} />
        {markers.map((marker) => (
          <Overlay key={marker.id} marker={marker} />
        ))}
      </Map>
    </APIProvider>
  );
}
