import type { Category } from '@loyalty/shared/rules/categories';
import type { LatLng } from '@loyalty/shared/rules/geo';
import { expect, test } from 'vitest';
import { newPerson } from '../apps/backend/test/support/fixtures';
import { openShop } from '../apps/backend/test/support/shops';
import { serveApp } from './support/app';

const { server, openPhone } = await serveApp();

function shopAt(name: string, category: Category, place: LatLng) {
  return openShop(server, {
    name,
    category,
    branches: [{ name: 'Centre', address: '1 High Street', ...place }],
  });
}

async function openMap(geolocation?: LatLng) {
  const phone = await openPhone({ signedInAs: await newPerson(server), path: '/discover', geolocation });
  return {
    phone,
    pin: (name: string) => phone.getByTestId('map').getByRole('button', { name }),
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
