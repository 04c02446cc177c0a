import { getMe, refreshSession, signIn, signOut, signUp } from '@loyalty/shared/contracts/auth';
import { MINUTE_MS } from '@loyalty/shared/rules/time';
import { expect, test } from 'vitest';
import { checkKeys } from '../src/common/privacy/key-check';
import { Vault } from '../src/common/privacy/vault';
import { Client } from './support/client';
import { listen, newPerson } from './support/fixtures';
import { startServer } from './support/server';

const server = await startServer();
const { anonymous } = server;
const password = 'correct horse battery';
const refresh = (refreshToken: string) => anonymous.send(refreshSession, { body: { refreshToken } });

test('an email is one account however it is typed, and nothing personal is stored in the clear', async () => {
  const body = { email: ' Maya@Example.com ', password, displayName: '  Maya   Okafor ' };
  const { user } = await anonymous.call(signUp, { body });
  expect(user).toMatchObject({ displayName: 'Maya Okafor', tier: 'bronze', totalVisits: 0 });
  expect([user.qrToken.length, user.shortCode.length]).toEqual([32, 8]);
  expect((await anonymous.call(signIn, { body: { email: 'MAYA@example.COM', password } })).user).toEqual(
    user,
  );
  expect(await anonymous.send(signUp, { body })).toMatchObject({
    status: 409,
    body: { code: 'email_taken' },
  });

  const stored = JSON.stringify(await server.database.prisma.user.findMany({ include: { cards: true } }));
  expect(stored).toContain('$argon2id$');
  for (const secret of ['maya@example.com', 'Okafor', user.qrToken, user.shortCode])
    expect(stored).not.toContain(secret);
});

test('wrong passwords lock one account for a while, and no other', async () => {
  await anonymous.call(signUp, { body: { email: 'a@example.com', password, displayName: 'A' } });
  const attempt = async (email: string, typed: string) =>
    (await anonymous.send(signIn, { body: { email, password: typed } })).status;
  for (let count = 0; count < 10; count++) expect(await attempt('a@example.com', 'wrong')).toBe(401);
  expect(await attempt('a@example.com', password)).toBe(429);
  expect(await attempt('b@example.com', password)).toBe(401);
  server.advance(15 * MINUTE_MS);
  expect(await attempt('a@example.com', password)).toBe(200);
});

test('access tokens expire; a refresh can be repeated; a stale copy ends the session', async () => {
  const person = await newPerson(server);
  server.advance(15 * MINUTE_MS);
  expect((await new Client(server.origin, person.accessToken).send(getMe)).status).toBe(401);
  const second = (await refresh(person.refreshToken)).body;
  expect(second.refreshToken).not.toBe(person.refreshToken);
  expect((await refresh(person.refreshToken)).body.refreshToken).toBe(second.refreshToken);
  expect((await refresh(`${second.refreshToken}x`)).status).toBe(401);
  const third = (await refresh(second.refreshToken)).body;
  expect((await refresh(person.refreshToken)).status).toBe(401);
  expect((await refresh(third.refreshToken)).status).toBe(401);
});

test('signing out ends the access token and the live connection at once', async () => {
  const person = await newPerson(server);
  const listener = await listen(person);
  await anonymous.call(signOut, { body: { refreshToken: person.refreshToken } });
  expect((await person.send(getMe)).status).toBe(401);
  await expect.poll(listener.connected).toBe(false);
});

test('unreadable, oversized and invalid bodies get the one error shape', async () => {
  const post = async (body: string) => {
    const headers = { 'content-type': 'application/json', 'accept-language': 'fr-CA,en' };
    const reply = await fetch(`${server.origin}/api/v1/auth/sign-up`, { method: 'POST', headers, body });
    return [reply.status, await reply.json()];
  };
  expect(await post('{')).toMatchObject([422, { code: 'unreadable' }]);
  expect(await post(JSON.stringify('x'.repeat(70_000)))).toMatchObject([413, { code: 'too_large' }]);
  expect(await post(JSON.stringify({ email: 'c@example.com', password, displayName: 'a\0' }))).toMatchObject([
    422,
    { fields: { displayName: 'Retirez le caractère invisible ou incorrect.' } },
  ]);
});

test('keys that are not the database’s are refused', async () => {
  const key = Buffer.alloc(32, 7).toString('base64');
  await expect(checkKeys(server.database, new Vault({ dataKeys: [key], tokenKey: key }))).rejects.toThrow(
    'do not match',
  );
});
