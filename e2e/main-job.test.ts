import { getBalance } from '@loyalty/shared/contracts/balances';
import { createReward } from '@loyalty/shared/contracts/rewards';
import { expect, test } from 'vitest';
import { newPerson } from '../apps/backend/test/support/fixtures';
import { openShop } from '../apps/backend/test/support/shops';
import { serveApp } from './support/app';
import { watchLiveConnection } from './support/live';

const { server, openPhone } = await serveApp();

test('a customer is scanned, sees the points arrive, redeems them, and the counter confirms', async () => {
  const [customer, shop] = await Promise.all([newPerson(server), openShop(server)]);
  const params = { businessId: shop.businessId };
  await shop.owner.call(createReward, { params, body: { title: 'Espresso', costPoints: 10 } });
  const connection = watchLiveConnection();
  const [phone, counter] = await Promise.all([
    openPhone({ signedInAs: customer, beforeOpen: connection.attach }),
    openPhone({ signedInAs: shop.owner, mode: 'business', path: '/counter', camera: 'blank' }),
  ]);
  await phone.getByText('Scan at any participating shop to start').waitFor();
  await connection.opened;

  counter.camera.show(await phone.getByRole('img', { name: 'Your QR code' }).screenshot());
  await counter.getByTestId('counter-customer').getByText('Maya Okafor').waitFor();
  counter.camera.clear();
  await counter.getByRole('button', { name: /^Award 10/ }).click();

  await phone.getByText('+10 at Linden Coffee').waitFor();
  await phone.getByRole('button', { name: 'Linden Coffee, 10 points, 1 reward ready' }).click();
  await phone.getByRole('button', { name: 'Redeem Espresso' }).click();

  const code = phone.getByRole('img', { name: /^QR of the code/ });
  await phone.getByText('Show this at the counter').waitFor();
  counter.camera.show(await code.screenshot());
  await counter.getByRole('button', { name: 'Confirm Espresso' }).click();

  await phone.getByText('Redeemed. Enjoy!').waitFor();
  expect(await customer.call(getBalance, { params })).toMatchObject({
    points: 0,
    earned: 10,
    spent: 10,
    visits: 1,
  });
});
