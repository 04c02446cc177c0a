// Runs in the browser. `add-offline-support.ts` compiles it and fills in the two constants.
declare const BUILD_VERSION: string;
declare const BUILD_FILES: string[];

/** TypeScript cannot load its worker types beside the DOM's, so these name the little that is used. */
interface WorkerEvent {
  request: Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(reply: Promise<Response>): void;
}
declare const self: {
  location: Location;
  clients: { claim(): Promise<void> };
  skipWaiting(): Promise<void>;
  addEventListener(name: 'install' | 'activate' | 'fetch', listener: (event: WorkerEvent) => void): void;
};

const CACHE_PREFIX = 'app-';
const CACHE = CACHE_PREFIX + BUILD_VERSION;
const PAGE = '/';
const API_PATH = /^\/api(\/|$)/;
const FILE_PATH = /\.\w+$/;
const ANY_ENCODING = { ignoreVary: true };

/** All or nothing, so a download that fails leaves the previous build in charge. */
async function storeBuild(): Promise<void> {
  const cache = await caches.open(CACHE);
  await cache.addAll([PAGE, ...BUILD_FILES]);
  await self.skipWaiting();
}

/** The build before this one stays, because a tab that is still open may yet load a part of it. */
async function takeOver(): Promise<void> {
  const older = (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX) && name !== CACHE);
  await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function storedOrFetched(path: string, request: Request): Promise<Response> {
  return (
    (await caches.match(path, { ...ANY_ENCODING, cacheName: CACHE })) ??
    (await caches.match(path, ANY_ENCODING)) ??
    fetch(request)
  );
}

/** The page's security headers follow the server's settings, which can change with no new build. */
async function refreshPageHeaders(): Promise<void> {
  const cache = await caches.open(CACHE);
  const [stored, fresh] = await Promise.all([cache.match(PAGE, ANY_ENCODING), fetch(PAGE).catch(() => null)]);
  if (fresh?.ok && (await fresh.clone().text()) === (await stored?.text())) await cache.put(PAGE, fresh);
}

self.addEventListener('install', (event) => event.waitUntil(storeBuild()));
self.addEventListener('activate', (event) => event.waitUntil(takeOver()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin || API_PATH.test(pathname)) return;
  if (FILE_PATH.test(pathname)) {
    event.respondWith(storedOrFetched(pathname, request));
  } else if (request.mode === 'navigate') {
    event.respondWith(storedOrFetched(PAGE, request));
    event.waitUntil(refreshPageHeaders());
  }
});

export {};
