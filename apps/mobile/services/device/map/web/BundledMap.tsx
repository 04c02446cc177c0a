import 'leaflet/dist/leaflet.css';
import { boxAround } from '@loyalty/shared/rules/geo';
import { control, map as createMap, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { MAP_COLORS, useTheme } from '@/theme';
import { MAX_ZOOM, MIN_ZOOM, type MapProps } from '../map.types';
import { Grid, Land, Rings } from './Ground';
import { LeafletOverlay } from './LeafletOverlay';
import { MapLabel } from './MapLabel';
import { MarkerButton } from './MarkerButton';

/** Closer than this, Natural Earth's coasts would put a port's shops in the sea. */
const LAST_LAND_ZOOM = 9;
const CREDIT = 'Natural Earth · GeoNames (CC BY 4.0)';

/** A map that needs no key and no tile server. */
export default function BundledMap({
  target,
  markers,
  placeNames,
  ringCentre,
  onViewportChange,
}: MapProps): ReactElement {
  const { scheme, colors, font, space } = useTheme();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [zoom, setZoom] = useState(target.zoom);

  const report = useEffectEvent((moved: LeafletMap) => {
    const bounds = moved.getBounds();
    const { lat, lng } = moved.getCenter().wrap();
    setMap(moved);
    setZoom(moved.getZoom());
    onViewportChange({
      camera: { lat, lng, zoom: moved.getZoom() },
      box: boxAround(
        bounds.getCenter(),
        bounds.getNorth() - bounds.getSouth(),
        bounds.getEast() - bounds.getWest(),
      ),
    });
  });
  const showTarget = useEffectEvent((created: LeafletMap) => created.setView(target, target.zoom));

  useEffect(() => {
    const element = container.current;
    if (!element) return;
    const created = createMap(element, {
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      worldCopyJump: true,
      trackResize: false,
      zoomControl: false,
      attributionControl: false,
    });
    control.attribution({ position: 'bottomleft', prefix: CREDIT }).addTo(created);
    control.scale({ imperial: false }).addTo(created);
    created.on('moveend', () => report(created));
    showTarget(created);
    // A screen behind another has no size, and must keep its view for the way back.
    const resizes = new ResizeObserver(() => element.clientWidth > 0 && created.invalidateSize());
    resizes.observe(element);
    return () => {
      resizes.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => void map?.setView(target, target.zoom), [map, target]);

  const atStreetZoom = zoom > LAST_LAND_ZOOM;
  const { land, water } = MAP_COLORS[scheme];
  const ink = `color: ${colors.muted}; background: none; text-shadow: none; font: 10px ${font('regular').fontFamily};`;
  return (
    <>
      <style>{`
        .leaflet-container .leaflet-bottom { bottom: ${space.xl}px; }
        .leaflet-container .leaflet-bottom .leaflet-control-attribution { ${ink} margin: 2px ${space.md}px; }
        .leaflet-container .leaflet-control-scale { margin: 0 ${space.gutter}px; }
        .leaflet-container .leaflet-control-scale-line { ${ink} border-color: ${colors.muted}; border-width: 1px; }
      `}</style>
      <div
        ref={container}
        dir="ltr"
        style={{ position: 'absolute', inset: 0, zIndex: 0, background: atStreetZoom ? land : water }}
      />
      {map && (
        <>
          {atStreetZoom ? <Grid map={map} /> : <Land map={map} />}
          {atStreetZoom && ringCentre && <Rings map={map} centre={ringCentre} zoom={zoom} />}
          {placeNames.map(({ name, lat, lng }) => (
            <LeafletOverlay key={`${name} ${lat} ${lng}`} map={map} lat={lat} lng={lng} layer={-1}>
              <MapLabel text={name} color={colors.neutral} />
            </LeafletOverlay>
          ))}
          {markers.map((marker) => (
            <LeafletOverlay
              key={marker.id}
              map={map}
              lat={marker.lat}
              lng={marker.lng}
              layer={marker.raised ? 1 : 0}
            >
              <MarkerButton marker={marker} />
            </LeafletOverlay>
          ))}
        </>
      )}
    </>
  );
}
