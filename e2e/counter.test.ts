import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { refreshSession } from '@loyalty/shared/contracts/auth';
import { awardPoints } from '@loyalty/shared/contracts/awards';
import { getBalance } from '@loyalty/shared/contracts/balances';
import { createCampaign } from '@loyalty/shared/contracts/campaigns';
import { VISIT_GAP_MS } from '@loyalty/shared/rules/awards';
import { formatShortCode } from '@loyalty/shared/rules/codes';
import { TRIAL_MS } from '@loyalty/shared/rules/plans';
import { HOUR_MS } from '@loyalty/shared/rules/time';
import { afterAll, expect, test } from 'vitest';
import { asPerson, newPerson, type Person } from '../apps/backend/test/support/fixtures';
import { openShop, type Shop } from '../apps/backend/test/support/shops';
import { serveApp } from './support/app';
import type { Phone, PhoneOptions } from './support/phone';

const folder = mkdtempSync(join(tmpdir(), 'loyalty-counter-'));
afterAll(() => rmSync(folder, { recursive: true, force: true }));
const { server, openPhone } = await serveApp({ DATA_DIR: folder });

const meet = () => Promise.all([newPerson(server), openShop(server)]);

async function openCounter({ owner }: Pick<Shop, 'owner'>, options: PhoneOptions = {}) {
  const counter = await openPhone({ signedInAs: owner, mode: 'business', path: '/counter', ...options });
  await counter.getByRole('heading', { name: 'Today’s awards' }).waitFor();
  return counter;
}

async function qrOf(customer: Person) {
  const phone = await openPhone({ signedInAs: customer });
  return phone.getByRole('img', { name: 'Your QR code' }).screenshot();
}

/** As a cashier types, or a keyboard-wedge scanner. */
async function enter(counter: Phone, code: string) {
  await counter.getByLabel('Card or reward code').fill(code);
  await counter.keyboard.press('Enter');
}

const bracket = (counter: Phone, points = 10) =>
  counter.getByRole('button', { name: `Award ${points} points, Coffee` });
const panel = (counter: Phone) => counter.getByTestId('counter-customer');
const balanceOf = (customer: Person, { businessId }: Shop) =>
  customer.call(getBalance, { params: { businessId } });

async function serve(counter: Phone, customer: Person) {
  await enter(counter, customer.user.qrToken);
  await bracket(counter).click();
  await panel(counter).waitFor({ state: 'detached' });
}

async function untilSynced(counter: Phone, awards: number) {
  await expect.poll(() => counter.getByTestId('todays-award').count()).toBe(awards);
  await counter.getByText(/\d pending sync/).waitFor({ state: 'detached' });
}

test('check 2: scanning a Bronze customer and tapping, even twice, gives 10 points and 1 visit', async () => {
  const [customer, shop] = await meet();
  const counter = await openCounter(shop, { camera: await qrOf(customer) });
  await panel(counter).getByText('Bronze').waitFor();
  counter.camera.clear();
  await bracket(counter).evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await counter.getByText(/Last: .*10.* to Maya Okafor/).waitFor();
  await untilSynced(counter, 1);
  expect(await balanceOf(customer, shop)).toMatchObject({ points: 10, visits: 1 });
});

test('check 7: three scans offline survive a reload, and sync once on reconnecting', async () => {
  const [customer, shop] = await meet();
  const counter = await openCounter(shop, { serviceWorkers: 'allow', camera: 'blank' });
  const qr = await qrOf(customer);
  await expect
    .poll(() => counter.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
  await expect.poll(() => counter.evaluate(() => JSON.stringify(localStorage))).toContain(shop.bracketId);
  await counter.context().setOffline(true);
  await serve(counter, customer);
  await serve(counter, customer);

  await counter.reload();
  await counter.getByText('2 pending sync').waitFor();
  counter.camera.show(qr);
  await panel(counter).getByText('Unverified', { exact: true }).waitFor();
  counter.camera.clear();
  await bracket(counter).click();
  await counter.getByText('3 pending sync').waitFor();

  await counter.context().setOffline(false);
  await untilSynced(counter, 3);
  expect(await balanceOf(customer, shop)).toMatchObject({ points: 30, visits: 1 });
});

test('check 7: awards whose replies are lost after the commit are resent and credited once', async () => {
  const [customer, shop] = await meet();
  const counter = await openCounter(shop);
  const committed = new Set<string>();
  await counter.route('**/transactions', async (route) => {
    const { id } = route.request().postDataJSON();
    if (committed.has(id)) return route.continue();
    expect((await route.fetch()).status()).toBe(201);
    committed.add(id);
    return route.abort();
  });
  for (let scan = 0; scan < 3; scan++) await serve(counter, customer);
  await untilSynced(counter, 3);
  expect(committed.size).toBe(3);
  expect(await balanceOf(customer, shop)).toMatchObject({ points: 30, visits: 1 });
});

test('check 8: two scans within 4 hours add points twice and one visit; Undo takes the last back', async () => {
  const [customer, shop] = await meet();
  const counter = await openCounter(shop);
  await serve(counter, customer);
  await serve(counter, customer);
  await untilSynced(counter, 2);
  expect(await balanceOf(customer, shop)).toMatchObject({ points: 20, visits: 1 });

  await counter.getByRole('button', { name: 'Undo' }).click();
  await counter.getByTestId('todays-award').getByText('Undone').waitFor();
  expect(await balanceOf(customer, shop)).toMatchObject({ points: 10, visits: 1 });
});

test('check 12: the short code of the card loads the same customer as its QR', async () => {
  const [customer, shop] = await meet();
  const counter = await openCounter(shop, { camera: await qrOf(customer) });
  await panel(counter).getByText('Maya Okafor').waitFor();
  counter.camera.clear();
  await bracket(counter).click();
  await untilSynced(counter, 1);

  await enter(counter, formatShortCode(customer.user.shortCode).toLowerCase());
  await panel(counter).getByText('Maya Okafor').waitFor();
  await panel(counter).getByText('10 pts').waitFor();
});

test('an offline award to an unknown card fails with its reason until dismissed', async () => {
  const shop = await openShop(server);
  const counter = await openCounter(shop);
  await enter(counter, 'https://example.com');
  await counter.getByText(/Check the code/).waitFor();
  await counter.route('**/counter/lookup', (route) => route.abort());
  await enter(counter, '0000-0000');
  await bracket(counter).click();
  await counter.getByText(/No customer has this card/).waitFor();
  await counter.getByRole('button', { name: 'Dismiss' }).click();
  await counter.getByText('1 failed').waitFor({ state: 'detached' });
  expect(await counter.evaluate(() => Object.keys(localStorage).join())).not.toContain('award-queue:');
});

test('a counter that knows its trial has run out disables awarding, also offline', async () => {
  const [customer, shop] = await meet();
  const counter = await openCounter(shop, { beforeOpen: (page) => page.clock.install() });
  await enter(counter, customer.user.shortCode);
  await bracket(counter).waitFor();
  await panel(counter).getByText('Maya Okafor').waitFor();
  await counter.route('**/api/**', (route) => route.abort());
  await counter.context().setOffline(true);
  // In halves, since one jump may not exceed the 24 days that a timer can hold.
  await counter.clock.fastForward(TRIAL_MS / 2);
  await counter.clock.fastForward(TRIAL_MS / 2 + HOUR_MS);
  await counter.getByText(/plan has lapsed/).waitFor();
  await counter.getByRole('button', { name: /billing/i }).waitFor();
  expect(await bracket(counter).isDisabled()).toBe(true);
});

// Last, because it moves the server's clock on.
test('check 3: a Gold customer in a 2× campaign gets 25 points for a base of 10', async () => {
  const [customer, shop] = await meet();
  const opened = Date.now();
  const hoursLater = 130;
  await server.restart({ CLOCK_OFFSET_HOURS: String(hoursLater) });
  const renewed = await shop.owner.call(refreshSession, { body: { refreshToken: shop.owner.refreshToken } });
  const owner = asPerson(server.origin, { ...renewed, user: shop.owner.user });
  const { businessId, branchId, bracketId } = shop;
  const { qrToken } = customer.user;
  for (let visit = 1; visit <= 30; visit++) {
    const occurredAt = new Date(opened + visit * VISIT_GAP_MS).toISOString();
    await owner.call(awardPoints, { body: { id: randomUUID(), branchId, bracketId, qrToken, occurredAt } });
  }
  const hour = (hours: number) => new Date(opened + (hoursLater + hours) * HOUR_MS).toISOString();
  await owner.call(createCampaign, {
    params: { businessId },
    body: { multiplier: 2, startsAt: hour(-1), endsAt: hour(1) },
  });
  const before = await balanceOf(customer, shop);

  const counter = await openCounter({ owner });
  await enter(counter, qrToken);
  await panel(counter).getByText('Gold').waitFor();
  await bracket(counter, 25).click();
  await expect.poll(async () => (await balanceOf(customer, shop)).points).toBe(before.points + 25);
});
