import { randomUUID } from 'node:crypto';
import { paramNames, type Route } from '@loyalty/shared/contracts/route';
import { expect, test } from 'vitest';
import { statement } from '../src/common/database/sql';
import { routeOfHandler } from '../src/common/http/handles';
import { Prisma } from '../src/generated/prisma/client';
import type { Client } from './support/client';
import { startServer } from './support/server';
import { openShop } from './support/shops';

const server = await startServer();
const routes = [...routeOfHandler.values()];
const named = (route: Route) => `${route.method} ${route.path}`;

const shop = await openShop(server, {
  branches: ['Mitte', 'Wedding'].map((name) => ({ name, address: 'Berlin', lat: 52.5, lng: 13.4 })),
});
const ids: Record<string, string> = { businessId: shop.businessId, branchId: shop.branchId };

async function hire(branchId: string, status: 'active' | 'removed') {
  const person = await server.quickPerson();
  const now = server.clock.now();
  await server.database.prisma.staffMember.create({
    data: {
      businessId: shop.businessId,
      branchId,
      userId: person.user.id,
      status,
      invitedAt: now,
      joinedAt: now,
    },
  });
  return person;
}

async function statusOf(client: Client, route: Route) {
  const params = Object.fromEntries(paramNames(route.path).map((name) => [name, ids[name] ?? randomUUID()]));
  return (await client.send(route, { params, body: route.body && ids })).status;
}

test('only these routes are public', () => {
  expect(
    routes
      .filter((route) => route.access === 'public')
      .map((route) => route.path)
      .sort(),
  ).toEqual([
    '/auth/refresh',
    '/auth/sign-in',
    '/auth/sign-out',
    '/auth/sign-up',
    '/cities',
    '/cities/in-box',
    '/health',
    '/health/live',
    '/service',
  ]);
});

test('every other route admits exactly the roles that it declares', async () => {
  const staff = await hire(shop.branchId, 'active');
  const strangers = [
    await server.quickPerson(),
    (await openShop(server)).owner,
    await hire(shop.branchIds[1]!, 'active'),
    await hire(shop.branchId, 'removed'),
  ];
  for (const route of routes.filter(({ access }) => access !== 'public')) {
    expect(await statusOf(server.anonymous, route), named(route)).toBe(401);
    expect(await statusOf(shop.owner, route), named(route)).toSatisfy((status) =>
      [200, 201, 204, 404, 422].includes(status),
    );
    if (route.access === 'user') continue;
    for (const stranger of strangers) expect(await statusOf(stranger, route), named(route)).toBe(403);
    expect((await statusOf(staff, route)) === 403, named(route)).toBe(route.access === 'owner');
  }
});

test('the OpenAPI document lists every route', async () => {
  const { paths } = await (await fetch(`${server.origin}/api/docs-json`)).json();
  expect(Object.values<object>(paths).flatMap(Object.keys)).toHaveLength(routes.length);
  expect(
    paths['/api/v1/transactions'].post.requestBody.content['application/json'].schema.required,
  ).toContain('occurredAt');
  expect((await fetch(`${server.origin}/api/docs`)).status).toBe(200);
});

test('every Prisma model reads from the migrated database, and leaves out none of its table’s columns', async () => {
  const counts = await server.database.query(
    statement<[], { columns: string[] }>(`
      SELECT array_agg(replace(column_name::text, '_', '') ORDER BY replace(column_name::text, '_', '') COLLATE "C") AS columns
      FROM information_schema.columns WHERE table_schema = 'public' GROUP BY table_name`),
  );
  const tables = counts.map(({ columns }) => columns.join());
  for (const model of Object.values(Prisma.ModelName)) {
    const fields = Object.keys(Reflect.get(Prisma, `${model}ScalarFieldEnum`));
    expect(tables, model).toContain(
      fields
        .map((field) => field.toLowerCase())
        .sort()
        .join(),
    );
    await Reflect.get(
      server.database.prisma,
      model.replace(/^./, (first) => first.toLowerCase()),
    ).findFirst();
  }
});
