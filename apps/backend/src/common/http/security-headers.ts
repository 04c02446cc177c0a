import type { IncomingMessage, OutgoingHttpHeaders, ServerResponse } from 'node:http';
import helmet, { type HelmetOptions } from 'helmet';
import type { Settings } from '../settings/settings';

const GOOGLE_MAPS = ['https://*.googleapis.com', 'https://*.gstatic.com', 'https://*.google.com'];

/** Helmet's headers are the same for every reply, so it runs once here and not on each request. */
function headersFrom(options: HelmetOptions): OutgoingHttpHeaders {
  const headers: OutgoingHttpHeaders = {};
  const recorder = {
    setHeader: (name: string, value: string): void => void (headers[name] = value),
    removeHeader: (): void => undefined,
  };
  helmet(options)({} as IncomingMessage, recorder as unknown as ServerResponse, () => undefined);
  return headers;
}

export function pageHeaders({ env, production }: Settings): OutgoingHttpHeaders {
  const maps = env.GOOGLE_MAPS_WEB_KEY ? GOOGLE_MAPS : [];
  return headersFrom({
    strictTransportSecurity: production,
    // Google checks a browser key against the referring origin.
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: {
      directives: {
        // The QR decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'", ...maps],
        connectSrc: ["'self'", 'data:', 'blob:', ...maps],
        imgSrc: ["'self'", 'data:', 'blob:', ...maps],
        workerSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'", ...maps],
        fontSrc: ["'self'", 'data:', ...maps],
        // A phone on the same network reaches a local server over plain HTTP.
        upgradeInsecureRequests: production ? [] : null,
      },
    },
  });
}

/** JSON is never rendered, so it needs only the headers that keep it from being sniffed, framed or stored. */
export function apiHeaders(settings: Settings): OutgoingHttpHeaders {
  const hsts = pageHeaders(settings)['Strict-Transport-Security'];
  return {
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
    ...(hsts && { 'strict-transport-security': String(hsts) }),
  };
}
