import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getMe, type SignedIn } from '@loyalty/shared/contracts/auth';
import { DAY_MS } from '@loyalty/shared/rules/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

// The React Native presets resolve axios's browser build, which has no sockets here.
jest.mock('axios', () => jest.requireActual('../../node_modules/axios/dist/node/axios.cjs'));

const keychain = new Map<string, string>();
const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async (key: string) => keychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key: string, value: string) => void keychain.set(key, value)),
  deleteItemAsync: async (key: string) => void keychain.delete(key),
};

const shop = { businessId: 'shop', name: 'Little Owl', role: 'owner', branches: [{ id: 'riverside' }] };
let network: 'up' | 'down' | 'revoked';
const server = createServer((_request, response) => {
  if (network === 'down') return void response.destroy();
  const [status, body] =
    network === 'up'
      ? [200, { items: [shop], nextCursor: null }]
      : [401, { code: 'not_signed_in', message: '' }];
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
});

const account = (name: string) =>
  ({
    accessToken: `access-${name}`,
    refreshToken: `refresh-${name}`,
    user: { id: name, displayName: name, qrToken: `qr-${name}` },
  }) as SignedIn;

function load() {
  return {
    ...(require('@/services/api/api') as typeof import('@/services/api/api')),
    ...(require('@/services/query/persistence') as typeof import('@/services/query/persistence')),
    ...(require('@/services/query/query-client') as typeof import('@/services/query/query-client')),
    ...(require('@/services/session/session') as typeof import('@/services/session/session')),
    ...(require('@/stores/account-store') as typeof import('@/stores/account-store')),
    ...(require('@/stores/session') as typeof import('@/stores/session')),
  };
}

let app: ReturnType<typeof load>;
const disk = AsyncStorage;

/** A cold start: new modules on the same disk and keychain. */
async function launch() {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => disk);
  jest.doMock('expo-secure-store', () => secureStore);
  const { port } = server.address() as AddressInfo;
  jest.doMock('@/services/api/origin', () => ({ API_ORIGIN: `http://127.0.0.1:${port}` }));
  app = load();
  await app.restoreSession();
}

const onDisk = async () => JSON.stringify(await disk.multiGet(await disk.getAllKeys()));
const saved = (text: string) =>
  waitFor(async () => expect((await onDisk()).includes(text)).toBe(true), { timeout: 30_000 });
const status = () => app.useSessionStore.getState().status;
const cached = (name: string) => app.queryClient.getQueryData([name]);
const cache = (name: string, data: string, keep?: 'forever' | 'never') =>
  app.queryClient.fetchQuery({ queryKey: [name], queryFn: () => data, meta: { keep }, gcTime: Infinity });

beforeAll(() => new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve)));
afterAll(() => {
  server.closeAllConnections();
  server.close();
});
beforeEach(async () => {
  network = 'up';
  await launch();
  await app.startSession(account('maya'), 'business');
});
afterEach(async () => {
  await app.signOut();
  await disk.clear();
});

test('tokens go to the keychain only, bound to this device', async () => {
  expect(secureStore.setItemAsync).toHaveBeenLastCalledWith(
    'tokens',
    expect.stringContaining('refresh-maya'),
    {
      keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );
  expect(await onDisk()).not.toMatch(/refresh-maya|access-maya/);
});

test('weeks later and offline, the card, the mode and what is kept for ever are there', async () => {
  await cache('map', 'pins', 'never');
  await cache('reviews', 'five stars');
  await cache('balances', '140 points', 'forever');
  await saved('140 points');
  expect(await onDisk()).not.toContain('pins');
  network = 'down';
  await launch();
  expect(cached('reviews')).toBe('five stars');

  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60 * DAY_MS);
  await launch();
  later.mockRestore();
  expect(status()).toBe('signedIn');
  expect(app.useUserStore.getState().user?.qrToken).toBe('qr-maya');
  expect(app.createAccountStore('mode', {}).getState()).toMatchObject({
    mode: 'business',
    workplaces: [shop],
  });
  expect([cached('balances'), cached('reviews')]).toEqual(['140 points', undefined]);
});

test('data stays saved when its refetch fails', async () => {
  await cache('balances', '140 points', 'forever');
  const queryFn = () => Promise.reject(new Error('offline'));
  await app.queryClient.prefetchQuery({ queryKey: ['balances'], queryFn, meta: { keep: 'forever' } });
  await cache('marker', 'after the failure');
  await saved('after the failure');
  await launch();
  expect(app.queryClient.getQueryState(['balances'])).toMatchObject({ data: '140 points', error: null });
});

test('ordinary queries are capped, oldest first, and no entry outgrows what Android can read', async () => {
  const half = 'x'.repeat(app.ORDINARY_MAX_SIZE / 2);
  const huge = '東😀'.repeat(400_000);
  await cache('older', half);
  app.queryClient.setQueryData(['older'], half, { updatedAt: Date.now() - DAY_MS });
  await cache('newer', half);
  await cache('balances', huge, 'forever');
  await saved('東');
  for (const [, value] of await disk.multiGet(await disk.getAllKeys())) {
    expect(Buffer.byteLength(value!)).toBeLessThan(2_000_000);
    expect(Buffer.from(value!).toString() === value).toBe(true);
  }
  await launch();
  expect([cached('older'), cached('newer') === half, cached('balances') === huge]).toEqual([
    undefined,
    true,
    true,
  ]);
});

test.each([
  ['signing out offline', 'down', () => app.signOut()],
  ['a revoked sign-in', 'revoked', () => app.api(getMe).catch(() => undefined)],
] as const)('%s wipes the account, but not the award queue or preferences', async (_name, state, leave) => {
  await disk.multiSet([
    ['award-queue:riverside', 'three awards'],
    ['preferences.appearance', 'dark'],
  ]);
  const useNotes = app.createAccountStore('notes', { note: '' });
  useNotes.setState({ note: 'note of maya' });
  await cache('balances', 'points of maya', 'forever');
  await saved('points of maya');
  await cache('history', 'history of maya, not yet saved');

  network = state;
  await leave();
  await waitFor(() => expect(status()).toBe('signedOut'));
  expect([cached('balances'), useNotes.getState().note]).toEqual([undefined, '']);

  network = 'up';
  await app.startSession(account('jonas'));
  await cache('balances', 'points of jonas', 'forever');
  await saved('points of jonas');
  expect((await onDisk()) + [...keychain.values()]).not.toContain('maya');
  expect(await disk.getItem('award-queue:riverside')).toBe('three awards');
  expect(await disk.getItem('preferences.appearance')).toBe('dark');
});

test('tokens that outlived a reinstall sign nobody in, and are removed', async () => {
  await disk.clear();
  await launch();
  expect(status()).toBe('signedOut');
  expect(keychain.size).toBe(0);
});

test('a keychain that cannot be read costs nothing at the next start', async () => {
  secureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await launch();
  expect(status()).toBe('signedOut');
  await launch();
  expect(status()).toBe('signedIn');
});
