import { randomUUID } from 'node:crypto';
import { awardPoints } from '@loyalty/shared/contracts/awards';
import { getBalance } from '@loyalty/shared/contracts/balances';
import { createCampaign } from '@loyalty/shared/contracts/campaigns';
import { createReward } from '@loyalty/shared/contracts/rewards';
import { formatShortCode } from '@loyalty/shared/rules/codes';
import { HOUR_MS } from '@loyalty/shared/rules/time';
import { expect, test } from 'vitest';
import { newPerson, type Person } from '../apps/backend/test/support/fixtures';
import { openShop, type Shop } from '../apps/backend/test/support/shops';
import { serveApp } from './support/app';
import { watchLiveConnection } from './support/live';
import { decodeQr } from './support/qr';

const { server, openPhone } = await serveApp();

function award({ owner, branchId, bracketId }: Shop, { user }: Person) {
  const occurredAt = new Date().toISOString();
  return owner.call(awardPoints, {
    body: { id: randomUUID(), branchId, bracketId, qrToken: user.qrToken, occurredAt },
  });
}

test('check 1: a new customer sees a QR, the Bronze tier and the empty list', async () => {
  const phone = await openPhone({ path: '/sign-up' });
  await phone.getByLabel(/name/i).fill('Maya');
  await phone.getByLabel('Email').fill(`${randomUUID()}@example.com`);
  await phone.getByLabel('Password', { exact: true }).fill(randomUUID());
  await phone.getByRole('button', { name: /^Create/ }).click();

  await phone.getByText('Scan at any participating shop to start', { exact: true }).waitFor();
  await expect.poll(async () => decodeQr(await phone.screenshot())).toMatch(/[0-9A-Z]{32}/);
  await phone.getByRole('button', { name: 'Bronze · 1×' }).click();
  await phone.getByRole('dialog').getByText('75 visits').waitFor();
});

test('the QR decodes from a dark screenshot, on the card and full screen', async () => {
  const customer = await newPerson(server);
  const phone = await openPhone({ signedInAs: customer, colorScheme: 'dark' });
  await phone.getByText(formatShortCode(customer.user.shortCode)).waitFor();
  await expect.poll(async () => decodeQr(await phone.screenshot())).toBe(customer.user.qrToken);

  await phone.getByRole('button', { name: 'Show the QR code full screen' }).click();
  await phone.getByRole('button', { name: 'Done' }).waitFor();
  await expect.poll(async () => decodeQr(await phone.screenshot())).toBe(customer.user.qrToken);
});

test('awards arrive live, and the balances outlast a month with no server', async () => {
  const [customer, owl, forno] = await Promise.all([
    newPerson(server),
    openShop(server, { name: 'Little Owl Coffee' }),
    openShop(server, { name: 'Forno da Praça', category: 'bakery' }),
  ]);
  await owl.owner.call(createReward, {
    params: { businessId: owl.businessId },
    body: { title: 'Flat white', costPoints: 20 },
  });
  await award(owl, customer);
  const connection = watchLiveConnection();
  const phone = await openPhone({ signedInAs: customer, beforeOpen: connection.attach });
  const row = (name: string) => phone.getByRole('button', { name });
  await row('Little Owl Coffee, 10 points, 10 points to go · Flat white').waitFor();
  await connection.opened;

  await award(owl, customer);
  await phone.getByText('+10 at Little Owl Coffee · Flat white is ready').waitFor();
  await row('Little Owl Coffee, 20 points, 1 reward ready').getByText('20 pts').waitFor();
  await award(forno, customer);
  await row('Forno da Praça, 10 points').waitFor();
  await phone.getByText('8 more to Silver').waitFor();

  await row('Search your shops').click();
  await phone.getByRole('searchbox').fill('praca');
  await row('Little Owl Coffee').waitFor({ state: 'hidden' });
  await row('Forno da Praça').waitFor();

  const saved = () =>
    phone.evaluate((key) => localStorage.getItem(key), `account:${customer.user.id}:queries`);
  await expect.poll(saved).toContain('Forno da Praça');
  await phone.route('**/api/**', (request) => request.abort());
  await phone.routeWebSocket(/./, (socket) => socket.close());
  await phone.clock.install({ time: Date.now() + 30 * 24 * HOUR_MS });
  await phone.reload();
  await row('Little Owl Coffee, 20 points').waitFor();
  await phone.getByText(/^Last updated: .+ \d+:\d\d$/).waitFor();
  await expect.poll(async () => decodeQr(await phone.screenshot())).toBe(customer.user.qrToken);
});

test('the history shows its arithmetic, and an owner’s adjustment counts once when its reply is lost', async () => {
  const [customer, shop] = await Promise.all([newPerson(server), openShop(server)]);
  const params = { businessId: shop.businessId };
  const hoursFromNow = (hours: number) => new Date(Date.now() + hours * HOUR_MS).toISOString();
  await shop.owner.call(createCampaign, {
    params,
    body: { multiplier: 2, startsAt: hoursFromNow(-1), endsAt: hoursFromNow(1) },
  });
  await award(shop, customer);

  const [phone, office] = await Promise.all([
    openPhone({ signedInAs: customer, path: `/history/${shop.businessId}` }),
    openPhone({ signedInAs: shop.owner, mode: 'business', path: `/manage/customers/${customer.user.id}` }),
  ]);
  await phone.getByText('10 × 1 Bronze × 2 boost').waitFor();
  await office.getByText('by Lena Brandt').waitFor();

  const save = office.getByRole('button', { name: 'Save' });
  await office.getByRole('button', { name: 'Adjust points' }).click();
  await office.getByLabel('Points', { exact: true }).fill('-50');
  await office.getByLabel('Reason').fill('Scanned twice');
  await save.click();
  await office.getByText('below zero. It stands at 20').waitFor();

  await office.route('**/adjustments', (request) => request.fetch().then(() => request.abort()), {
    times: 1,
  });
  await office.getByLabel('Points', { exact: true }).fill('-5');
  await save.click();
  const newest = phone.getByTestId('history-entry').filter({ hasText: 'Removed by the shop' });
  await expect.poll(() => newest.innerText()).toMatch(/Scanned twice.*−5\s+15/s);
  await office.getByRole('dialog').getByRole('alert').waitFor();
  await save.click();
  await office.getByText('The balance is now 15 points').waitFor();
  expect(await customer.call(getBalance, { params })).toMatchObject({ points: 15, visits: 1 });
});
