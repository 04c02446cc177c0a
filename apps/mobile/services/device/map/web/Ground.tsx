import { EARTH_RADIUS_METERS, type LatLng } from '@loyalty/shared/rules/geo';
import { canvas, circle, GridLayer, layerGroup, polygon, type Map as LeafletMap } from 'leaflet';
import { useEffect, type ReactElement } from 'react';
import { useFormat } from '@/i18n';
import { MAP_COLORS, useTheme } from '@/theme';
import { LeafletOverlay } from './LeafletOverlay';
import { MapLabel } from './MapLabel';

const GRID_SIZE = 64;
const RING_RADII_METERS = [100, 250, 500, 1000, 2000, 5000, 10_000, 20_000];
const SMALLEST_RING_PIXELS = 44;
const METERS_PER_DEGREE = (EARTH_RADIUS_METERS * Math.PI) / 180;

/** Coasts and borders. They load apart, since most visits never leave street zoom. */
export function Land({ map }: { map: LeafletMap }): null {
  const { land, border } = MAP_COLORS[useTheme().scheme];
  useEffect(() => {
    const renderer = canvas({ padding: 0.5 });
    const style = {
      renderer,
      color: border,
      weight: 0.6,
      fillColor: land,
      fillOpacity: 1,
      interactive: false,
    };
    const countries = layerGroup().addTo(map);
    void import('./land').then(
      ({ landPolygons }) => landPolygons().forEach((rings) => countries.addLayer(polygon(rings, style))),
      // Offline, the pins and names still show.
      () => undefined,
    );
    return () => {
      countries.remove();
      renderer.remove();
    };
  }, [map, land, border]);
  return null;
}

export function Grid({ map }: { map: LeafletMap }): null {
  const { road } = MAP_COLORS[useTheme().scheme];
  useEffect(() => {
    const grid = new GridLayer({ tileSize: GRID_SIZE, updateWhenIdle: false });
    Object.assign(grid, {
      createTile: () => {
        const tile = document.createElement('div');
        tile.style.boxShadow = `inset 2px 2px 0 ${road}`;
        return tile;
      },
    }).addTo(map);
    return () => void grid.remove();
  }, [map, road]);
  return null;
}

function Ring({ map, lat, lng, radius }: LatLng & { map: LeafletMap; radius: number }): ReactElement {
  const color = useTheme().colors.primary;
  const format = useFormat();
  useEffect(() => {
    const style = {
      color,
      opacity: 0.3,
      weight: 1,
      dashArray: '4 5',
      fillOpacity: 0.025,
      interactive: false,
    };
    const ring = circle({ lat, lng }, { ...style, radius }).addTo(map);
    return () => void ring.remove();
  }, [map, lat, lng, radius, color]);
  return (
    <LeafletOverlay map={map} lat={lat - radius / METERS_PER_DEGREE} lng={lng} layer={-2}>
      <MapLabel text={format.distance(radius)} color={color} />
    </LeafletOverlay>
  );
}

export function Rings({
  map,
  centre,
  zoom,
}: {
  map: LeafletMap;
  centre: LatLng;
  zoom: number;
}): ReactElement[] {
  const pixelsTo = (radius: number): number =>
    map
      .project(centre, zoom)
      .distanceTo(map.project([centre.lat - radius / METERS_PER_DEGREE, centre.lng], zoom));
  return RING_RADII_METERS.filter((radius) => pixelsTo(radius) >= SMALLEST_RING_PIXELS)
    .slice(0, 4)
    .map((radius) => <Ring key={radius} map={map} lat={centre.lat} lng={centre.lng} radius={radius} />);
}
