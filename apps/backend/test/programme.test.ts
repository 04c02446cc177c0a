import {
  createBracket,
  deleteBracket,
  listBrackets,
  updateBracket,
} from '@loyalty/shared/contracts/brackets';
import { createBusiness, getBusinessSettings, updateBusiness } from '@loyalty/shared/contracts/businesses';
import {
  createCampaign,
  deleteCampaign,
  listCampaigns,
  updateCampaign,
} from '@loyalty/shared/contracts/campaigns';
import { counterSetupChanged, getCounterSetup } from '@loyalty/shared/contracts/counter';
import { listWorkplaces } from '@loyalty/shared/contracts/workplaces';
import { TRIAL_MS } from '@loyalty/shared/rules/plans';
import { HOUR_MS } from '@loyalty/shared/rules/time';
import { expect, test } from 'vitest';
import { listen } from './support/fixtures';
import { startServer } from './support/server';
import { openShop } from './support/shops';

const server = await startServer();

const profile = { name: 'Crumb', category: 'bakery', description: '', planId: 'growth' } as const;
const munich = { name: 'Altstadt', address: 'Marienplatz 1, München' };
const lunch = { label: 'Lunch', minAmountMinor: 1000, currency: 'eur', basePoints: 25 };

test('branches are placed by address or position, and the business becomes a workplace', async () => {
  const owner = await server.quickPerson();
  const branches = [munich, { name: 'Pier', address: 'By the sea', lat: 34.01, lng: -118.49 }];
  const business = await owner.call(createBusiness, { body: { ...profile, branches } });
  expect(business.branches.map((branch) => branch.timeZone)).toEqual([
    'Europe/Berlin',
    'America/Los_Angeles',
  ]);
  expect(business.branches[0]?.lat).toBeCloseTo(48.14, 1);

  await owner.call(updateBusiness, { params: { businessId: business.id }, body: { name: 'Crumbs' } });
  expect((await owner.call(listWorkplaces)).items).toMatchObject([
    { name: 'Crumbs', role: 'owner', branches: [{ name: 'Altstadt' }, { name: 'Pier' }] },
  ]);
});

test('an unknown town or a branch past the cap is refused by field, and nothing is kept', async () => {
  const owner = await server.quickPerson();
  const lost = await owner.send(createBusiness, {
    body: { ...profile, branches: [munich, { name: 'B', address: 'Qxzqxz' }] },
  });
  expect([lost.status, Object.keys(lost.body.fields ?? {})]).toEqual([422, ['branches.1.address']]);
  const many = await owner.send(createBusiness, {
    body: { ...profile, planId: 'starter', branches: [munich, munich] },
  });
  expect(many.body.code).toBe('plan_limit');
  expect((await owner.call(listWorkplaces)).items).toEqual([]);
});

test('brackets may touch but not overlap, even when added together', async () => {
  const { owner, businessId, bracketId } = await openShop(server);
  const params = { businessId };
  const replies = await Promise.all([1, 2, 3].map(() => owner.send(createBracket, { params, body: lunch })));
  expect(replies.map((reply) => reply.status).sort()).toEqual([201, 409, 409]);

  const edit = (body: object) => owner.send(updateBracket, { params: { businessId, bracketId }, body });
  expect((await edit({ maxAmountMinor: 1001 })).body.message).toContain('Lunch');
  expect((await edit({ minAmountMinor: 1000 })).body.code).toBe('empty_range');
  expect((await edit({ basePoints: 12 })).body).toMatchObject({ basePoints: 12, maxAmountMinor: 1000 });
  expect((await owner.call(listBrackets, { params })).items.map((item) => item.basePoints)).toEqual([12, 25]);
});

test('a deleted bracket leaves the counter at once, and keeps its past price', async () => {
  const { owner, businessId, branchId, bracketId } = await openShop(server);
  const counter = await listen(owner);
  server.advance(1000);
  await owner.call(deleteBracket, { params: { businessId, bracketId } });
  await expect.poll(() => counter.heard(counterSetupChanged)).toEqual([{ businessId }]);
  counter.close();
  expect((await owner.call(getCounterSetup, { params: { branchId } })).brackets).toEqual([]);
  expect(await server.database.prisma.bracketVersion.findMany({ where: { bracketId } })).toMatchObject([
    { basePoints: 10, validUntil: new Date(server.time()) },
  ]);
});

test('campaigns are checked, paged, and shown to the counter until they end', async () => {
  const { owner, businessId, branchId } = await openShop(server);
  const other = await openShop(server);
  const params = { businessId };
  const body = { multiplier: 1.15, startsAt: server.time(-2 * HOUR_MS), endsAt: server.time(HOUR_MS) };
  for (const wrong of [
    { multiplier: 1.155 },
    { multiplier: 6 },
    { endsAt: body.startsAt },
    { branchIds: [other.branchId] },
  ])
    expect((await owner.send(createCampaign, { params, body: { ...body, ...wrong } })).status).toBe(422);

  const ended = await owner.call(createCampaign, { params, body: { ...body, endsAt: server.time() } });
  const running = await owner.call(createCampaign, { params, body: { ...body, branchIds: [branchId] } });
  const first = await owner.call(listCampaigns, { params, query: { limit: 1 } });
  const second = await owner.call(listCampaigns, { params, query: { cursor: first.nextCursor ?? '' } });
  expect([...first.items, ...second.items]).toEqual([running, ended]);

  const one = { businessId, campaignId: running.id };
  expect((await owner.send(updateCampaign, { params: one, body: { startsAt: body.endsAt } })).status).toBe(
    422,
  );
  await owner.call(updateCampaign, { params: one, body: { multiplier: 2 } });
  expect((await owner.call(getCounterSetup, { params: { branchId } })).campaigns).toEqual([
    { ...body, multiplier: 2, branchIds: [branchId] },
  ]);
  expect(
    (await other.owner.send(deleteCampaign, { params: { ...one, businessId: other.businessId } })).status,
  ).toBe(404);
  await owner.call(deleteCampaign, { params: one });
  expect((await owner.call(listCampaigns, { params })).items).toEqual([ended]);
});

test('a trial lasts 30 days', async () => {
  const { owner, businessId } = await openShop(server);
  const status = async () => (await owner.call(getBusinessSettings, { params: { businessId } })).planStatus;
  server.advance(TRIAL_MS - 1);
  expect(await status()).toBe('trial');
  server.advance(1);
  expect(await status()).toBe('past_due');
});
