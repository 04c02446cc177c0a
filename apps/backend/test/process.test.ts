import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { awardPoints } from '@loyalty/shared/contracts/awards';
import { getBalance, listBalances } from '@loyalty/shared/contracts/balances';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { demoOf } from '../../../e2e/support/accounts';
import { startServer } from '../../../e2e/support/server';
import { SERVER_BUNDLE } from '../../../scripts/lib/paths';
import { awardBody } from './support/awards';
import { asPerson, newPerson } from './support/fixtures';
import { openShop } from './support/shops';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'loyalty-process-'));
afterAll(() => rmSync(DATA_DIR, { recursive: true }));

test('kill -9 during awards loses none that was acknowledged, and a second server is refused', async () => {
  const server = await startServer({ DATA_DIR });
  onTestFinished(() => server.stop());
  await expect(startServer({ DATA_DIR })).rejects.toThrow('Another server is using');
  await expect(startServer({ PORT: new URL(server.origin).port })).rejects.toThrow(
    /^Port \d+ is in use[^\n]*$/,
  );

  const [shop, maya] = [await openShop(server), await newPerson(server)];
  const bodies = Array.from({ length: 400 }, () => awardBody(shop, maya, new Date().toISOString()));
  const waiting = [...bodies];
  const acknowledged = new Set<string>();
  const cashier = async () => {
    for (let body; (body = waiting.pop());) {
      acknowledged.add((await shop.owner.call(awardPoints, { body })).id);
      if (acknowledged.size === 100) await server.stop('SIGKILL');
    }
  };
  await Promise.allSettled(Array.from({ length: 8 }, cashier));
  expect(acknowledged.size).toSatisfy((size) => size >= 100 && size < 400);

  await server.restart();
  for (const body of bodies) {
    const { status } = await shop.owner.send(awardPoints, { body });
    expect(acknowledged.has(body.id) ? [200] : [200, 201]).toContain(status);
  }
  expect((await maya.call(getBalance, { params: { businessId: shop.businessId } })).points).toBe(4000);
  await server.stop();
  const report = execFileSync(process.execPath, [SERVER_BUNDLE, 'check-ledger'], { env: { DATA_DIR } });
  expect(String(report)).toBe('Checked 1 balances: 0 disagree with the ledger.\n');
}, 240_000);

test('a bad or unsafe setting gets one line', async () => {
  await expect(startServer({ PORT: 'eighty' })).rejects.toThrow(/^PORT must be a whole number[^\n]*$/);
  await expect(startServer({ NODE_ENV: 'production' })).rejects.toThrow(
    /DATABASE_URL, DATA_KEYS, TOKEN_KEY must be set\.$/,
  );
});

test('a new embedded database holds the demo, with a Gold customer', async () => {
  const server = await startServer({ DEMO: 'on' });
  onTestFinished(() => server.stop());
  const { customer } = await demoOf(server.origin);
  expect(customer.user.tier).toBe('gold');
  const { items } = await asPerson(server.origin, customer).call(listBalances);
  expect(items).toHaveLength(5);
  expect(items.find(({ name }) => name === 'Little Owl Coffee')?.spent).toBeGreaterThan(0);
}, 240_000);
