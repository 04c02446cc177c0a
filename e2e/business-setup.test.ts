import { getBusinessSettings } from '@loyalty/shared/contracts/businesses';
import { getCounterSetup } from '@loyalty/shared/contracts/counter';
import { listWorkplaces } from '@loyalty/shared/contracts/workplaces';
import { expect, test } from 'vitest';
import { newPerson } from '../apps/backend/test/support/fixtures';
import { serveApp } from './support/app';

const { server, openPhone } = await serveApp();

test('an owner sets up a business, a bracket and a campaign', async () => {
  const owner = await newPerson(server);
  const geolocation = { lat: 48.137, lng: 11.575 };
  const phone = await openPhone({ signedInAs: owner, path: '/setup', geolocation });
  const press = (name: string) => phone.getByRole('button', { name }).click();
  const type = (name: string, text: string) => phone.getByRole('textbox', { name }).fill(text);

  await type('Business name', 'Crumb');
  await phone.getByRole('radio', { name: 'Bakery' }).click();
  await type('Address', 'Marienplatz 1');
  await press('Use my position');
  await phone.getByText('The pin is where you are now.').waitFor();
  await press('Start free trial');

  await press('Set your first bracket');
  await press('Add a bracket');
  await type('Button name', 'Bread');
  await type('And under', '7,50');
  await press('Save');
  await phone.getByText('€0 to under €7.50').waitFor();

  await press('Back');
  await phone.getByRole('button', { name: 'Set your first reward' }).waitFor();
  await press('Campaigns');
  await press('Add a campaign');
  await press('Save');
  await phone.getByText('Running').waitFor();

  const [workplace] = (await owner.call(listWorkplaces)).items;
  const { branches } = await owner.call(getBusinessSettings, {
    params: { businessId: workplace!.businessId },
  });
  expect(branches).toMatchObject([geolocation]);
  expect(await owner.call(getCounterSetup, { params: { branchId: branches[0]!.id } })).toMatchObject({
    brackets: [{ label: 'Bread', basePoints: 10 }],
    campaigns: [{ multiplier: 2 }],
  });
});
