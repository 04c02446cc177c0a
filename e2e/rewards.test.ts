import { randomUUID } from 'node:crypto';
import { updateMe } from '@loyalty/shared/contracts/auth';
import { awardPoints } from '@loyalty/shared/contracts/awards';
import { getBalance } from '@loyalty/shared/contracts/balances';
import { createRedemption, getRedemption, listRedemptions } from '@loyalty/shared/contracts/redemptions';
import { createReward, listRewards } from '@loyalty/shared/contracts/rewards';
import { CODE_LIFETIME_MS } from '@loyalty/shared/rules/rewards';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { newPerson } from '../apps/backend/test/support/fixtures';
import { openShop } from '../apps/backend/test/support/shops';
import { serveApp } from './support/app';
import { decodeQr } from './support/qr';

const { server, openPhone } = await serveApp();

/** A customer at a shop whose one reward costs 100 points. */
async function regularWith(points: number) {
  const [customer, shop] = await Promise.all([newPerson(server), openShop(server)]);
  const { owner, businessId, branchId, bracketId } = shop;
  const params = { businessId };
  const reward = await owner.call(createReward, { params, body: { title: 'Flat white', costPoints: 100 } });
  const earnTen = () =>
    owner.call(awardPoints, {
      body: {
        id: randomUUID(),
        branchId,
        bracketId,
        qrToken: customer.user.qrToken,
        occurredAt: new Date().toISOString(),
      },
    });
  await Promise.all(Array.from({ length: points / 10 }, earnTen));
  return { customer, owner, params, reward, earnTen, path: `/business/${businessId}` };
}

async function countTaps(phone: Page) {
  let taps = 0;
  await phone.exposeFunction('noteTap', () => (taps += 1));
  await phone.evaluate('addEventListener("pointerdown", () => noteTap(), true)');
  return () => taps;
}

async function typeAtCounter(counter: Page, code: string) {
  const field = counter.getByLabel('Card or reward code');
  await field.fill(code);
  await field.press('Enter');
}

test('check 4: with 90 of 100 points the button is disabled and says "10 points to go"', async () => {
  const { customer, earnTen, path } = await regularWith(90);
  const phone = await openPhone({ signedInAs: customer, path });
  expect(await phone.getByRole('button', { name: '10 points to go' }).isDisabled()).toBe(true);

  await earnTen();
  await phone.getByRole('button', { name: 'Redeem Flat white' }).waitFor();
});

test('check 5: one tap redeems, one tap confirms, and the balance becomes 0', async () => {
  const { customer, owner, params, path } = await regularWith(100);
  const [phone, counter] = await Promise.all([
    openPhone({ signedInAs: customer, path }),
    openPhone({ signedInAs: owner, mode: 'business', path: '/counter', camera: 'blank' }),
  ]);
  const taps = await Promise.all([countTaps(phone), countTaps(counter)]);

  await phone.getByRole('button', { name: 'Redeem Flat white' }).click();
  const code = await phone.getByTestId('counter-code').innerText();
  await expect.poll(async () => decodeQr(await phone.screenshot())).toBe(code);
  await counter.camera.show(await phone.getByRole('img', { name: /^QR of the code/ }).screenshot());
  await counter.getByRole('button', { name: 'Confirm Flat white' }).click();

  await counter.getByText('Hand over Flat white').waitFor();
  await phone.getByText('Redeemed. Enjoy!').waitFor();
  await expect.poll(() => phone.getByTestId('business-balance').innerText()).toBe('0');
  expect(taps.map((count) => count())).toEqual([1, 1]);
  expect(await customer.call(getBalance, { params })).toMatchObject({ points: 0 });
  expect((await customer.call(listRedemptions, { query: {} })).items).toMatchObject([
    { code, status: 'confirmed' },
  ]);
});

test('a confirmation whose reply is lost goes through once', async () => {
  const { customer, owner, params, reward } = await regularWith(200);
  const { id, code } = await customer.call(createRedemption, { body: { rewardId: reward.id } });
  const counter = await openPhone({
    signedInAs: owner,
    mode: 'business',
    path: '/counter',
    camera: 'denied',
  });
  await counter.route(
    '**/confirm',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await typeAtCounter(counter, code.toLowerCase());
  await counter.getByRole('button', { name: 'Confirm Flat white' }).click();
  await counter.getByText(/^Confirming needs a connection/).waitFor();
  await counter.getByRole('button', { name: 'Try again' }).click();
  await counter.getByText('Hand over Flat white').waitFor();
  expect(await customer.call(getRedemption, { params: { redemptionId: id } })).toMatchObject({
    status: 'confirmed',
  });
  expect(await customer.call(getBalance, { params })).toMatchObject({ points: 100 });
});

test('a code outlasts a restart with no server, and cancelling it is free', async () => {
  const { customer } = await regularWith(100);
  const phone = await openPhone({ signedInAs: customer, path: '/rewards' });
  await phone.getByRole('button', { name: 'Redeem Flat white' }).click();
  const code = await phone.getByTestId('counter-code').innerText();
  await expect.poll(() => phone.evaluate('JSON.stringify(localStorage)')).toContain(code);

  await phone.route('**/api/**', (route) => route.abort());
  await phone.reload();
  await phone.getByRole('button', { name: /Code open/ }).click();
  expect(await phone.getByTestId('counter-code').innerText()).toBe(code);

  await phone.unroute('**/api/**');
  await phone.getByRole('button', { name: 'Cancel and keep my points' }).click();
  await phone.getByRole('button', { name: 'Redeem Flat white' }).waitFor();
  await phone.getByRole('button', { name: 'Past redemptions' }).click();
  await phone.getByText('Cancelled', { exact: true }).waitFor();
});

test('a code that runs out says that nothing was spent, and renewing needs a connection', async () => {
  const { customer, path } = await regularWith(100);
  const phone = await openPhone({ signedInAs: customer, path, beforeOpen: (page) => page.clock.install() });
  await phone.getByRole('button', { name: 'Redeem Flat white' }).click();
  await phone.getByTestId('counter-code').waitFor();

  // Any reply would set the app's clock back to the server's.
  await phone.route('**/api/**', (route) => route.abort());
  await expect
    .poll(async () => {
      await phone.clock.fastForward(CODE_LIFETIME_MS);
      return phone.getByText(/^No points were spent/).isVisible();
    })
    .toBe(true);
  await phone.getByRole('button', { name: 'Get a new code' }).click();
  await phone
    .getByRole('dialog')
    .getByText(/^Redeeming needs a connection/)
    .waitFor();
});

test('staff redeem for a customer who allows spending with the card', async () => {
  const { customer, owner, params } = await regularWith(100);
  await customer.call(updateMe, { body: { cardSpending: true } });
  const counter = await openPhone({
    signedInAs: owner,
    mode: 'business',
    path: '/counter',
    camera: 'denied',
  });
  await typeAtCounter(counter, customer.user.qrToken);
  await counter.getByText('Can afford: Flat white').waitFor();
  await counter.getByRole('button', { name: 'Redeem with card' }).click();
  await counter.getByRole('button', { name: 'Redeem Flat white' }).click();
  await counter.getByText('Hand over Flat white').waitFor();
  expect(await customer.call(getBalance, { params })).toMatchObject({ points: 0 });
});

test('an owner starts from a suggestion, then pauses and deletes the reward', async () => {
  const { owner, businessId } = await openShop(server);
  const saved = async () => (await owner.call(listRewards, { params: { businessId }, query: {} })).items;
  const phone = await openPhone({ signedInAs: owner, mode: 'business', path: '/manage/rewards' });
  await phone.getByRole('button', { name: 'Free coffee' }).click();
  await phone.getByLabel('Cost in points').fill('120');
  await phone.getByText('About 12 typical purchases (Coffee)').waitFor();
  await phone.getByRole('radio', { name: 'Gold' }).click();
  await phone.getByRole('dialog').getByText('Gold only').waitFor();
  await phone.getByRole('button', { name: 'Save' }).click();

  const row = phone.getByRole('button', { name: /Free coffee.*120 pts/ });
  await row.click();
  await phone.getByRole('switch', { name: /Offered to customers/ }).click();
  await phone.getByRole('button', { name: 'Save' }).click();
  await phone.getByText('Paused', { exact: true }).waitFor();
  expect(await saved()).toMatchObject([
    { title: 'Free coffee', costPoints: 120, minTier: 'gold', icon: 'coffee', active: false },
  ]);

  await row.click();
  await phone.getByRole('button', { name: 'Delete reward' }).click();
  await phone.getByRole('button', { name: 'Delete', exact: true }).click();
  await phone.getByText('No rewards yet').waitFor();
  expect(await saved()).toEqual([]);
});
