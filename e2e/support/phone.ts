import type { SignedIn } from '@loyalty/shared/contracts/auth';
import { chromium, type Browser, type BrowserContext, type Page } from 'playwright-core';
import { findChromium } from '../../scripts/lib/chromium';
import { createCamera, type Camera } from './camera';
import { PATIENCE_MS } from './patience';
import { storedSession } from './accounts';

export interface PhoneOptions {
  signedInAs?: SignedIn;
  /** `business` opens the account's first workplace. */
  mode?: 'customer' | 'business';
  path?: string;
  colorScheme?: 'light' | 'dark';
  locale?: string;
  timezoneId?: string;
  viewport?: { width: number; height: number };
  /** Where the phone is. Without it, the location permission is refused. */
  geolocation?: { lat: number; lng: number };
  /** A PNG before the lens, a working camera that sees nothing yet, or one whose permission is refused. */
  camera?: Buffer | 'blank' | 'denied';
  /** Blocked unless allowed, because requests that pass through a service worker escape `page.route`. */
  serviceWorkers?: 'allow' | 'block';
  /** Runs before the first page loads: the place for `route`, `clock` and `addInitScript`. */
  beforeOpen?(page: Page): unknown;
}

export type Phone = Page & { camera: Camera };

export interface Phones {
  open(options?: PhoneOptions): Promise<Phone>;
  pages(): Page[];
  /** Closes every phone, and returns their uncaught errors and their attempts to leave this machine. */
  putAway(): Promise<string[]>;
  close(): Promise<void>;
}

const LOOPBACK = ['127.0.0.1', 'localhost'];
const FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--deny-permission-prompts',
  `--host-resolver-rules=MAP * ~NOTFOUND, ${LOOPBACK.map((host) => `EXCLUDE ${host}`).join(', ')}`,
];

function launch(extraFlags: string[] = []): Promise<Browser> {
  const executablePath = findChromium();
  if (!executablePath)
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM to its path.');
  return chromium.launch({ executablePath, args: [...FLAGS, ...extraFlags] });
}

function refuseWithoutCamera(): never {
  throw new Error("This phone has no camera. Open it with `camera: 'blank'` or a PNG.");
}

function watchForProblems(context: BrowserContext, report: (problem: string) => void): void {
  context.on('weberror', (event) => report(`Uncaught: ${event.error().stack || event.error().message}`));
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && !LOOPBACK.includes(hostname)) report(`Blocked: ${request.url()}`);
  });
}

/** Phones that open the app at `origin`. Each has its own storage and permissions. */
export function phonesFor(origin: string): Phones {
  let sharedBrowser: Promise<Browser> | undefined;
  const contexts: BrowserContext[] = [];
  const cleanUps: (() => Promise<void>)[] = [];
  const problems: string[] = [];

  /** Chromium takes its camera as a launch flag, so a phone with one has a browser to itself. */
  async function hardware(view: PhoneOptions['camera']): Promise<{ browser: Browser; camera: Camera }> {
    if (!view) {
      const browser = await (sharedBrowser ??= launch());
      return { browser, camera: { show: refuseWithoutCamera, clear: refuseWithoutCamera } };
    }
    const camera = createCamera();
    if (typeof view !== 'string') camera.show(view);
    const browser = await launch(camera.chromiumFlags);
    cleanUps.push(() => browser.close().finally(camera.remove));
    return { browser, camera };
  }

  async function open(options: PhoneOptions = {}): Promise<Phone> {
    const { signedInAs, mode = 'customer', geolocation } = options;
    const { browser, camera } = await hardware(options.camera);
    const localStorage = signedInAs ? await storedSession(origin, signedInAs, mode) : [];
    const context = await browser.newContext({
      baseURL: origin,
      viewport: options.viewport ?? { width: 390, height: 844 },
      colorScheme: options.colorScheme ?? 'light',
      locale: options.locale ?? 'en-GB',
      timezoneId: options.timezoneId ?? 'UTC',
      geolocation: geolocation && { latitude: geolocation.lat, longitude: geolocation.lng },
      permissions: [
        ...(geolocation ? ['geolocation'] : []),
        ...(options.camera && options.camera !== 'denied' ? ['camera'] : []),
      ],
      serviceWorkers: options.serviceWorkers ?? 'block',
      storageState: { cookies: [], origins: [{ origin, localStorage }] },
    });
    contexts.push(context);
    context.setDefaultTimeout(PATIENCE_MS);
    watchForProblems(context, (problem) => problems.push(problem));
    // tsx wraps named functions in this helper, also those that `page.evaluate` sends to the page.
    await context.addInitScript('globalThis.__name = (fn) => fn');

    const page = await context.newPage();
    await options.beforeOpen?.(page);
    await page.goto(options.path ?? '/');
    return Object.assign(page, { camera });
  }

  async function putAway(): Promise<string[]> {
    await Promise.all(contexts.splice(0).map((context) => context.close()));
    await Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp()));
    return problems.splice(0);
  }

  return {
    open,
    pages: () => contexts.flatMap((context) => context.pages()),
    putAway,
    async close() {
      await putAway();
      await (await sharedBrowser)?.close();
    },
  };
}
