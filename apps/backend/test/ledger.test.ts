import { randomUUID } from 'node:crypto';
import { getMe, replaceCard } from '@loyalty/shared/contracts/auth';
import { adjustBalance, awardPoints, listBranchAwards, undoAward } from '@loyalty/shared/contracts/awards';
import { balanceChanged, getBalance, listBalances, listHistory } from '@loyalty/shared/contracts/balances';
import { deleteBracket, updateBracket } from '@loyalty/shared/contracts/brackets';
import { createCampaign, deleteCampaign } from '@loyalty/shared/contracts/campaigns';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@loyalty/shared/rules/time';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { auditLedger } from '../src/ledger/audit';
import { awardBody } from './support/awards';
import { listen, type Person } from './support/fixtures';
import { startServer } from './support/server';
import { openShop, type Shop } from './support/shops';

const server = await startServer();
let shop: Shop;
let maya: Person;
let params: { businessId: string };

beforeEach(async () => {
  shop = await openShop(server, { owner: await server.quickPerson() });
  maya = await server.quickPerson('Maya');
  params = { businessId: shop.businessId };
});
afterEach(async () => expect(await auditLedger(server.database)).toEqual([]));

const send = (body: ReturnType<typeof awardBody>, cashier = shop.owner) =>
  cashier.send(awardPoints, { body });
const award = (changes = {}) => send(awardBody(shop, maya, server.time(), changes));
const balance = () => maya.call(getBalance, { params });
const undo = (awardId: string, occurredAt = server.time(), id = randomUUID()) =>
  shop.owner.send(undoAward, { params: { awardId }, body: { id, occurredAt } });
const adjust = (points: number, id = randomUUID()) =>
  shop.owner.send(adjustBalance, {
    params: { ...params, customerId: maya.user.id },
    body: { id, points, reason: 'Missed scan' },
  });

test('an award reaches the balance, the live connection and the branch’s list', async () => {
  const listener = await listen(maya);
  expect(await award()).toMatchObject({
    status: 201,
    body: { points: 10, balance: { points: 10, visits: 1 } },
  });
  await expect
    .poll(() => listener.heard(balanceChanged))
    .toMatchObject([{ entry: { points: 10 }, totalVisits: 1 }]);
  listener.close();
  expect((await maya.call(listBalances)).items).toMatchObject([
    { ...params, points: 10, available: 10, visits: 1 },
  ]);
  const today = await shop.owner.call(listBranchAwards, {
    params: { branchId: shop.branchId },
    query: { since: server.time() },
  });
  expect(today.items).toMatchObject([{ customer: { displayName: 'Maya' }, points: 10, undone: false }]);
});

test('the tenth visit is priced as Bronze, and the next award as Silver', async () => {
  for (let visit = 1; visit <= 10; visit++) {
    server.advance(4 * HOUR_MS);
    expect((await award()).body.points).toBe(10);
  }
  expect((await award()).body.points).toBe(11);
  expect(await maya.call(getMe)).toMatchObject({ tier: 'silver', totalVisits: 10 });
});

test.each([
  [[8, 11, 13], 2, 13],
  [[8, 12], 2, 12],
  [[12, 7], 2, 12],
  [[12, 9], 1, 12],
])('awards synced for hours %j make %i visits', async (hours, visits, last) => {
  server.advance(DAY_MS);
  const at = (hour: number) => server.time(hour * HOUR_MS - DAY_MS);
  for (const hour of hours) await award({ occurredAt: at(hour) });
  expect(await balance()).toMatchObject({ points: hours.length * 10, visits, lastVisitAt: at(last) });
});

test('a wrong clock costs no award and buys no visit', async () => {
  await Promise.all(
    Array.from({ length: 75 }, (_, index) => award({ occurredAt: server.time(-index * 4 * HOUR_MS) })),
  );
  await award({ occurredAt: '9999-01-01T00:00:00Z' });
  expect(await balance()).toMatchObject({ points: 760, visits: 1, lastVisitAt: server.time() });
});

test('an award is priced and allowed as things stood when it was scanned', async () => {
  const window = { startsAt: server.time(), endsAt: server.time(HOUR_MS) };
  await shop.owner.call(createCampaign, { params, body: { multiplier: 1.5, ...window } });
  const campaign = await shop.owner.call(createCampaign, { params, body: { multiplier: 2, ...window } });
  const scanned = awardBody(shop, maya, server.time());
  server.advance(MINUTE_MS);
  const bracket = { params: { ...params, bracketId: shop.bracketId } };
  await shop.owner.call(updateBracket, { ...bracket, body: { basePoints: 99 } });
  await shop.owner.call(deleteBracket, bracket);
  await shop.owner.call(deleteCampaign, { params: { ...params, campaignId: campaign.id } });
  expect((await award()).body.code).toBe('unknown_bracket');
  await maya.call(replaceCard);
  expect((await award()).body.code).toBe('unknown_customer');
  server.advance(31 * DAY_MS);
  expect(await award()).toMatchObject({ status: 403, body: { code: 'plan_lapsed' } });
  expect(await send(scanned)).toMatchObject({ status: 201, body: { points: 20 } });
});

test('a resend gets the first answer, even after its cashier was removed', async () => {
  const cashier = await server.quickPerson();
  const now = server.clock.now();
  const { staffMember } = server.database.prisma;
  const post = await staffMember.create({
    data: {
      ...params,
      branchId: shop.branchId,
      userId: cashier.user.id,
      status: 'active',
      invitedAt: now,
      joinedAt: now,
    },
  });
  const body = awardBody(shop, maya, server.time());
  const first = await send(body, cashier);
  await award();
  await staffMember.update({ where: { id: post.id }, data: { status: 'removed' } });
  expect(await send(body, cashier)).toEqual({ status: 200, body: first.body });
  expect((await send({ ...body, occurredAt: server.time(1) })).body.code).toBe('id_reused');
  expect((await send({ ...body, id: randomUUID() }, cashier)).status).toBe(403);
  expect((await send(awardBody(shop, shop.owner, server.time()))).body.code).toBe('own_card');
  expect((await balance()).points).toBe(20);
});

test('64 awards at once, each sent twice, are 64 credits and one visit', async () => {
  const bodies = Array.from({ length: 64 }, () => awardBody(shop, maya, server.time()));
  const replies = await Promise.all([...bodies, ...bodies].map((body) => send(body)));
  expect([201, 200].map((status) => replies.filter((reply) => reply.status === status).length)).toEqual([
    64, 64,
  ]);
  expect(await balance()).toMatchObject({ points: 640, visits: 1 });
});

test('short codes are read as people type them, and only wrong ones are limited', async () => {
  const typed = maya.user.shortCode
    .toLowerCase()
    .replace(/0/g, 'o')
    .replace(/1/g, 'l')
    .replace(/^..../, ' $& - ');
  const byCode = async (shortCode: string) => (await award({ qrToken: undefined, shortCode })).status;
  for (let count = 0; count < 25; count++) expect(await byCode(typed)).toBe(201);
  for (let count = 0; count < 20; count++) expect(await byCode('ZZZZZZZZ')).toBe(422);
  expect([await byCode(typed), (await award()).status]).toEqual([429, 201]);
});

test('undo works once, for ten minutes, and never below zero', async () => {
  const [first, second, third] = [
    (await award()).body.id,
    (await award()).body.id,
    (await award()).body.id,
  ] as const;
  const [tappedAt, id] = [server.time(MINUTE_MS), randomUUID()];
  server.advance(10 * MINUTE_MS);
  expect((await undo(second)).body.code).toBe('undo_too_late');
  expect(await undo(first, tappedAt, id)).toMatchObject({ status: 201, body: { points: -10 } });
  expect((await undo(first, tappedAt, id)).status).toBe(200);
  expect((await undo(first, tappedAt)).body.code).toBe('already_undone');
  expect((await adjust(-21)).body.code).toBe('below_zero');
  await adjust(-15);
  expect((await undo(third, tappedAt)).body.code).toBe('below_zero');
  expect(await balance()).toMatchObject({ points: 5, visits: 1, earned: 20 });
});

test('history runs its balance in the order things happened, across pages', async () => {
  server.advance(DAY_MS);
  await award({ occurredAt: server.time(-HOUR_MS) });
  await adjust(7);
  await award({ occurredAt: server.time(-9 * HOUR_MS) });
  const first = await maya.call(listHistory, { params, query: { limit: 2 } });
  const second = await maya.call(listHistory, {
    params,
    query: { limit: 2, cursor: first.nextCursor ?? '' },
  });
  expect([...first.items, ...second.items]).toMatchObject([
    { type: 'adjust', points: 7, balanceAfter: 27, label: 'Missed scan' },
    { type: 'earn', balanceAfter: 20, branchName: 'Mitte', pricing: { basePoints: 10, tier: 'bronze' } },
    { type: 'earn', balanceAfter: 10 },
  ]);
  expect(second.nextCursor).toBeNull();
});

test('the database refuses to rewrite the ledger, and the audit notices a balance that left it', async () => {
  await award();
  const { transaction, balance: balances } = server.database.prisma;
  await expect(transaction.deleteMany()).rejects.toThrow('append-only');
  await balances.updateMany({ where: params, data: { points: 11 } });
  expect(await auditLedger(server.database)).toMatchObject([
    { stored: '11 points, 1 visits', ledger: '10 points, 1 visits' },
  ]);
  await balances.updateMany({ where: params, data: { points: 10 } });
});
