import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { btree_gist } from '@electric-sql/pglite/contrib/btree_gist';
import { cube } from '@electric-sql/pglite/contrib/cube';
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { rooms } from '@loyalty/shared/contracts/live';
import { CATEGORIES, type Category } from '@loyalty/shared/rules/categories';
import * as geo from '@loyalty/shared/rules/geo';
import { HOUR_MS } from '@loyalty/shared/rules/time';
import { readBusinessPage, type BusinessPage } from '../src/discovery/business-list';
import { MapAnnouncer } from '../src/discovery/map-announcer';
import type { MapFilter } from '../src/discovery/map-filter';
import { MapIndex, type RunSql } from '../src/discovery/map-index';

const database = new PGlite({ extensions: { btree_gist, cube, pg_trgm } });
const run: RunSql = async <Row>(text: string, values: unknown[]) =>
  (await database.query<Row>(text, values)).rows;
const index = new MapIndex(run);
const userId = randomUUID();
const at = (hour: number) => new Date(Date.UTC(2027, 0, 1) + hour * HOUR_MS);

interface Shop {
  name: string;
  category: Category;
  lapsesAt: number | null;
  eventAt: number | null;
  places: geo.LatLng[];
}

async function open(shop: Shop) {
  const id = randomUUID();
  await run(
    `INSERT INTO businesses (id, owner_id, name, category, description, plan_id, plan_status, lapses_at, created_at)
     VALUES ($1, $2, $3, $4, '', 'multi', $5, $6, $7)`,
    [
      id,
      userId,
      shop.name,
      shop.category,
      shop.lapsesAt ? 'trial' : 'active',
      shop.lapsesAt && at(shop.lapsesAt),
      at(0),
    ],
  );
  const branches = shop.places.map((place) => ({ ...place, id: randomUUID() }));
  await run(
    `INSERT INTO branches (id, business_id, name, address, lat, lng, time_zone, created_at)
     SELECT id, $1, '', '', lat, lng, 'UTC', $2 FROM json_to_recordset($3::text::json) AS b (id uuid, lat float8, lng float8)`,
    [id, at(0), JSON.stringify(branches)],
  );
  if (shop.eventAt !== null) {
    await run(
      `INSERT INTO events (id, business_id, title, starts_at, ends_at, slot_cap, created_at)
       VALUES ($1, $1, 'Tasting', $2, $3, 2, $2)`,
      [id, at(shop.eventAt), at(shop.eventAt + 2)],
    );
  }
  return { ...shop, id, branches };
}

const TOWNS = [
  { lat: 52.5, lng: 13.4 },
  { lat: -16.8, lng: 180 },
  { lat: 88, lng: -40 },
];
const SPANS = [0.002, 0.03, 1, 20, 170, 360];
const offset = fc.integer({ min: -500, max: 500 }).map((n) => n / 1000);
const place = fc
  .tuple(fc.constantFrom(...TOWNS), fc.constantFrom(0, 0.001, 0.001, 0.03, 1, 20, 170), offset, offset)
  .map(([town, span, north, east]) => ({
    lat: Math.min(90, Math.max(-90, town.lat + north * span)),
    lng: geo.wrapLongitude(town.lng + east * span),
  }));
const box = fc
  .tuple(place, fc.constantFrom(...SPANS))
  .map(([centre, span]) => geo.boxAround(centre, span, span));
const filter = fc.record(
  { category: fc.subarray([...CATEGORIES]), hasEvent: fc.boolean(), q: fc.constantFrom('luna', 'sol') },
  { requiredKeys: [] },
);
const hour = fc.integer({ min: 0, max: 5 });
const shops: Awaited<ReturnType<typeof open>>[] = [];

function matching(within: geo.Box, { category = [], hasEvent, q = '' }: MapFilter, now: number) {
  return shops
    .filter((shop) => (shop.lapsesAt ?? Infinity) > now && shop.name.toLowerCase().includes(q))
    .filter((shop) => category.length === 0 || category.includes(shop.category))
    .filter(({ eventAt }) => !hasEvent || (eventAt !== null && eventAt <= now && now < eventAt + 2))
    .map((shop) => ({ ...shop, branches: shop.branches.filter((branch) => geo.boxContains(within, branch)) }))
    .filter(({ branches }) => branches.length > 0);
}

beforeAll(async () => {
  const folder = new URL('../prisma/migrations/', import.meta.url);
  for (const file of readdirSync(folder)) await database.exec(readFileSync(new URL(file, folder), 'utf8'));
  await run(`INSERT INTO users (id, name_cipher, created_at) VALUES ($1, '', $2)`, [userId, at(0)]);
  const shop = fc.record({
    name: fc.constantFrom('Luna', 'Luna Bar', 'Sol'),
    category: fc.constantFrom(...CATEGORIES),
    lapsesAt: fc.constantFrom(null, null, null, 2, 4),
    eventAt: fc.option(hour),
    places: fc.array(place, { minLength: 1, maxLength: 20, size: 'max' }),
  });
  for (const each of fc.sample(shop, { seed: 1, numRuns: 250 })) shops.push(await open(each));
}, 120_000);
afterAll(() => database.close());

test('a viewport matches brute force, whichever way the clock moves', { timeout: 120_000 }, async () => {
  const property = fc.asyncProperty(box, filter, hour, async (within, wanted, now) => {
    const { pins, cells } = await index.view(within, wanted, at(now));
    const expected = matching(within, wanted, now).flatMap(({ branches }) => branches.map(({ id }) => id));
    if (expected.length <= 300) {
      expect([pins.map(({ branchId }) => branchId).sort(), cells]).toEqual([expected.sort(), []]);
      return;
    }
    const counted = cells.reduce((sum, { count }) => sum + count, 0);
    const span = geo.boxWidth(within) * 2;
    const wider = matching(geo.boxAround(geo.boxCentre(within), span, span), wanted, now);
    expect(pins).toEqual([]);
    expect(counted).toBeGreaterThanOrEqual(expected.length);
    expect(counted).toBeLessThanOrEqual(wider.flatMap(({ branches }) => branches).length);
  });
  await fc.assert(property, { seed: 2, numRuns: 80, endOnFailure: true });
});

test('pages list each business once, nearest first', { timeout: 120_000 }, async () => {
  const property = fc.asyncProperty(place, box, filter, hour, async (origin, within, wanted, now) => {
    const listed: BusinessPage['items'] = [];
    let after: BusinessPage['next'] | undefined;
    while (after !== null) {
      const page = await readBusinessPage(
        index,
        { ...origin, ...within, ...wanted, limit: 40, userId, after },
        at(now),
      );
      listed.push(...page.items);
      after = page.next;
    }
    const expected = matching(within, wanted, now).map(({ id, branches }) => [
      id,
      Math.round(Math.min(...branches.map((branch) => geo.distanceMeters(origin, branch)))),
    ]);
    const distances = listed.map(({ distanceMeters }) => distanceMeters ?? NaN);
    expect(listed.map(({ id, distanceMeters }) => [id, distanceMeters]).sort()).toEqual(expected.sort());
    expect(distances).toEqual([...distances].sort((a, b) => a - b));
  });
  await fc.assert(property, { seed: 3, numRuns: 30, endOnFailure: true });
});

const ISLAND = { lat: -60, lng: 100 };
const AROUND_ISLAND = geo.boxAround(ISLAND, 0.1, 0.1);
const islandShop = (name: string, eventAt: number | null = null) =>
  open({ name, category: 'cafe', lapsesAt: null, eventAt, places: [ISLAND] });

test('a name is found in any case and accent, and its symbols stay text', async () => {
  const names = ['Café MÜLLER’s', '100% Juice', 'a_b', 'axb', 'КОФЕ', '東京カフェ'];
  for (const name of names) await islandShop(name);
  const found = async (q: string) =>
    (await index.view(AROUND_ISLAND, { q }, at(0))).pins.map(({ name }) => name);
  for (const [position, q] of ["muller's CAFE", '%', 'a_b', 'AXB', 'кофе', '東京'].entries()) {
    expect(await found(q)).toEqual([names[position]]);
  }
  expect(await found('...')).toEqual([]);
});

test('edits reach pins, cells and the areas that watch them', async () => {
  const { id } = await islandShop('Harbour', 0);
  const pins = async () => (await index.view(AROUND_ISLAND, { q: 'harbour' }, at(1))).pins;
  const total = async () =>
    (await index.view(geo.WORLD, {}, at(1))).cells.reduce((sum, { count }) => sum + count, 0);
  const heard: string[][] = [];
  const announcer = new MapAnnouncer(index, {
    now: () => at(1),
    send: (names, { businessId }) => businessId === id && heard.push(names),
    failed: (error) => expect.unreachable(String(error)),
  });
  while ((await index.takeNews([])).length > 0);

  await run('UPDATE events SET slots_claimed = 1 WHERE id = $1', [id]);
  announcer.businessChanged(id);
  announcer.businessChanged(id);
  await announcer.announce();
  expect(heard).toEqual([geo.areasOf(ISLAND).map(rooms.area)]);
  expect(await pins()).toMatchObject([{ hasEvent: true, slotsLeft: 1 }]);

  await run('UPDATE events SET slots_claimed = 2 WHERE id = $1', [id]);
  await run(`UPDATE businesses SET category = 'bar' WHERE id = $1`, [id]);
  expect(await pins()).toMatchObject([{ hasEvent: false, category: 'bar' }]);

  const before = await total();
  await announcer.announce();
  await run('UPDATE branches SET lng = 0 WHERE business_id = $1', [id]);
  await announcer.announce();
  expect([await pins(), await total()]).toEqual([[], before]);
  const watched = geo.areasCovering(AROUND_ISLAND).map(rooms.area);
  expect(heard.at(-1)?.filter((name) => watched.includes(name))).toHaveLength(1);

  await run('UPDATE businesses SET deleted_at = $2 WHERE id = $1', [id, at(1)]);
  expect(await total()).toBe(before - 1);
});
