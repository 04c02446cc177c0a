import { refreshSession, type SignedIn } from '@loyalty/shared/contracts/auth';
import { notSignedIn } from '@loyalty/shared/contracts/refusal';
import type { ReplyOf, RequestOf, Route } from '@loyalty/shared/contracts/route';
import { isRefusal, refusalError } from './api-error';
import { createTransport, type AnyRequest, type TransportOptions } from './transport';

export type Tokens = Pick<SignedIn, 'accessToken' | 'refreshToken'>;

/** The tokens of one sign-in. The next sign-in is another object, even for the same user. */
export interface Credentials {
  /** Asked before every call, because another browser tab may have renewed them. */
  read(): Promise<Tokens | null>;
  save(renewed: SignedIn): Promise<void>;
  /** The server no longer accepts this sign-in. */
  onRevoked(): void;
  /** Keeps others who share the tokens from renewing them at the same moment. */
  exclusively?<Result>(task: () => Promise<Result>): Promise<Result>;
}

export interface ApiClientOptions extends TransportOptions {
  credentials: () => Credentials | null;
}

export interface CallOptions {
  signal?: AbortSignal;
}

/** The request may be left out where the route requires nothing. */
export type RequestArgs<R extends Route, Options> =
  Record<never, never> extends RequestOf<R>
    ? [request?: RequestOf<R>, options?: Options]
    : [request: RequestOf<R>, options?: Options];

export type Api = <R extends Route>(route: R, ...args: RequestArgs<R, CallOptions>) => Promise<ReplyOf<R>>;

export interface ApiClient {
  api: Api;
  /** `api` for code that is generic over routes. */
  call(route: Route, request?: AnyRequest, options?: CallOptions): Promise<unknown>;
  /** Runs `attempt` with the access token, and once more with a new one if it fails as `not_signed_in`. */
  withAccessToken<Result>(attempt: (accessToken: string) => Promise<Result>): Promise<Result>;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const send = createTransport(options);
  const renewals = new WeakMap<Credentials, Promise<Tokens>>();
  const signedOut = (): Error => refusalError(notSignedIn, options.language());

  /** Drops an outcome that arrives after its sign-in ended, so that it cannot reach the next account. */
  async function whileCurrent<Result>(credentials: Credentials, work: Promise<Result>): Promise<Result> {
    await Promise.allSettled([work]);
    if (options.credentials() !== credentials) throw signedOut();
    return work;
  }

  async function readTokens(credentials: Credentials): Promise<Tokens> {
    const tokens = await whileCurrent(credentials, credentials.read());
    if (!tokens) throw signedOut();
    return tokens;
  }

  async function refresh(credentials: Credentials, rejected: Tokens): Promise<Tokens> {
    const stored = await readTokens(credentials);
    if (stored.accessToken !== rejected.accessToken) return stored;
    try {
      const reply = send(refreshSession, { body: { refreshToken: stored.refreshToken } });
      const renewed = (await whileCurrent(credentials, reply)) as SignedIn;
      await whileCurrent(credentials, credentials.save(renewed));
      return renewed;
    } catch (error) {
      if (!isRefusal(error, notSignedIn)) throw error;
      // Where tabs cannot lock each other out, another may have spent the token first.
      const latest = await readTokens(credentials);
      if (latest.refreshToken !== stored.refreshToken) return latest;
      credentials.onRevoked();
      throw error;
    }
  }

  function renew(credentials: Credentials, rejected: Tokens): Promise<Tokens> {
    let renewal = renewals.get(credentials);
    if (!renewal) {
      const task = (): Promise<Tokens> => refresh(credentials, rejected);
      renewal = (credentials.exclusively?.(task) ?? task()).finally(() => renewals.delete(credentials));
      renewals.set(credentials, renewal);
    }
    return renewal;
  }

  async function withAccessToken<Result>(attempt: (accessToken: string) => Promise<Result>): Promise<Result> {
    const credentials = options.credentials();
    if (!credentials) throw signedOut();
    const wasRejected = (error: unknown): boolean =>
      isRefusal(error, notSignedIn) && options.credentials() === credentials;

    const tokens = await readTokens(credentials);
    try {
      return await whileCurrent(credentials, attempt(tokens.accessToken));
    } catch (error) {
      if (!wasRejected(error)) throw error;
    }
    const renewed = await renew(credentials, tokens);
    try {
      return await whileCurrent(credentials, attempt(renewed.accessToken));
    } catch (error) {
      if (wasRejected(error)) credentials.onRevoked();
      throw error;
    }
  }

  function call(route: Route, request: AnyRequest = {}, { signal }: CallOptions = {}): Promise<unknown> {
    if (route.access === 'public') return send(route, request, { signal });
    return withAccessToken((accessToken) => send(route, request, { accessToken, signal }));
  }

  return { api: call as Api, call, withAccessToken };
}
