import {
  boxContains,
  boxWidth,
  distanceMeters,
  EARTH_RADIUS_METERS,
  type Box,
  type LatLng,
} from '@loyalty/shared/rules/geo';
import type { CityIndex } from './city-index';

const METERS_PER_DEGREE = (EARTH_RADIUS_METERS * Math.PI) / 180;

export function nearestCity(index: CityIndex, place: LatLng): number {
  let nearest = { rank: 0, meters: Infinity };
  for (let rank = 0; rank < index.size; rank += 1) {
    const position = index.position(rank);
    // Latitude alone rules out nearly every city, with no trigonometry.
    if (Math.abs(position.lat - place.lat) * METERS_PER_DEGREE >= nearest.meters) continue;
    const meters = distanceMeters(place, position);
    if (meters < nearest.meters) nearest = { rank, meters };
  }
  return nearest.rank;
}

/** The largest city of each square of a grid over the box, so that one crowded region cannot take every label. */
export function notableCities(index: CityIndex, box: Box, limit: number): number[] {
  const side = Math.ceil(Math.sqrt(limit * 2));
  // The grid is fixed to the globe, so that panning does not swap one label for another.
  const [lngStep, latStep] = [boxWidth(box) / side, (box.north - box.south) / side];
  const largestBySquare = new Map<number, number>();
  for (let rank = 0; rank < index.size && largestBySquare.size < limit; rank += 1) {
    const position = index.position(rank);
    if (!boxContains(box, position)) continue;
    const square = Math.floor(position.lng / lngStep) * (side + 2) + Math.floor(position.lat / latStep);
    if (!largestBySquare.has(square)) largestBySquare.set(square, rank);
  }
  return [...largestBySquare.values()];
}
