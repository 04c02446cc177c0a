/** @jest-environment node */
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { inspect } from 'node:util';
import { getMe, replaceCard, signIn, updateMe } from '@loyalty/shared/contracts/auth';
import { ApiError } from '@/services/api/api-error';
import { createApiClient, type ApiClientOptions, type Credentials, type Tokens } from '@/services/api/client';
import { createClock } from '@/services/api/clock';

// The React Native presets resolve axios's browser build, which has no sockets here.
jest.mock('axios', () => jest.requireActual('../../node_modules/axios/dist/node/axios.cjs'));

type Reply = (response: ServerResponse) => unknown;

const json =
  (status: number, body: object): Reply =>
  (response) =>
    response
      .writeHead(status, { 'content-type': 'application/json', 'x-server-time': '2031-05-01T10:00:00.000Z' })
      .end(JSON.stringify(body));
const refuse = (status: number, code: string) => json(status, { code, message: `Refused: ${code}` });
const hangUp: Reply = (response) => response.destroy();

let generation: number;
let seen: { path: string; headers: Record<string, unknown> }[];
/** Replaces the next reply on a path; it is handed the reply that the server would have sent. */
let once: Record<string, ((usual: Reply) => Reply) | undefined>;
let origin: string;

function usualReply(path: string, authorization: string | undefined, body: string): Reply {
  if (path === '/auth/sign-in') return refuse(401, 'wrong_credentials');
  if (path !== '/auth/refresh') {
    const valid = generation > 0 && authorization === `Bearer access-${generation}`;
    return valid ? json(200, { id: 'maya' }) : refuse(401, 'not_signed_in');
  }
  generation = Number(JSON.parse(body).refreshToken.split('-')[1]) + 1;
  return json(200, { accessToken: `access-${generation}`, refreshToken: `refresh-${generation}`, user: {} });
}

const server = createServer(async (request, response) => {
  let body = '';
  for await (const chunk of request) body += chunk;
  const path = request.url!.replace('/api/v1', '');
  seen.push({ path, headers: request.headers });
  const usual = usualReply(path, request.headers.authorization, body);
  const override = once[path];
  once[path] = undefined;
  (override?.(usual) ?? usual)(response);
});

beforeAll(async () => {
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});
afterAll(() => {
  server.closeAllConnections();
  server.close();
});
beforeEach(() => {
  generation = 0;
  seen = [];
  once = {};
});

const callsTo = (path: string) => seen.filter((call) => call.path === path);
const expiredTokens = () => ({ tokens: { accessToken: 'access-0', refreshToken: 'refresh-0' } as Tokens });

function device(disk = expiredTokens(), options: Partial<ApiClientOptions> = {}) {
  const onRevoked = jest.fn();
  const session: { credentials: Credentials | null } = {
    credentials: {
      read: async () => disk.tokens,
      save: async ({ accessToken, refreshToken }) => void (disk.tokens = { accessToken, refreshToken }),
      onRevoked,
    },
  };
  const credentials = () => session.credentials;
  const { api } = createApiClient({ origin, language: () => 'fr', credentials, ...options });
  return { api, disk, session, onRevoked };
}

describe('refreshing', () => {
  test('five 401s together cause one refresh and five retries', async () => {
    const { api } = device();
    const replies = await Promise.all([1, 2, 3, 4, 5].map(() => api(getMe)));
    expect(replies).toEqual(Array(5).fill({ id: 'maya' }));
    expect(callsTo('/auth/refresh')).toHaveLength(1);
    expect(callsTo('/me')).toHaveLength(10);
  });

  test.each([
    ['a lost reply', hangUp],
    ['a 503', refuse(503, 'unavailable')],
    ['a 429', refuse(429, 'too_often')],
    ['a proxy’s 401 page', ((response) => response.writeHead(401).end('<html>')) as Reply],
  ])('%s signs nobody out, and the refresh is repeated', async (_name, reply) => {
    const { api, disk, onRevoked } = device();
    once['/auth/refresh'] = () => reply;
    await expect(api(getMe)).rejects.toMatchObject({ transient: true });
    expect(disk.tokens.refreshToken).toBe('refresh-0');
    await expect(api(getMe)).resolves.toEqual({ id: 'maya' });
    expect(onRevoked).not.toHaveBeenCalled();
  });

  test('a refused refresh ends the sign-in', async () => {
    const { api, onRevoked } = device();
    once['/auth/refresh'] = () => refuse(401, 'not_signed_in');
    await expect(api(getMe)).rejects.toMatchObject({ status: 401 });
    expect(onRevoked).toHaveBeenCalledTimes(1);
  });

  test('a 401 for another reason causes no refresh', async () => {
    const { api } = device();
    once['/me'] = () => refuse(401, 'wrong_credentials');
    await expect(api(getMe)).rejects.toMatchObject({ code: 'wrong_credentials' });
    expect(callsTo('/auth/refresh')).toEqual([]);
  });

  test('a tab whose token was spent by another tab goes on with that tab’s tokens', async () => {
    const slowTab = device();
    const fastTab = device(slowTab.disk);
    once['/auth/refresh'] = () => (response) =>
      fastTab.api(getMe).then(() => refuse(401, 'not_signed_in')(response));
    await expect(slowTab.api(getMe)).resolves.toEqual({ id: 'maya' });
    expect(slowTab.onRevoked).not.toHaveBeenCalled();
  });
});

describe('after the account changed', () => {
  test.each([
    ['a refresh', (usual: Reply) => usual],
    ['a refused refresh', () => refuse(401, 'not_signed_in')],
  ])('%s touches nothing and nothing is retried', async (_name, reply) => {
    const { api, disk, session, onRevoked } = device();
    once['/auth/refresh'] = (usual) => {
      session.credentials = { ...session.credentials! };
      return reply(usual);
    };
    await expect(api(getMe)).rejects.toMatchObject({ code: 'not_signed_in' });
    expect(disk).toEqual(expiredTokens());
    expect(onRevoked).not.toHaveBeenCalled();
    expect(callsTo('/me')).toHaveLength(1);
  });

  test('a late reply is dropped', async () => {
    const { api, session } = device();
    await api(getMe);
    once['/me'] = (usual) => {
      session.credentials = null;
      return usual;
    };
    await expect(api(getMe)).rejects.toMatchObject({ code: 'not_signed_in', transient: true });
  });
});

describe('requests and errors', () => {
  test('carry the language, and the token only where it is needed', async () => {
    const onServerTime = jest.fn();
    const { api } = device(undefined, { onServerTime });
    await api(signIn, { body: { email: 'a@example.com', password: 'x' } }).catch(() => undefined);
    await api(replaceCard);
    expect(callsTo('/auth/sign-in')[0]!.headers).not.toHaveProperty('authorization');
    expect(callsTo('/me/card')[0]!.headers).toMatchObject({ 'accept-language': 'fr' });
    expect(callsTo('/me/card')[0]!.headers).not.toHaveProperty('content-type');
    expect(onServerTime).toHaveBeenLastCalledWith(Date.parse('2031-05-01T10:00:00Z'));
  });

  test('a refusal has the server’s words and nothing of the request', async () => {
    const { api } = device();
    once['/me'] = () => json(422, { code: 'invalid', message: 'Non', fields: { displayName: 'Trop long' } });
    const error = await api(updateMe, { body: { displayName: 'Maya' } }).catch((failure) => failure);
    expect(error).toBeInstanceOf(ApiError);
    expect(error).toMatchObject({ message: 'Non', fields: { displayName: 'Trop long' }, transient: false });
    expect(inspect(error, { depth: null, showHidden: true })).not.toMatch(/access-0|Maya/);
  });

  test.each([
    ['silence', (() => undefined) as Reply],
    ['a Wi-Fi login page', ((response) => response.end('<html>Log in</html>')) as Reply],
  ])('%s counts as unreachable', async (_name, reply) => {
    const onContact = jest.fn();
    const { api } = device(undefined, { timeoutMs: 200, onContact });
    once['/me'] = () => reply;
    await expect(api(getMe)).rejects.toMatchObject({ unreachable: true, status: 0 });
    expect(onContact.mock.calls).toEqual([[false]]);
  });
});

test('the server clock ignores changes to the phone’s clock, but counts sleep', () => {
  const phone = { wall: 5_000_000, steady: 0 };
  const clock = createClock({ wall: () => phone.wall, steady: () => phone.steady });
  clock.set(1000);
  Object.assign(phone, { wall: 9_000_000, steady: 50 });
  expect(clock.now()).toBe(1050);

  clock.setInBackground(true);
  phone.wall += 600;
  clock.setInBackground(false);
  expect(clock.now()).toBe(1650);

  clock.setInBackground(true);
  Object.assign(phone, { wall: 0, steady: 70 });
  expect(clock.now()).toBe(1670);
});
