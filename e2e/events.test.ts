import {
  claimEvent,
  createEvent,
  fulfilClaim,
  listEvents,
  listOpenClaims,
} from '@loyalty/shared/contracts/events';
import { addFavourite } from '@loyalty/shared/contracts/rewards';
import { HOUR_MS } from '@loyalty/shared/rules/time';
import { expect, test } from 'vitest';
import { newPerson } from '../apps/backend/test/support/fixtures';
import { openShop } from '../apps/backend/test/support/shops';
import { serveApp } from './support/app';

const { server, openPhone } = await serveApp();

test('check 6: of two customers claiming the only slot together, one gets it and the other sees "Event full"', async () => {
  const { owner, businessId, branchId } = await openShop(server);
  const params = { businessId };
  const startsAt = new Date(Date.now() - HOUR_MS).toISOString();
  const endsAt = new Date(Date.now() + HOUR_MS).toISOString();
  await owner.call(createEvent, { params, body: { title: 'Free cold brew', startsAt, endsAt, slotCap: 1 } });

  // Both requests are held until both are on their way, so that neither phone hears of the other's first.
  const held: (() => Promise<void>)[] = [];
  const rivals = await Promise.all(
    ['Maya', 'Jonas'].map(async (name) => {
      const person = await newPerson(server, name);
      const phone = await openPhone({ signedInAs: person, path: `/business/${businessId}` });
      await phone.route('**/events/*/claim', async (route) => {
        if (held.push(() => route.continue()) === 2) await Promise.all(held.map((release) => release()));
      });
      await phone.getByText('1 of 1 slot left').waitFor();
      return { person, phone };
    }),
  );
  const outcomes = await Promise.all(
    rivals.map(async ({ person, phone }) => {
      await phone.getByRole('button', { name: 'Claim slot' }).click();
      await phone
        .getByTestId('counter-code')
        .or(phone.getByText('Event full', { exact: true }))
        .first()
        .waitFor();
      return { phone, claims: (await person.call(listOpenClaims, {})).items };
    }),
  );
  expect(outcomes.map(({ claims }) => claims.length).sort()).toEqual([0, 1]);
  expect((await owner.call(listEvents, { params })).items).toMatchObject([
    { status: 'full', slotsClaimed: 1 },
  ]);

  for (const {
    phone,
    claims: [claim],
  } of outcomes) {
    if (claim) {
      await owner.call(fulfilClaim, { params: { claimId: claim.id }, body: { branchId, code: claim.code } });
      await phone.getByText('Collected. Enjoy!').waitFor();
    } else {
      await phone.getByText('0 of 1 slot left').waitFor();
      expect(await phone.getByRole('button', { name: 'Claim slot' }).count()).toBe(0);
    }
  }
});

test('an owner posts an event, a follower is told and claims, and hears when it is withdrawn', async () => {
  const { owner, businessId } = await openShop(server);
  const fan = await newPerson(server);
  await fan.call(addFavourite, { params: { businessId } });
  const [office, phone] = await Promise.all([
    openPhone({ signedInAs: owner, mode: 'business', path: '/manage/events' }),
    openPhone({ signedInAs: fan, path: '/rewards', colorScheme: 'dark' }),
  ]);

  await office.getByRole('button', { name: 'New event' }).click();
  await office.getByRole('textbox', { name: 'Title' }).fill('Cake hour');
  await office.getByRole('textbox', { name: 'Slots' }).fill('20');
  await office.getByRole('button', { name: 'Save' }).click();
  await office.getByText('0 claimed').waitFor();

  const [event] = (await owner.call(listEvents, { params: { businessId } })).items;
  await fan.call(claimEvent, { params: { eventId: event!.id } });
  await office.getByText('1 claimed').waitFor();
  await phone.getByText('Your slot at Linden Coffee').waitFor();
  await phone.getByRole('tab', { name: 'Notifications, 1 new' }).click();
  await phone.getByRole('tab', { name: 'Notifications', exact: true }).waitFor();

  await office.getByRole('button', { name: 'Delete Cake hour' }).click();
  await office.getByRole('button', { name: 'Delete event' }).click();
  await office.getByText('No events yet').waitFor();
  await phone.getByText('Ended early: Cake hour').waitFor();
  await phone.getByText('Live now: Cake hour').click();
  await phone.waitForURL(`**/business/${businessId}`);
});
