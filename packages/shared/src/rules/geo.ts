export interface LatLng {
  lat: number;
  lng: number;
}

/** Its edges are included. `west > east` crosses the antimeridian. */
export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const WORLD: Box = { west: -180, south: -90, east: 180, north: 90 };
export const EARTH_RADIUS_METERS = 6_371_008.8;

const RADIANS = Math.PI / 180;

/** Great-circle distance. */
export function distanceMeters(from: LatLng, to: LatLng): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Map libraries keep counting past ±180 as the user pans around the globe. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.floor((lng + 180) / 360);
}

/** In degrees, from 0 to 360. */
export function boxWidth({ west, east }: Box): number {
  return west <= east ? east - west : east - west + 360;
}

export function boxCentre(box: Box): LatLng {
  return { lat: (box.south + box.north) / 2, lng: wrapLongitude(box.west + boxWidth(box) / 2) };
}

/** A valid box from a centre and whole spans in degrees, however far the map was panned or zoomed out. */
export function boxAround(centre: LatLng, latSpan: number, lngSpan: number): Box {
  const roundTheGlobe = lngSpan >= 360;
  return {
    west: roundTheGlobe ? -180 : wrapLongitude(centre.lng - lngSpan / 2),
    south: Math.max(-90, centre.lat - latSpan / 2),
    east: roundTheGlobe ? 180 : wrapLongitude(centre.lng + lngSpan / 2),
    north: Math.min(90, centre.lat + latSpan / 2),
  };
}

export function boxContains(box: Box, { lat, lng }: LatLng): boolean {
  if (lat < box.south || lat > box.north) return false;
  return box.west <= box.east ? box.west <= lng && lng <= box.east : box.west <= lng || lng <= box.east;
}

/** The box as one or two boxes that do not cross the antimeridian. */
export function splitBox(box: Box): Box[] {
  if (box.west <= box.east) return [box];
  return [
    { ...box, east: 180 },
    { ...box, west: -180 },
  ];
}

/** The tiles of one level that a box touches, ends included. */
export interface TileRange {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

/** A level cuts both longitude and latitude into 2^level equal parts. */
export function tileOf({ lat, lng }: LatLng, level: number): { x: number; y: number } {
  const parts = 2 ** level;
  return {
    x: Math.min(parts - 1, Math.floor(((lng + 180) / 360) * parts)),
    y: Math.min(parts - 1, Math.floor(((lat + 90) / 180) * parts)),
  };
}

/** One range, or two that share no tile where the box crosses the antimeridian. */
export function tileRanges(box: Box, level: number): TileRange[] {
  const { x: minX, y: minY } = tileOf({ lat: box.south, lng: box.west }, level);
  const { x: maxX, y: maxY } = tileOf({ lat: box.north, lng: box.east }, level);
  if (box.west <= box.east) return [{ minX, maxX, minY, maxY }];
  const lastX = 2 ** level - 1;
  if (minX <= maxX) return [{ minX: 0, maxX: lastX, minY, maxY }];
  return [
    { minX, maxX: lastX, minY, maxY },
    { minX: 0, maxX, minY, maxY },
  ];
}

export function countTiles(box: Box, level: number): number {
  return tileRanges(box, level).reduce(
    (sum, { minX, maxX, minY, maxY }) => sum + (maxX - minX + 1) * (maxY - minY + 1),
    0,
  );
}

/** From tiles about 2 km wide to the whole world. */
const AREA_LEVELS = [14, 12, 10, 8, 6, 4, 2, 0];
export const MAX_AREAS_IN_VIEW = 48;

function areaName(level: number, x: number, y: number): string {
  return `${level}-${x}-${y}`;
}

/** The tiles that hold a place, one for each level: where news of that place is sent (`rooms.area`). */
export function areasOf(place: LatLng): string[] {
  return AREA_LEVELS.map((level) => {
    const { x, y } = tileOf(place, level);
    return areaName(level, x, y);
  });
}

/** The smallest tiles that cover a viewport in few enough rooms: what a map watches (`rooms.area`). */
export function areasCovering(box: Box): string[] {
  const level = AREA_LEVELS.find((each) => countTiles(box, each) <= MAX_AREAS_IN_VIEW) ?? 0;
  const names: string[] = [];
  for (const { minX, maxX, minY, maxY } of tileRanges(box, level)) {
    for (let x = minX; x <= maxX; x += 1) {
      for (let y = minY; y <= maxY; y += 1) names.push(areaName(level, x, y));
    }
  }
  return names;
}
