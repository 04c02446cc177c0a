import { expect, test } from 'vitest';
import { newAccount } from './support/accounts';
import { serveApp } from './support/app';

const { server, openPhone } = await serveApp();

test('a phone that holds a session opens signed in, and stays so after a reload', async () => {
  const phone = await openPhone({ signedInAs: await newAccount(server.origin, 'Maya Okafor') });
  await phone.getByRole('tab', { name: 'Profile' }).click();
  await phone.reload();
  await expect.poll(() => phone.locator('body').innerText()).toContain('Maya Okafor');
});
