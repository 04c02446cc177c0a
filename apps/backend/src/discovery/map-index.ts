import {
  MAX_PINS,
  type Cell,
  type ListedBusiness,
  type MapView,
  type Pin,
} from '@loyalty/shared/contracts/discovery';
import type { Category } from '@loyalty/shared/rules/categories';
import {
  boxAround,
  boxContains,
  countTiles,
  distanceMeters,
  tileRanges,
  WORLD,
  type Box,
  type LatLng,
} from '@loyalty/shared/rules/geo';
import { shelvesOf, sqlBoxes, type MapFilter } from './map-filter';
import {
  ADVANCE,
  COUNTED_CELLS,
  NEAREST,
  NEAREST_NAMED,
  PINS,
  STORED_CELLS,
  TAKE_NEWS,
  type Path,
} from './map.queries';

/** Runs one statement, prepared where the database allows, and gives its rows. */
export type RunSql = <Row>(text: string, values: unknown[]) => Promise<Row[]>;

/** Where a page of the list ended. `chord` is the straight line from the origin, in metres. */
export interface ListPosition {
  chord: number;
  id: string;
}

export interface NearestSearch extends MapFilter {
  origin: LatLng;
  box?: Box;
  after?: ListPosition;
  limit: number;
  /** Whose points to show. */
  userId: string;
}

export type NearbyBusiness = ListedBusiness & ListPosition & { distanceMeters: number };

type PinRow = [string, string, number, number, string, Category, boolean, number | null];

/** The levels that `map_cells` holds, finest first. */
const STORED_LEVELS = [16, 14, 12, 10, 8, 6, 4];
const STREET_LEVELS = [22, 20, 18];
const MAX_CELLS = 400;
/** Up to this many places, walking a box and reading each name beats looking the name up worldwide. */
const MAX_PLACES_WALKED = 10_000;
/** A name search first tries this far around its origin, which is enough for a common word in a city. */
const NEIGHBOURHOOD = { degrees: 0.1, meters: 5000, maxLat: 89 };
const BEFORE_FIRST: ListPosition = { chord: -1, id: '00000000-0000-0000-0000-000000000000' };

function finestLevel(box: Box, levels: readonly number[]): number {
  return levels.find((level) => countTiles(box, level) <= MAX_CELLS) ?? Math.min(...levels);
}

/** Cells say whether they hold an event, so they read the events' shelves too. */
function cellShelves(filter: MapFilter): number[] {
  return [...new Set([...shelvesOf(filter), ...shelvesOf({ ...filter, hasEvent: true })])];
}

/** Reads the map's index (see docs/map-index.md). Every answer holds for the moment that it is asked for. */
export class MapIndex {
  private advancing: Promise<unknown> = Promise.resolve();

  constructor(private readonly run: RunSql) {}

  async view(box: Box, filter: MapFilter, now: Date): Promise<MapView> {
    const search = filter.q || null;
    const path = search === null ? 'place' : await this.pathFor(box, filter, now);
    const unfiltered = search === null && !filter.hasEvent && !filter.category?.length;
    const [found] = await this.read<{ crowded: boolean; pins: PinRow[] }>(
      PINS[unfiltered ? 'all' : path],
      now,
      [shelvesOf(filter), sqlBoxes(box), search, MAX_PINS],
    );
    if (!found?.crowded) return { pins: (found?.pins ?? []).map(toPin), cells: [] };

    const level = finestLevel(box, [...STREET_LEVELS, ...STORED_LEVELS]);
    if (search === null && STORED_LEVELS.includes(level)) {
      return { pins: [], cells: await this.storedCells(box, filter, now) };
    }
    const values = [cellShelves(filter), sqlBoxes(box), search, level, Number(filter.hasEvent ?? false)];
    return { pins: [], cells: await this.read<Cell>(COUNTED_CELLS[path], now, values) };
  }

  /** Businesses nearest first, each once, at its nearest branch within the box. */
  async nearest(search: NearestSearch, now: Date): Promise<NearbyBusiness[]> {
    const { origin, box = WORLD, limit } = search;
    if (!search.q) return this.list(NEAREST, search, box, now);

    const around = neighbourhood(origin, box);
    if (around) {
      const close = await this.list(NEAREST_NAMED.place, search, around, now);
      if ((close[limit - 1]?.distanceMeters ?? Infinity) < NEIGHBOURHOOD.meters) return close;
    }
    return this.list(NEAREST_NAMED[await this.pathFor(box, search, now)], search, box, now);
  }

  /** Applies the trials and events that the clock has passed. Calls take turns, to use one connection at most. */
  async advance(now: Date): Promise<void> {
    const turn = this.advancing.then(() => this.run(ADVANCE, [now]));
    this.advancing = turn.catch(() => undefined);
    await turn;
  }

  /** Where these businesses are, and where any pin has come or gone since the last call on any server. */
  takeNews(businessIds: readonly string[]): Promise<{ businessId: string; places: LatLng[] }[]> {
    return this.run(TAKE_NEWS, [businessIds]);
  }

  private async list(sql: string, search: NearestSearch, box: Box, now: Date): Promise<NearbyBusiness[]> {
    const { origin, after = BEFORE_FIRST } = search;
    const rows = await this.read<Omit<NearbyBusiness, 'distanceMeters'>>(sql, now, [
      shelvesOf(search),
      sqlBoxes(box),
      search.q || null,
      origin.lat,
      origin.lng,
      after.chord,
      after.id,
      search.limit,
      search.userId,
    ]);
    return rows.map((row) => ({
      ...row,
      distanceMeters: Math.round(distanceMeters(origin, row.branch)),
      event: row.event && { ...row.event, endsAt: new Date(row.event.endsAt).toISOString() },
    }));
  }

  private storedCells(box: Box, filter: MapFilter, now: Date): Promise<Cell[]> {
    const level = finestLevel(box, STORED_LEVELS);
    const ranges = tileRanges(box, level);
    const columns = ranges.flatMap(({ minX, maxX }) =>
      Array.from({ length: maxX - minX + 1 }, (_, n) => minX + n),
    );
    return this.read(STORED_CELLS, now, [
      cellShelves(filter),
      columns,
      level,
      Number(filter.hasEvent ?? false),
      ranges[0]?.minY,
      ranges[0]?.maxY,
    ]);
  }

  private async pathFor(box: Box, filter: MapFilter, now: Date): Promise<Path> {
    const cells = await this.storedCells(box, filter, now);
    return cells.reduce((sum, { count }) => sum + count, 0) <= MAX_PLACES_WALKED ? 'place' : 'name';
  }

  private async read<Item>(sql: string, now: Date, values: unknown[]): Promise<Item[]> {
    const ask = (): Promise<{ stale: boolean; items: Item[] | null }[]> => this.run(sql, [now, ...values]);
    let [reading] = await ask();
    if (reading?.stale) {
      await this.advance(now);
      [reading] = await ask();
    }
    return reading?.items ?? [];
  }
}

function toPin([businessId, branchId, lat, lng, name, category, hasEvent, slotsLeft]: PinRow): Pin {
  return { businessId, branchId, lat, lng, name, category, hasEvent, slotsLeft };
}

/** A box that holds the whole neighbourhood of the origin, if the searched box holds all of it too. */
function neighbourhood(origin: LatLng, searched: Box): Box | null {
  if (Math.abs(origin.lat) > NEIGHBOURHOOD.maxLat) return null;
  const lngSpan = NEIGHBOURHOOD.degrees / Math.cos((origin.lat * Math.PI) / 180);
  const box = boxAround(origin, NEIGHBOURHOOD.degrees, lngSpan);
  const corners = [origin, { lat: box.south, lng: box.west }, { lat: box.north, lng: box.east }];
  const inside = box.west < box.east && searched.west < searched.east;
  return inside && corners.every((corner) => boxContains(searched, corner)) ? box : null;
}
