import { randomUUID } from 'node:crypto';
import { awardPoints, undoAward } from '@loyalty/shared/contracts/awards';
import { listBalances } from '@loyalty/shared/contracts/balances';
import { cancelRedemption, confirmRedemption, createRedemption } from '@loyalty/shared/contracts/redemptions';
import { createReward } from '@loyalty/shared/contracts/rewards';
import { MINUTE_MS } from '@loyalty/shared/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ApiError, unreachableError } from '../../mobile/services/api/api-error';
import type { QueueEntry } from '../../mobile/services/award-queue/entries';
import { createAwardQueue } from '../../mobile/services/award-queue/queue';
import { auditLedger } from '../src/ledger/audit';
import { awardBody } from './support/awards';
import { CustomerModel } from './support/ledger-model';
import { startServer } from './support/server';
import { openShop } from './support/shops';

const server = await startServer();
const COST = 30;
const note = { customerName: null, label: 'Coffee', points: 10 };
const now = () => server.clock.now().getTime();

test.each([1, 2])(
  'the app’s queue and the server agree with the model through faults (seed %i)',
  async (seed) => {
    const dice = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: 10_000 });
    const roll = (sides: number) => dice.pop()! % sides;
    const seen = new Set<string>();

    const shops = [await openShop(server), await openShop(server)];
    const rewards = await Promise.all(
      shops.map(({ owner, businessId }) =>
        owner.call(createReward, { params: { businessId }, body: { title: 'Treat', costPoints: COST } }),
      ),
    );
    const customers = await Promise.all(
      [0, 1, 2].map(async () => ({ person: await server.quickPerson(), model: new CustomerModel() })),
    );
    const scans = new Map<string, { model: CustomerModel; earned?: number }>();
    const undos = new Set<string>();
    let faulty = true;

    /** Tells the model of an entry the first time that it reaches the server, and says what the status must be. */
    function expectedStatus(shop: number, entry: QueueEntry) {
      const scan = scans.get(entry.kind === 'award' ? entry.request.id : entry.awardId)!;
      if (entry.kind === 'award' ? scan.earned : undos.has(entry.request.id)) return 200;
      if (entry.kind === 'award')
        scan.earned = scan.model.award(shop, 10, Date.parse(entry.request.occurredAt));
      else if (scan.model.take(shop, scan.earned!, now())) undos.add(entry.request.id);
      else return 409;
      return 201;
    }

    const counters = [0, 0, 1].map((shop) => {
      const disk = new Map<string, string>();
      const boot = () =>
        createAwardQueue({
          storage: {
            getAllKeys: async () => [...disk.keys()],
            getItem: async (key) => disk.get(key) ?? null,
            setItem: async (key, value) => void disk.set(key, value),
            removeItem: async (key) => void disk.delete(key),
          },
          async send(entry) {
            if (faulty && roll(4) === 0) throw unreachableError('en');
            const { owner } = shops[shop]!;
            const { status, body } = await (entry.kind === 'award'
              ? owner.send(awardPoints, { body: entry.request })
              : owner.send(undoAward, { params: { awardId: entry.awardId }, body: entry.request }));
            // The queue swallows what is thrown here, so a mismatch is kept for the end.
            seen.add(
              status === expectedStatus(shop, entry)
                ? `${entry.kind} ${status}`
                : `wrong ${entry.kind} ${status}`,
            );
            if (faulty && roll(4) === 0) throw unreachableError('en');
            if (status >= 400) throw new ApiError(status, body);
            return body;
          },
        });
      return { shop, disk, boot, queue: boot() };
    });

    for (let step = 0; step < 250; step++) {
      server.advance(roll(3) === 0 ? roll(180) * MINUTE_MS : 1);
      const counter = counters[roll(3)]!;
      const { person, model } = customers[roll(3)]!;
      const shop = shops[counter.shop]!;
      const action = roll(10);
      if (action < 5) {
        const request = awardBody(shop, person, server.time());
        scans.set(request.id, { model });
        await counter.queue.addAward(request, note);
        if (roll(5) === 0)
          await counter.queue.addUndo({ ...request, note }, { id: randomUUID(), occurredAt: server.time() });
      } else if (action < 6) counter.queue = counter.boot();
      else if (action < 8) await counter.queue.sync(() => true);
      else if (model.open(counter.shop, now()).length === 0) {
        const { status, body } = await person.send(createRedemption, {
          body: { rewardId: rewards[counter.shop]!.id },
        });
        expect(status).toBe(model.balance(counter.shop, now()).available >= COST ? 201 : 409);
        if (status !== 201) continue;
        model.issue(counter.shop, body.id, COST, now());
        const params = { redemptionId: body.id };
        const fate = (['confirm', 'cancel', 'expire', 'leave'] as const)[roll(4)]!;
        seen.add(fate);
        if (fate === 'leave') continue;
        if (fate === 'cancel') await person.call(cancelRedemption, { params });
        if (fate === 'expire') server.advance(15 * MINUTE_MS);
        const confirmation = {
          params,
          body: { branchId: shop.branchId, code: body.code, confirmationId: randomUUID() },
        };
        for (const attempt of ['first', 'retry']) {
          expect((await shop.owner.send(confirmRedemption, confirmation)).status, attempt).toBe(
            fate === 'confirm' ? 200 : 409,
          );
        }
        model.close(body.id);
        if (fate === 'confirm') model.take(counter.shop, COST, now());
      }
    }

    faulty = false;
    for (const { queue } of counters) expect(await queue.sync(() => true)).toBe(true);
    expect([...scans.values()].filter((scan) => !scan.earned)).toEqual([]);
    expect([...seen].filter((what) => what.startsWith('wrong'))).toEqual([]);
    expect([...seen]).toEqual(
      expect.arrayContaining(['award 200', 'undo 201', 'confirm', 'cancel', 'expire']),
    );
    for (const { person, model } of customers) {
      const { items } = await person.call(listBalances);
      shops.forEach(({ businessId }, shop) =>
        expect(items.find((item) => item.businessId === businessId)).toMatchObject(
          model.balance(shop, now()),
        ),
      );
    }
    expect(await auditLedger(server.database)).toEqual([]);
  },
);
