import { errorBody } from '@loyalty/shared/contracts/refusal';
import { API_PREFIX, fillPath, SERVER_TIME_HEADER, type Route } from '@loyalty/shared/contracts/route';
import { SECOND_MS } from '@loyalty/shared/rules/time';
import type { Language } from '@loyalty/shared/wording';
import { create } from 'axios';
import { ApiError, unreachableError } from './api-error';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export interface TransportOptions {
  /** Such as `https://example.com`, without the API's prefix. */
  origin: string;
  language: () => Language;
  timeoutMs?: number;
  onServerTime?: (millis: number) => void;
  /** Told after every call whether the API answered, be it with a refusal. */
  onContact?: (answered: boolean) => void;
}

export interface AnyRequest {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

export type Send = (
  route: Route,
  request: AnyRequest,
  options?: { accessToken?: string; signal?: AbortSignal },
) => Promise<unknown>;

/** Sends one request, once. Every failure is an `ApiError`; axios's own errors hold the token and stop here. */
export function createTransport(options: TransportOptions): Send {
  const { origin, language, timeoutMs = REQUEST_TIMEOUT_MS, onServerTime, onContact } = options;
  const http = create({ baseURL: origin + API_PREFIX, timeout: timeoutMs, validateStatus: null });

  return async (route, { params, query, body }, { accessToken, signal } = {}) => {
    const response = await http
      .request<unknown>({
        method: route.method,
        url: fillPath(route.path, params),
        params: query,
        data: body,
        signal,
        headers: {
          'Accept-Language': language(),
          Authorization: accessToken && `Bearer ${accessToken}`,
          // Without this, axios labels an empty POST as a form.
          'Content-Type': body === undefined ? false : 'application/json',
        },
      })
      .catch(() => undefined);

    const succeeded = response !== undefined && response.status >= 200 && response.status < 300;
    const refused = succeeded ? undefined : errorBody.safeParse(response?.data).data;
    // A Wi-Fi login page or a proxy also answers, but not in the API's JSON.
    const understood = succeeded && (route.reply ? typeof response.data === 'object' : !response.data);
    if (!response || !(understood || refused)) {
      if (!signal?.aborted) onContact?.(false);
      throw unreachableError(language());
    }

    const serverTime = Date.parse(String(response.headers[SERVER_TIME_HEADER]));
    if (!Number.isNaN(serverTime)) onServerTime?.(serverTime);
    onContact?.(true);
    if (refused) throw new ApiError(response.status, refused);
    return route.reply ? response.data : undefined;
  };
}
