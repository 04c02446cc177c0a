import { randomUUID } from 'node:crypto';
import { signUp, type SignedIn } from '@loyalty/shared/contracts/auth';
import { API_PREFIX } from '@loyalty/shared/contracts/route';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { serveApp } from './support/app';

const { server, openPhone } = await serveApp();
const password = 'correct horse';

async function newAccount() {
  const email = `${randomUUID()}@example.com`;
  const reply = await fetch(server.origin + API_PREFIX + signUp.path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email, password, displayName: 'Maya' }),
  });
  return { email, signedIn: (await reply.json()) as SignedIn };
}

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const stored = (page: Page) => page.evaluate<string>('JSON.stringify(localStorage)');

async function signOut(page: Page) {
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.waitForURL('**/welcome');
}

test('signing up opens the card, and signing out leaves nothing of the account', async () => {
  const { email: takenEmail } = await newAccount();
  const phone = await openPhone();
  await button(phone, 'Get your card').click();
  await field(phone, 'Display name').fill('Jonas');
  await field(phone, 'Email').fill(takenEmail);
  await field(phone, 'Password').fill('short');
  await button(phone, 'Create account').click();
  await phone.getByText('Use at least 8 characters.').waitFor();

  await field(phone, 'Password').fill(password);
  await button(phone, 'Create account').click();
  await phone.getByText('This email already has an account.').waitFor();
  expect(await field(phone, 'Display name').inputValue()).toBe('Jonas');

  await field(phone, 'Email').fill(' Jonas@Example.com ');
  await button(phone, 'Create account').click();
  await phone.getByRole('tab', { name: 'Profile' }).click();
  await phone.getByText('jonas@example.com').waitFor();
  expect(await phone.getByRole('radiogroup', { name: 'Mode' }).count()).toBe(0);

  await signOut(phone);
  await expect.poll(() => stored(phone)).not.toMatch(/jonas|account:|token/i);
});

test('a link opened while signed out continues after signing in', async () => {
  const { email } = await newAccount();
  const phone = await openPhone({ path: '/profile' });
  await button(phone, 'Sign in').click();
  await field(phone, 'Email').fill(email);
  await field(phone, 'Password').fill('wrong password');
  await field(phone, 'Password').press('Enter');
  await phone.getByText('The email or password is not right.').waitFor();

  await field(phone, 'Password').fill(password);
  await field(phone, 'Password').press('Enter');
  await phone.getByText(email).waitFor();
  expect(new URL(phone.url()).pathname).toBe('/profile');
});

test('two tabs renew a stale token, see each other’s changes and sign out together', async () => {
  const { signedIn } = await newAccount();
  const first = await openPhone({ signedInAs: signedIn, path: '/profile' });
  const second = await first.context().newPage();
  await first.evaluate(
    `localStorage.tokens = JSON.stringify({ ...JSON.parse(localStorage.tokens), accessToken: 'stale' })`,
  );
  await Promise.all([first.reload(), second.goto('/profile')]);

  await button(first, 'Edit display name').click();
  await field(first, 'Display name').fill('Maya F.');
  await button(first, 'Save').click();
  await second.getByText('Maya F.').last().waitFor();
  expect(await stored(second)).not.toContain('stale\\"');

  await signOut(second);
  await first.waitForURL('**/welcome');
});

test('with the API out of reach the app opens, a save fails at once, and it recovers by itself', async () => {
  const { email, signedIn } = await newAccount();
  const phone = await openPhone({
    signedInAs: signedIn,
    path: '/profile',
    beforeOpen: (page) => page.route('**/api/v1/**', (route) => route.abort()),
  });
  const strip = phone.getByText('Offline. Showing what was saved.');
  await strip.waitFor();
  await phone.getByText(email).waitFor();
  await phone.getByRole('switch').click();
  await phone.getByText('Can’t reach the service.').last().waitFor();
  expect(await phone.getByRole('switch').isChecked()).toBe(false);

  await phone.unrouteAll();
  await strip.waitFor({ state: 'hidden' });
});
