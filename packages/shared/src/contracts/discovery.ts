import * as z from 'zod';
import type { Category } from '../rules/categories';
import {
  category,
  id,
  latitude,
  longitude,
  pageOf,
  pageQuery,
  paragraph,
  queryNumber,
  timestamp,
} from './fields';
import { liveMessage } from './live';
import { boxQuery, southBelowNorth } from './places';
import { problem } from './problems';
import { route } from './route';

/** Up to this many matching branches in a box all come as pins. */
export const MAX_PINS = 300;
export const MAX_SEARCH_LENGTH = 100;

const categoryList: z.ZodType<Category[], string> = z.preprocess(
  // A repeated parameter arrives as an array, whose text is the same comma-separated list.
  (list: string) =>
    String(list)
      .toLowerCase()
      .split(/[\s,]+/)
      .filter((name) => name !== ''),
  z.array(category),
);

const queryFlag: z.ZodType<boolean, boolean | string> = z.preprocess(
  (value: boolean | string) => String(value) || 'false',
  z.stringbool(),
);

const filters = {
  /** Comma-separated, such as `cafe,bakery`. Empty means all. */
  category: categoryList.optional(),
  /** True keeps only businesses whose event is live with a slot left. */
  hasEvent: queryFlag.optional(),
  /** Words of the business's name, in any order, case and accents. */
  q: paragraph(MAX_SEARCH_LENGTH).optional(),
};

function allOrNone(...values: unknown[]): boolean {
  return values.every((value) => (value === undefined) === (values[0] === undefined));
}

export const pin = z.object({
  businessId: id,
  branchId: id,
  lat: latitude,
  lng: longitude,
  name: z.string(),
  category,
  hasEvent: z.boolean(),
  /** Of the event that the list shows; null when it is unlimited or there is none. */
  slotsLeft: z.int().nullable(),
});
export type Pin = z.infer<typeof pin>;

/** Branches counted together, placed at their mean position. */
export const cell = z.object({ lat: latitude, lng: longitude, count: z.int(), hasEvent: z.boolean() });
export type Cell = z.infer<typeof cell>;

export const mapView = z.object({ pins: z.array(pin), cells: z.array(cell) });
export type MapView = z.infer<typeof mapView>;

export const getMap = route({
  method: 'GET',
  path: '/map',
  summary: 'The branches in a box: all as pins up to 300, otherwise all counted in cells',
  access: 'user',
  query: boxQuery.extend(filters).check(southBelowNorth),
  reply: mapView,
});
export type MapQuery = z.output<typeof getMap.query>;

export const listedBusiness = z.object({
  id,
  name: z.string(),
  category,
  /** Its nearest branch, among those in the box if one was given. */
  branch: z.object({ id, name: z.string(), address: z.string(), lat: latitude, lng: longitude }),
  /** From `lat` and `lng`, or else from the centre of the box; null with neither. */
  distanceMeters: z.int().nullable(),
  /** Null until someone reviews it. */
  rating: z.object({ average: z.number(), count: z.int() }).nullable(),
  /** The caller's points there; null without a balance. */
  points: z.int().nullable(),
  /** Of its live events with a slot left, the one that ends first. `slotsLeft` is null when unlimited. */
  event: z.object({ id, title: z.string(), slotsLeft: z.int().nullable(), endsAt: timestamp }).nullable(),
});
export type ListedBusiness = z.infer<typeof listedBusiness>;

export const listBusinesses = route({
  method: 'GET',
  path: '/businesses',
  summary:
    'Businesses, each once: nearest first, or in a stable order when given neither a position nor a box',
  access: 'user',
  query: pageQuery
    .extend({
      lat: queryNumber(latitude).optional(),
      lng: queryNumber(longitude).optional(),
      ...boxQuery.partial().shape,
      ...filters,
    })
    .refine(
      ({ lat, lng }) => allOrNone(lat, lng),
      problem(
        {
          en: 'Give both lat and lng, or neither.',
          fr: 'Indiquez lat et lng, ou aucun des deux.',
          ar: 'أرسل lat وlng معًا أو اتركهما.',
        },
        'lat',
      ),
    )
    .refine(
      ({ west, south, east, north }) => allOrNone(west, south, east, north),
      problem(
        {
          en: 'Give all of west, south, east and north, or none.',
          fr: 'Indiquez west, south, east et north, ou aucun.',
          ar: 'أرسل west وsouth وeast وnorth معًا أو اتركها.',
        },
        'west',
      ),
    )
    .check(southBelowNorth),
  reply: pageOf(listedBusiness),
});
export type BusinessListQuery = z.output<typeof listBusinesses.query>;

/**
 * To the areas of a business's branches (see `areasCovering`), merged during bursts: its event started,
 * lost a slot, filled or ended, or one of its pins appeared, changed or went.
 */
export const areaChanged = liveMessage<{ businessId: string }>('area.changed');
