import type { MapView, Pin } from '@loyalty/shared/contracts/discovery';
import { WORLD, type LatLng } from '@loyalty/shared/rules/geo';
import Supercluster from 'supercluster';
import { FACE, MAX_ZOOM, TILE_SIZE } from '@/services/device/map/map.types';

interface Tally {
  count: number;
  hasEvent: boolean;
}

export interface Group extends LatLng, Tally {
  /** The zoom at which it comes apart. */
  splitZoom: number;
  /** Its shops, when they share a spot and no zoom would part them. */
  stacked: Pin[] | null;
}

/** A cell's branches are unknown until the server is asked for a smaller box. */
const CELL_ZOOM_STEP = 2;

/** What to draw at a zoom: the pins that have room, and groups of the rest. */
export function clusterView(view: MapView, zoom: number): { pins: Pin[]; groups: Group[] } {
  const index = new Supercluster<Tally & { pin?: Pin }, Tally>({
    maxZoom: MAX_ZOOM,
    extent: TILE_SIZE,
    radius: FACE.target,
    map: ({ count, hasEvent }) => ({ count, hasEvent }),
    reduce: (sum, { count, hasEvent }) => {
      sum.count += count;
      sum.hasEvent ||= hasEvent;
    },
  }).load(
    [...view.cells, ...view.pins.map((pin) => ({ ...pin, count: 1, pin }))].map((point) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
      properties: point,
    })),
  );

  const pins: Pin[] = [];
  const groups: Group[] = [];
  const level = Math.round(zoom);
  for (const { geometry, properties } of index.getClusters(
    [WORLD.west, WORLD.south, WORLD.east, WORLD.north],
    level,
  )) {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const tally = { lat, lng, count: properties.count, hasEvent: properties.hasEvent };
    if ('cluster_id' in properties && view.cells.length === 0) {
      const splitZoom = index.getClusterExpansionZoom(properties.cluster_id);
      const leaves = splitZoom > MAX_ZOOM ? index.getLeaves(properties.cluster_id, Infinity) : null;
      groups.push({
        ...tally,
        splitZoom,
        stacked: leaves && leaves.flatMap((leaf) => leaf.properties.pin ?? []),
      });
    } else if ('pin' in properties && properties.pin) {
      pins.push(properties.pin);
    } else {
      groups.push({ ...tally, splitZoom: Math.min(MAX_ZOOM, level + CELL_ZOOM_STEP), stacked: null });
    }
  }
  return { pins, groups };
}
