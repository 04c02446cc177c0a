import * as z from 'zod';
import { latitude, longitude, MAX_PAGE_SIZE, pageOf, paragraph, queryNumber } from './fields';
import { boxQuery, southBelowNorth } from './places';
import { route } from './route';

export const city = z.object({
  name: z.string(),
  /** The state or province; empty where the list names none. */
  region: z.string(),
  countryCode: z.string(),
  lat: latitude,
  lng: longitude,
  timeZone: z.string(),
  population: z.int(),
});
export type City = z.infer<typeof city>;

const limit = queryNumber(z.int().min(1).max(MAX_PAGE_SIZE));

export const searchCities = route({
  method: 'GET',
  path: '/cities',
  summary: 'Cities by name, optionally followed by a region or country; best match first, on one page',
  access: 'public',
  query: z.object({ q: paragraph(200), limit: limit.default(10) }),
  reply: pageOf(city),
});

export const listCitiesInBox = route({
  method: 'GET',
  path: '/cities/in-box',
  summary: 'Place names for a map: the largest cities and districts in a box, spread out, on one page',
  access: 'public',
  query: boxQuery.extend({ limit: limit.default(30) }).check(southBelowNorth),
  reply: pageOf(city),
});
