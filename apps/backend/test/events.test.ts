import { randomUUID } from 'node:crypto';
import {
  claimEvent,
  createEvent,
  deleteEvent,
  endEvent,
  fulfilClaim,
  listEvents,
  listOpenClaims,
  listUpcomingEvents,
  updateEvent,
  type NewEvent,
} from '@loyalty/shared/contracts/events';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
  savePushToken,
} from '@loyalty/shared/contracts/notifications';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@loyalty/shared/rules/time';
import { expect, test } from 'vitest';
import { EventNews } from '../src/events/event-news';
import type { Person } from './support/fixtures';
import { onPostgres, startServer } from './support/server';
import { openShop, type Shop } from './support/shops';

const server = await startServer();
const { prisma } = server.database;

const draft = (changes: Partial<NewEvent> = {}) => ({
  title: 'Free cold brew',
  startsAt: server.time(-MINUTE_MS),
  endsAt: server.time(HOUR_MS),
  ...changes,
});

async function post(changes: Partial<NewEvent> = {}, given?: Shop) {
  const shop = given ?? (await openShop(server));
  const event = await shop.owner.call(createEvent, {
    params: { businessId: shop.businessId },
    body: draft(changes),
  });
  return { ...shop, event, params: { businessId: shop.businessId, eventId: event.id } };
}

async function crowd(size: number) {
  const people: Person[] = [];
  while (people.length < size) {
    const batch = Array.from({ length: Math.min(25, size - people.length) }, () => server.quickPerson());
    people.push(...(await Promise.all(batch)));
  }
  return people;
}

const noticesOf = async (person: Person) =>
  (await person.call(listNotifications, {})).items.map(({ type }) => type);

const [customers, slotCap] = onPostgres ? [1000, 50] : [50, 3];
test(
  `${customers} customers claiming ${slotCap} slots at once get exactly ${slotCap}`,
  { timeout: 180_000 },
  async () => {
    const { owner, params } = await post({ slotCap });
    const replies = await Promise.all(
      (await crowd(customers)).map((person) => person.send(claimEvent, { params })),
    );
    const won = replies.filter(({ status }) => status === 201);
    expect(new Set(won.map(({ body }) => body.code)).size).toBe(slotCap);
    expect(
      replies.filter(({ status, body }) => status === 409 && body.message === 'Event full'),
    ).toHaveLength(customers - slotCap);
    expect((await owner.call(listEvents, { params })).items).toMatchObject([
      { status: 'full', slotsClaimed: slotCap },
    ]);
  },
);

test('repeated taps on the last slot give one claim, and the cap moves only above the claims', async () => {
  const { owner, params } = await post({ slotCap: 1 });
  const person = await server.quickPerson();
  const taps = await Promise.all([1, 2, 3].map(() => person.send(claimEvent, { params })));
  expect(taps.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect(new Set(taps.map(({ body }) => body.id)).size).toBe(1);
  expect((await owner.call(updateEvent, { params, body: { slotCap: 2 } })).status).toBe('live');
  await (await server.quickPerson()).call(claimEvent, { params });
  expect((await owner.send(updateEvent, { params, body: { slotCap: 1 } })).body.code).toBe(
    'cap_below_claims',
  );
  expect((await owner.send(updateEvent, { params, body: { endsAt: server.time(-DAY_MS) } })).status).toBe(
    422,
  );
  expect((await person.send(updateEvent, { params, body: { title: 'Mine' } })).status).toBe(403);
});

test('the window includes its start and excludes its end, and a late code lasts 15 minutes', async () => {
  const { owner, branchId, params } = await post({
    startsAt: server.time(MINUTE_MS),
    endsAt: server.time(2 * MINUTE_MS),
  });
  const [early, late] = [await server.quickPerson(), await server.quickPerson()];
  expect((await early.send(claimEvent, { params })).body.code).toBe('event_not_live');
  server.advance(MINUTE_MS);
  const { id, code, expiresAt } = await early.call(claimEvent, { params });
  expect(expiresAt).toBe(server.time(15 * MINUTE_MS));
  server.advance(MINUTE_MS);
  expect((await late.send(claimEvent, { params })).body.code).toBe('event_not_live');
  expect((await early.call(listOpenClaims, {})).items).toMatchObject([{ id }]);
  server.advance(14 * MINUTE_MS);
  expect((await early.call(listOpenClaims, {})).items).toEqual([]);
  expect(
    (await owner.send(fulfilClaim, { params: { claimId: id }, body: { branchId, code } })).body.code,
  ).toBe('expired');
});

test('a code is fulfilled once, at its own business, and a retry succeeds again', async () => {
  const { owner, branchId, params } = await post();
  const other = await openShop(server);
  const { id, code } = await (await server.quickPerson()).call(claimEvent, { params });
  const request = {
    params: { claimId: id },
    body: { branchId, code: code.toLowerCase(), confirmationId: randomUUID() },
  };
  const elsewhere = await other.owner.send(fulfilClaim, {
    ...request,
    body: { branchId: other.branchId, code },
  });
  expect(elsewhere.body.code).toBe('unknown_code');
  expect((await owner.call(fulfilClaim, request)).status).toBe('fulfilled');
  expect((await owner.call(fulfilClaim, request)).status).toBe('fulfilled');
  const again = await owner.send(fulfilClaim, { ...request, body: { branchId, code } });
  expect(again.body).toMatchObject({ code: 'already_confirmed', details: { branch: 'Mitte' } });
});

test('a tier-only reward locks its event, and only the business’s own rewards can be named', async () => {
  const shop = await openShop(server);
  const { id: rewardId } = await prisma.reward.create({
    data: {
      businessId: shop.businessId,
      title: 'Tasting',
      costPoints: 80,
      minTier: 'gold',
      createdAt: server.time(),
    },
  });
  const { params } = await post({ rewardId }, shop);
  expect((await (await server.quickPerson()).send(claimEvent, { params })).body.code).toBe('tier_too_low');
  const other = await openShop(server);
  expect(
    (
      await other.owner.send(createEvent, {
        params: { businessId: other.businessId },
        body: draft({ rewardId }),
      })
    ).status,
  ).toBe(422);
});

test('the event-live notice arrives once, beside another server and after a crash', async () => {
  const { businessId, event } = await post({ startsAt: server.time(MINUTE_MS) });
  const [fan, stranger] = [await server.quickPerson(), await server.quickPerson()];
  await prisma.favourite.create({ data: { businessId, userId: fan.user.id, createdAt: server.time() } });
  const news = server.app.get(EventNews);
  await news.sweep();
  expect(await noticesOf(fan)).toEqual([]);
  expect((await fan.call(listUpcomingEvents, {})).items).toMatchObject([{ id: event.id }]);

  server.advance(MINUTE_MS);
  await Promise.all([news.announceStarted(null), news.announceStarted(null)]);
  await prisma.event.update({ where: { id: event.id }, data: { announcedAt: null } });
  await news.sweep();
  expect([await noticesOf(fan), await noticesOf(stranger)]).toEqual([['event_live'], []]);
  expect(await fan.call(countUnreadNotifications)).toEqual({ count: 1 });
  await fan.call(markNotificationsRead, { body: { upTo: server.time() } });
  expect(await fan.call(countUnreadNotifications)).toEqual({ count: 0 });
});

test('claimants are told once when an event ends early or is deleted', async () => {
  const { owner, branchId, params } = await post();
  const person = await server.quickPerson();
  const { id, code } = await person.call(claimEvent, { params });
  expect((await owner.call(endEvent, { params })).status).toBe('ended');
  expect(await noticesOf(person)).toEqual(['event_withdrawn']);
  await owner.call(deleteEvent, { params });
  expect(await noticesOf(person)).toEqual(['event_withdrawn']);
  expect(
    (await owner.send(fulfilClaim, { params: { claimId: id }, body: { branchId, code } })).body.code,
  ).toBe('canceled');
  expect((await person.send(claimEvent, { params })).status).toBe(404);
});

test('a push token is stored encrypted', async () => {
  const person = await server.quickPerson();
  await person.call(savePushToken, { body: { pushToken: 'device-token' } });
  const { pushTokenCipher } = await prisma.user.findUniqueOrThrow({ where: { id: person.user.id } });
  expect(server.vault.decrypt(pushTokenCipher)).toBe('device-token');
});

test('a lapsed plan stops new events', async () => {
  const shop = await openShop(server);
  await prisma.business.update({ where: { id: shop.businessId }, data: { lapsesAt: server.time() } });
  expect(
    (await shop.owner.send(createEvent, { params: { businessId: shop.businessId }, body: draft() })).body
      .code,
  ).toBe('plan_lapsed');
});
