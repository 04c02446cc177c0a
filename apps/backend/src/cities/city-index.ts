import type { City } from '@loyalty/shared/contracts/cities';
import type { LatLng } from '@loyalty/shared/rules/geo';

export const COORDINATE_SCALE = 100_000;

/** Many strings in one buffer: string `n` runs from `offsets[n]` to `offsets[n + 1]`. */
export interface PackedStrings {
  utf8: Buffer;
  offsets: Uint32Array;
}

export interface Region {
  name: string;
  countryCode: string;
  /** Its names and postal codes, as `placeKey` gives them. */
  keys: string[];
}

/**
 * The city list as flat arrays, which load with no parsing and cost the garbage collector nothing. A city is
 * known by its rank: its place in the list, most populous first.
 */
export interface CityTables {
  names: PackedStrings;
  lats: Int32Array;
  lngs: Int32Array;
  populations: Uint32Array;
  regionIds: Uint16Array;
  timeZoneIds: Uint16Array;
  /** 1 for a part of a larger city. */
  districts: Uint8Array;
  /** Every name of every city as a `placeKey`, sorted. */
  keys: PackedStrings;
  /** For each key, twice its city's rank, plus one if it is not the city's main name. */
  keyOwners: Uint32Array;
  regions: Region[];
  timeZones: string[];
  /** Names in many languages by country code, as `placeKey` gives them. */
  countryKeys: Record<string, string[]>;
}

export interface NameMatch {
  rank: number;
  /** A translation, nickname or former name. */
  alternate: boolean;
}

// Weights are powers of ten of population. A city called by another name counts as 30 times smaller: Rome
// still leads for "Roma", while Austin, once called Waterloo, falls behind the towns that are called so today.
const ALTERNATE_PENALTY = 1.5;
const SMALLEST_POPULATION = 100;

function read<Value>(column: ArrayLike<Value>, position: number): Value {
  const value = column[position];
  if (value === undefined) throw new RangeError('The city index is damaged; generate it again');
  return value;
}

function unpack({ utf8, offsets }: PackedStrings, position: number): string {
  return utf8.toString('utf8', read(offsets, position), read(offsets, position + 1));
}

export class CityIndex {
  readonly size: number;
  private readonly countryNames: ReadonlySet<string>;

  constructor(private readonly tables: CityTables) {
    this.size = tables.lats.length;
    this.countryNames = new Set(Object.values(tables.countryKeys).flat());
  }

  city(rank: number): City {
    const { names, populations, timeZones, timeZoneIds } = this.tables;
    const region = this.region(rank);
    return {
      name: unpack(names, rank),
      region: region.name,
      countryCode: region.countryCode,
      ...this.position(rank),
      timeZone: read(timeZones, read(timeZoneIds, rank)),
      population: read(populations, rank),
    };
  }

  position(rank: number): LatLng {
    return {
      lat: read(this.tables.lats, rank) / COORDINATE_SCALE,
      lng: read(this.tables.lngs, rank) / COORDINATE_SCALE,
    };
  }

  region(rank: number): Region {
    return read(this.tables.regions, read(this.tables.regionIds, rank));
  }

  /** The names of the city's country, and its code. */
  countryKeys(rank: number): readonly string[] {
    return this.tables.countryKeys[this.region(rank).countryCode] ?? [];
  }

  /** Whether this is the name of a country; two letters could as well be a state or a word. */
  isCountryName(key: string): boolean {
    return this.countryNames.has(key) && !/^[a-z]{2}$/.test(key);
  }

  isDistrict(rank: number): boolean {
    return this.tables.districts[rank] === 1;
  }

  /** How likely it is that someone who gives this name means this city. */
  weight({ rank, alternate }: NameMatch): number {
    const population = Math.max(SMALLEST_POPULATION, read(this.tables.populations, rank));
    return Math.log10(population) - (alternate ? ALTERNATE_PENALTY : 0);
  }

  named(key: string): Generator<NameMatch> {
    return this.matchesBetween(key, `${key}\u0000`);
  }

  /** Names that begin with the key and go on. */
  continuing(key: string): Generator<NameMatch> {
    return this.matchesBetween(`${key}\u0000`, `${key}\uFFFF`);
  }

  private *matchesBetween(from: string, before: string): Generator<NameMatch> {
    const owners = this.tables.keyOwners.subarray(this.firstKeyFrom(from), this.firstKeyFrom(before));
    for (const owner of owners) yield { rank: owner >>> 1, alternate: (owner & 1) === 1 };
  }

  private firstKeyFrom(key: string): number {
    let [low, high] = [0, this.tables.keyOwners.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (unpack(this.tables.keys, middle) < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
