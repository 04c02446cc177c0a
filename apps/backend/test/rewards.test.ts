import { randomUUID } from 'node:crypto';
import { replaceCard, updateMe } from '@loyalty/shared/contracts/auth';
import { adjustBalance } from '@loyalty/shared/contracts/awards';
import { listHistory } from '@loyalty/shared/contracts/balances';
import { getBusinessPage } from '@loyalty/shared/contracts/business-page';
import { lookUpCustomer } from '@loyalty/shared/contracts/counter';
import { claimEvent, createEvent } from '@loyalty/shared/contracts/events';
import { rooms } from '@loyalty/shared/contracts/live';
import { listNotifications } from '@loyalty/shared/contracts/notifications';
import {
  cancelRedemption,
  confirmRedemption,
  createRedemption,
  getRedemption,
  listRedemptions,
  lookUpCode,
  redeemWithCard,
  redemptionChanged,
} from '@loyalty/shared/contracts/redemptions';
import {
  addFavourite,
  createReward,
  deleteReward,
  listRewards,
  listRewardShelves,
  removeFavourite,
  rewardsChanged,
  updateReward,
} from '@loyalty/shared/contracts/rewards';
import { CODE_LIFETIME_MS } from '@loyalty/shared/rules/rewards';
import { describe, expect, test } from 'vitest';
import { listen } from './support/fixtures';
import { startServer } from './support/server';
import { openShop } from './support/shops';

const server = await startServer();
const ROUNDS = 5;

/** A shop with a 100-point reward, and a customer who holds `points` there. */
async function scene(points = 100) {
  const [owner, customer] = await Promise.all([server.quickPerson('Lena'), server.quickPerson('Maya')]);
  const { businessId, branchId } = await openShop(server, { owner });
  const params = { businessId };
  const addReward = async (body = {}) =>
    (await owner.call(createReward, { params, body: { title: 'Flat white', costPoints: 100, ...body } })).id;
  const adjust = (by: number) =>
    owner.send(adjustBalance, {
      params: { businessId, customerId: customer.user.id },
      body: { id: randomUUID(), points: by, reason: 'Goodwill' },
    });
  await server.database.prisma.balance.create({
    data: {
      userId: customer.user.id,
      businessId,
      points: 0,
      earned: 0,
      spent: 0,
      visits: 0,
      updatedAt: server.time(),
    },
  });
  expect((await adjust(points)).status).toBe(201);
  const rewardId = await addReward();
  return {
    owner,
    customer,
    businessId,
    branchId,
    params,
    rewardId,
    addReward,
    adjust,
    redeem: (id = rewardId) => customer.send(createRedemption, { body: { rewardId: id } }),
    confirm: ({ id, code }: { id: string; code: string }, confirmationId?: string) =>
      owner.send(confirmRedemption, {
        params: { redemptionId: id },
        body: { branchId, code, confirmationId },
      }),
    cancel: ({ id }: { id: string }) => customer.send(cancelRedemption, { params: { redemptionId: id } }),
    lookUp: (code: string) => owner.send(lookUpCode, { body: { branchId, code } }),
    balance: async () => (await customer.call(getBusinessPage, { params })).balance,
  };
}

const statuses = (replies: { status: number }[]) => replies.map(({ status }) => status).sort();

describe('rewards', () => {
  test('an owner edits, pauses and deletes a reward, and watchers hear of it', async () => {
    const { owner, customer, businessId, rewardId, redeem } = await scene();
    const params = { businessId, rewardId };
    const listener = await listen(customer, [rooms.business(businessId)]);
    await owner.call(updateReward, { params, body: { icon: 'coffee', minTier: 'gold' } });
    expect((await redeem()).body.code).toBe('tier_too_low');
    expect(await owner.call(updateReward, { params, body: { active: false } })).toMatchObject({
      icon: 'coffee',
      minTier: 'gold',
    });
    expect((await owner.send(updateReward, { params, body: {} })).status).toBe(200);
    expect((await customer.call(getBusinessPage, { params })).rewards).toEqual([]);
    expect((await redeem()).status).toBe(404);
    await owner.call(deleteReward, { params });
    expect((await owner.call(listRewards, { params })).items).toEqual([]);
    await expect.poll(() => listener.heard(rewardsChanged)).toContainEqual({ businessId });
    listener.close();
  });

  test('bad input and other people are refused', async () => {
    const [ours, theirs] = [await scene(), await scene()];
    const invalid = await ours.owner.send(createReward, {
      params: ours.params,
      body: { title: ' ', costPoints: 0 },
    });
    expect(Object.keys(invalid.body.fields ?? {})).toEqual(['title', 'costPoints']);
    const params = { ...ours.params, rewardId: theirs.rewardId };
    expect((await ours.owner.send(updateReward, { params, body: { costPoints: 1 } })).status).toBe(404);
    expect((await ours.owner.send(deleteReward, { params })).status).toBe(404);
    expect((await ours.customer.send(listRewards, { params })).status).toBe(403);
  });

  test('the Rewards tab holds businesses with a balance or a favourite, a page at a time', async () => {
    const [held, { params }] = [await scene(150), await scene()];
    const { customer } = held;
    await held.redeem();
    await customer.call(addFavourite, { params });
    await customer.call(addFavourite, { params });
    const first = await customer.call(listRewardShelves, { query: { limit: 1 } });
    const second = await customer.call(listRewardShelves, { query: { cursor: first.nextCursor ?? '' } });
    expect(
      [...first.items, ...second.items].sort((a, b) => b.balance.points - a.balance.points),
    ).toMatchObject([
      { favourite: false, balance: { points: 150, available: 50 }, rewards: [{ id: held.rewardId }] },
      { ...params, favourite: true, balance: { points: 0, available: 0 } },
    ]);
    expect(await customer.call(getBusinessPage, { params })).toMatchObject({
      favourite: true,
      rating: null,
      boost: null,
    });
    await customer.call(removeFavourite, { params });
    expect((await customer.call(listRewardShelves)).items).toHaveLength(1);
  });
});

describe('redemptions', () => {
  test('a code sets its cost aside, and confirming deducts it once', async () => {
    const { owner, customer, params, redeem, confirm, cancel, lookUp } = await scene(120);
    const listener = await listen(customer);
    const { body: code } = await redeem();
    expect(code.balance).toMatchObject({ points: 120, available: 20 });
    const typed = `${code.code.slice(0, 3)} - ${code.code.slice(3)}`.toLowerCase();
    expect((await lookUp(typed)).body).toMatchObject({
      id: code.id,
      title: 'Flat white',
      customer: { displayName: 'Maya' },
    });

    const confirmationId = randomUUID();
    const receipt = await confirm(code, confirmationId);
    expect(receipt.body).toMatchObject({ status: 'confirmed', balance: { points: 20, available: 20 } });
    expect(await confirm(code, confirmationId)).toEqual(receipt);
    for (const again of [
      await confirm(code),
      await confirm(code, randomUUID()),
      await cancel(code),
      await lookUp(typed),
    ]) {
      expect(again.body).toMatchObject({
        code: 'already_confirmed',
        details: { branch: 'Mitte', confirmedAt: server.time() },
      });
    }
    expect((await customer.call(listHistory, { params })).items[0]).toMatchObject({
      type: 'redeem',
      points: -100,
      branchName: 'Mitte',
    });
    expect((await owner.call(listRewards, { params })).items[0]?.timesRedeemed).toBe(1);
    await expect
      .poll(() => listener.heard(redemptionChanged).map(({ status }) => status))
      .toEqual(['pending', 'confirmed']);
    listener.close();
    expect((await redeem()).body).toMatchObject({ code: 'not_enough_points', details: { pointsToGo: 80 } });
  });

  test('an open code outlives an edit, a deletion and a lapsed plan', async () => {
    const { owner, businessId, rewardId, redeem, confirm } = await scene();
    await server.database.prisma.business.update({
      where: { id: businessId },
      data: { planStatus: 'past_due', lapsesAt: server.time(-1) },
    });
    const { body: code } = await redeem();
    const params = { businessId, rewardId };
    await owner.call(updateReward, { params, body: { title: 'Tea', costPoints: 900 } });
    expect(await redeem()).toEqual({ status: 200, body: code });
    await owner.call(deleteReward, { params });
    expect((await confirm(code)).body).toMatchObject({ title: 'Flat white', balance: { points: 0 } });
  });

  test('cancelled and expired codes cost nothing, and each has its own answer', async () => {
    const { customer, redeem, confirm, cancel, lookUp, balance } = await scene();
    const { body: canceled } = await redeem();
    expect(statuses([await cancel(canceled), await cancel(canceled)])).toEqual([200, 200]);
    server.advance(1);
    const { body: expired } = await redeem();
    server.advance(CODE_LIFETIME_MS - 1);
    expect((await lookUp(expired.code)).status).toBe(200);
    server.advance(1);
    for (const [code, why] of [
      [canceled, 'canceled'],
      [expired, 'expired'],
    ] as const) {
      expect((await confirm(code)).body.code).toBe(why);
      expect((await lookUp(code.code)).body.code).toBe(why);
    }
    expect(await balance()).toMatchObject({ points: 100, available: 100 });
    const { body: open } = await redeem();
    const listed = async (state: 'open' | 'past') =>
      (await customer.call(listRedemptions, { query: { state } })).items;
    expect(await listed('open')).toMatchObject([{ id: open.id }]);
    expect(await listed('past')).toMatchObject([{ status: 'expired' }, { status: 'canceled' }]);
    const { nextCursor } = await customer.call(listRedemptions, { query: { limit: 2 } });
    expect(
      (await customer.call(listRedemptions, { query: { cursor: nextCursor ?? '' } })).items,
    ).toMatchObject([{ id: canceled.id }]);
  });

  test('a code is unknown to other businesses and customers, and wrong codes are limited', async () => {
    const [ours, theirs] = [await scene(), await scene()];
    const { body: code } = await ours.redeem();
    expect((await theirs.confirm(code)).body.code).toBe('unknown_code');
    expect((await theirs.cancel(code)).status).toBe(404);
    expect((await theirs.customer.send(getRedemption, { params: { redemptionId: code.id } })).status).toBe(
      404,
    );
    expect((await ours.confirm({ ...code, code: 'WRONG' })).body.code).toBe('unknown_code');
    for (let tries = 1; tries < 20; tries++) expect((await theirs.lookUp(code.code)).status).toBe(404);
    expect((await theirs.lookUp(code.code)).status).toBe(429);
  });

  test('the counter finds a claim through the same field and the same scan', async () => {
    const { owner, customer, params, branchId, lookUp } = await scene();
    const event = await owner.call(createEvent, {
      params,
      body: { title: 'Tasting', startsAt: server.time(), endsAt: server.time(CODE_LIFETIME_MS) },
    });
    const { id, code } = await customer.call(claimEvent, { params: { eventId: event.id } });
    expect((await lookUp(code)).body).toMatchObject({ kind: 'claim', id, customer: { displayName: 'Maya' } });
    const scan = await owner.call(lookUpCustomer, { body: { branchId, qrToken: customer.user.qrToken } });
    expect(scan.openCodes).toMatchObject([{ kind: 'claim', id }]);
    expect((await customer.call(getBusinessPage, { params })).events).toMatchObject([
      { id: event.id, slotsClaimed: 1 },
    ]);
  });

  test('nobody confirms their own code', async () => {
    const { customer, businessId, branchId, redeem } = await scene();
    const {
      body: { id, code },
    } = await redeem();
    await server.database.prisma.business.update({
      where: { id: businessId },
      data: { ownerId: customer.user.id },
    });
    const reply = await customer.send(confirmRedemption, {
      params: { redemptionId: id },
      body: { branchId, code },
    });
    expect(reply.body.code).toBe('own_card');
  });
});

describe('the printed card', () => {
  test('a scan shows open codes and what the rest of the points can buy', async () => {
    const { owner, customer, branchId, addReward, redeem } = await scene(150);
    const cookie = await addReward({ costPoints: 50 });
    await addReward({ costPoints: 5, minTier: 'gold' });
    const { body: code } = await redeem();
    const body = { branchId, qrToken: customer.user.qrToken };
    expect(await owner.call(lookUpCustomer, { body })).toMatchObject({
      openCodes: [{ id: code.id }],
      affordableRewards: [{ id: cookie }],
      canSpendWithCard: false,
    });
    await customer.call(replaceCard);
    expect((await owner.send(lookUpCustomer, { body })).body.code).toBe('unknown_customer');
  });

  test('spends only once allowed, only when scanned, and once for each id', async () => {
    const { owner, customer, branchId, rewardId, addReward, balance } = await scene(300);
    const { qrToken, shortCode } = customer.user;
    const body = { id: randomUUID(), branchId, qrToken, rewardId };
    const spend = (changes = {}) => owner.send(redeemWithCard, { body: { ...body, ...changes } });
    expect((await spend()).body.code).toBe('card_spending_off');
    await customer.call(updateMe, { body: { cardSpending: true } });
    expect((await owner.call(lookUpCustomer, { body: { branchId, shortCode } })).canSpendWithCard).toBe(
      false,
    );
    expect((await spend({ qrToken: shortCode })).body.code).toBe('unknown_customer');
    expect((await spend({ rewardId: (await scene()).rewardId })).status).toBe(404);
    expect(statuses(await Promise.all([spend(), spend()]))).toEqual([200, 201]);
    expect((await spend({ rewardId: await addReward() })).body.code).toBe('id_reused');
    expect(await balance()).toMatchObject({ points: 200, available: 200 });
    expect((await customer.call(listNotifications)).items).toMatchObject([
      { type: 'card_spent', subject: 'Flat white' },
    ]);
  });
});

describe('races', { repeats: ROUNDS - 1 }, () => {
  test('two rewards with points for one give one code, and so does a double tap', async () => {
    const { addReward, redeem, adjust } = await scene();
    const [second, third] = [await addReward(), await addReward()];
    expect(statuses(await Promise.all([redeem(), redeem(second)]))).toEqual([201, 409]);
    await adjust(200);
    expect(statuses(await Promise.all([redeem(third), redeem(third)]))).toEqual([200, 201]);
  });

  test('32 confirmations deduct once', async () => {
    const { redeem, confirm, balance } = await scene(500);
    const { body: code } = await redeem();
    const replies = await Promise.all(Array.from({ length: 32 }, () => confirm(code, randomUUID())));
    expect(statuses(replies)).toEqual([200, ...Array(31).fill(409)]);
    expect(await balance()).toMatchObject({ points: 400, available: 400 });
  });

  test('different codes confirmed together are each deducted, from the right customer', async () => {
    const [first, second] = [await scene(500), await scene(300)];
    const codes = [await first.redeem(), await first.redeem(await first.addReward({ costPoints: 30 }))];
    const { body: other } = await second.redeem();
    const replies = await Promise.all([
      ...codes.map(({ body }) => first.confirm(body)),
      second.confirm(other),
    ]);
    expect(replies.map(({ body }) => body.id)).toEqual([...codes.map(({ body }) => body.id), other.id]);
    expect(await first.balance()).toMatchObject({ points: 370, available: 370 });
    expect(await second.balance()).toMatchObject({ points: 200, available: 200 });
  });

  test('confirm against cancel has one winner', async () => {
    const { redeem, confirm, cancel, balance } = await scene();
    const { body: code } = await redeem();
    const [confirmed, canceled] = await Promise.all([confirm(code), cancel(code)]);
    expect(statuses([confirmed, canceled])).toEqual([200, 409]);
    expect((await balance()).points).toBe(confirmed.status === 200 ? 0 : 100);
  });

  test('confirm against a negative adjustment has one winner', async () => {
    const { redeem, confirm, adjust, balance } = await scene();
    const { body: code } = await redeem();
    const [confirmed, adjusted] = await Promise.all([confirm(code), adjust(-60)]);
    expect([confirmed.status, adjusted.status]).toEqual(confirmed.status === 200 ? [200, 409] : [409, 201]);
    const left = confirmed.status === 200 ? 0 : 40;
    expect(await balance()).toMatchObject({ points: left, available: left });
  });

  test('points freed by expiry fund one reward, even if a clock runs behind', async () => {
    const { addReward, redeem, confirm, balance } = await scene();
    const other = await addReward();
    const { body: code } = await redeem();
    server.advance(CODE_LIFETIME_MS);
    await balance();
    const issuing = redeem(other);
    const late = await confirm(code);
    expect([late.body.code, (await issuing).status]).toEqual(['expired', 201]);
    server.advance(-1);
    expect((await confirm(code)).body.code).toBe('expired');
    expect(await balance()).toMatchObject({ points: 100, available: 0 });
  });
});
