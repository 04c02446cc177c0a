import { wrapLongitude } from '@loyalty/shared/rules/geo';
import type { LatLngTuple } from 'leaflet';
import { feature } from 'topojson-client';
import atlas from 'world-atlas/countries-50m.json';

type Topology = Parameters<typeof feature>[0];

/** A ring that jumps from 180 to −180 would be drawn right across the map. */
function unbroken(ring: number[][], shift: number): LatLngTuple[] {
  let previous = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previous += wrapLongitude(lng - previous);
    return [lat, previous + shift];
  });
}

/** Natural Earth's countries as polygons, with a copy of the world on either side for panning round it. */
export function landPolygons(): LatLngTuple[][][] {
  const topology = atlas as unknown as Topology;
  const { countries } = topology.objects;
  if (countries?.type !== 'GeometryCollection') return [];
  const polygons = feature(topology, countries).features.flatMap(({ geometry }) => {
    if (geometry.type === 'Polygon') return [geometry.coordinates];
    return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
  });
  return [-360, 0, 360].flatMap((shift) =>
    polygons.map((rings) => rings.map((ring) => unbroken(ring, shift))),
  );
}
