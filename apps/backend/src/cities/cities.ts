import { readFile } from 'node:fs/promises';
import { deserialize } from 'node:v8';
import type { City } from '@loyalty/shared/contracts/cities';
import type { Box } from '@loyalty/shared/rules/geo';
import { CityIndex, type CityTables } from './city-index';
import { CITY_INDEX_FILE } from './city-index-file';
import { nearestCity, notableCities } from './city-positions';
import { searchCityIndex } from './city-search';
import { findCityInAddress } from './geocoding';

let loading: Promise<CityIndex> | undefined;

/** Read on first use, and once for all the servers of a process. */
function loadIndex(): Promise<CityIndex> {
  loading ??= readFile(CITY_INDEX_FILE).then(
    (bytes) => new CityIndex(deserialize(bytes) as CityTables),
    (cause: unknown) => {
      loading = undefined;
      throw new Error('The city index could not be read. `npm run generate` builds it.', { cause });
    },
  );
  return loading;
}

/** The bundled GeoNames list of places with 500 people or more. */
export class Cities {
  /** Best match first. A query that is no city's name is tried as an address. */
  async search(query: string, limit: number): Promise<City[]> {
    const index = await loadIndex();
    const ranks = searchCityIndex(index, query, limit);
    if (ranks.length > 0) return ranks.map((rank) => index.city(rank));
    const city = await this.geocode(query);
    return city ? [city] : [];
  }

  /** The city that a postal address lies in, or null if it names none. */
  async geocode(address: string): Promise<City | null> {
    const index = await loadIndex();
    const rank = findCityInAddress(index, address);
    return rank === null ? null : index.city(rank);
  }

  async nearest(lat: number, lng: number): Promise<City> {
    const index = await loadIndex();
    return index.city(nearestCity(index, { lat, lng }));
  }

  /** Largest first, spread over the box. */
  async inBox(box: Box, limit: number): Promise<City[]> {
    const index = await loadIndex();
    return notableCities(index, box, limit).map((rank) => index.city(rank));
  }
}
