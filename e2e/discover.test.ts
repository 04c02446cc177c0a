import { createEvent } from '@loyalty/shared/contracts/events';
import type { Category } from '@loyalty/shared/rules/categories';
import type { LatLng } from '@loyalty/shared/rules/geo';
import { HOUR_MS } from '@loyalty/shared/rules/time';
import { expect, test } from 'vitest';
import { newPerson } from '../apps/backend/test/support/fixtures';
import { openShop, type Shop } from '../apps/backend/test/support/shops';
import { serveApp } from './support/app';

const { server, openPhone } = await serveApp();

function shopAt(name: string, category: Category, place: LatLng) {
  return openShop(server, {
    name,
    category,
    branches: [{ name: 'Centre', address: '1 High Street', ...place }],
  });
}

function startEvent({ owner, businessId }: Shop, slotCap: number) {
  const [startsAt = '', endsAt = ''] = [-1, 2].map((hours) =>
    new Date(Date.now() + hours * HOUR_MS).toISOString(),
  );
  return owner.call(createEvent, {
    params: { businessId },
    body: { title: 'Free cold brew', startsAt, endsAt, slotCap },
  });
}

async function openMap(geolocation?: LatLng) {
  const phone = await openPhone({ signedInAs: await newPerson(server), path: '/discover', geolocation });
  return {
    phone,
    pin: (name: string) => phone.getByTestId('map').getByRole('button', { name }),
    rows: phone.getByTestId('shops-in-view').getByRole('button'),
  };
}

test('check 11: with location denied, a city field appears, and entering a city centres the map', async () => {
  await shopAt('Marien Bakery', 'bakery', { lat: 48.1374, lng: 11.5755 });
  const { phone, pin } = await openMap();
  await phone.getByRole('button', { name: 'Show my position' }).click();
  await phone.getByText('Location is off for this app').waitFor();
  const city = phone.getByRole('searchbox', { name: 'Enter a city' });
  await city.fill('münchen');
  await city.press('Enter');

  await expect
    .poll(async () => {
      const [map, shop] = await Promise.all([
        phone.getByTestId('map').boundingBox(),
        pin('Marien Bakery').boundingBox(),
      ]);
      if (!map || !shop) return Infinity;
      return Math.hypot(
        shop.x + shop.width / 2 - map.x - map.width / 2,
        shop.y + shop.height / 2 - map.y - map.height / 2,
      );
    })
    .toBeLessThan(20);

  await phone.reload();
  await pin('Marien Bakery').waitFor();
  expect(await city.count()).toBe(0);
});

test('filters combine, and survive a visit to a shop, a restart and going offline', async () => {
  const here = { lat: 41.15, lng: -8.61 };
  const [owl] = await Promise.all([
    shopAt('Little Owl', 'cafe', { ...here, lng: -8.613 }),
    shopAt('Forno', 'bakery', { ...here, lng: -8.606 }),
    shopAt('Page One', 'books', { ...here, lat: 41.146 }),
  ]);
  await startEvent(owl, 3);
  const { phone, pin, rows } = await openMap(here);
  const chip = (name: string) => phone.getByRole('checkbox', { name, exact: true });
  await expect
    .poll(() => rows.allInnerTexts())
    .toEqual(['Little Owl', 'Forno', 'Page One'].map((name) => expect.stringContaining(name)));

  await chip('Café').click();
  await chip('Bakery').click();
  await phone.getByText('2 places here').waitFor();
  await pin('Page One').waitFor({ state: 'detached' });
  await chip('Has active event').click();
  await phone.getByText('1 place here').waitFor();

  const before = await pin('Little Owl').boundingBox();
  await pin('Little Owl').click();
  await phone.waitForURL(`**/business/${owl.businessId}`);
  await phone.goBack();
  await expect.poll(() => pin('Little Owl').boundingBox()).toEqual(before);

  await phone.reload();
  await chip('Café').click();
  await phone.getByRole('button', { name: 'Clear filters' }).click();
  await phone.getByText('3 places here').waitFor();
  await expect.poll(() => rows.count()).toBe(3);

  await phone.context().setOffline(true);
  await phone.getByRole('button', { name: 'Zoom out' }).click();
  await phone.getByText('Last results').waitFor();
  expect(await rows.count()).toBe(3);
});

test('one browser’s claim changes another’s map', async () => {
  const here = { lat: -33.87, lng: 151.21 };
  const shop = await shopAt('Harbour Beans', 'cafe', { ...here, lng: 151.213 });
  const { pin, rows } = await openMap(here);
  await pin('Harbour Beans').waitFor();
  await startEvent(shop, 2);
  await pin('Harbour Beans · Café · 2 left').waitFor();

  const other = await openPhone({
    signedInAs: await newPerson(server),
    path: `/business/${shop.businessId}`,
  });
  await other.getByRole('button', { name: /^Claim slot/ }).click();
  await pin('Harbour Beans · Café · 1 left').waitFor();
  await expect.poll(() => rows.innerText()).toContain('Free cold brew · 1 left');
});
