import { deepStrictEqual } from 'node:assert';
import { errorBody, type ErrorBody } from '@loyalty/shared/contracts/refusal';
import {
  API_PREFIX,
  fillPath,
  type ReplyOf,
  type RequestOf,
  type Route,
} from '@loyalty/shared/contracts/route';

type Request = { params?: Record<string, string>; query?: object; body?: unknown };

export interface Reply<R extends Route> {
  status: number;
  body: ReplyOf<R> & ErrorBody;
}

/** Calls the API over HTTP, and holds every reply to its contract: no field missing, and none extra. */
export class Client {
  constructor(
    readonly origin: string,
    public accessToken?: string,
    /** Gets a new access token, for tests that move the clock. */
    private readonly renew?: () => Promise<string | undefined>,
  ) {}

  /** The status and body, whatever they are. */
  async send<R extends Route>(route: R, request?: RequestOf<R>): Promise<Reply<R>> {
    let response = await this.fetch(route, request as Request);
    if (response.status === 401 && this.renew) {
      this.accessToken = await this.renew();
      response = await this.fetch(route, request as Request);
    }
    const text = await response.text();
    const body = text ? JSON.parse(text) : undefined;
    deepStrictEqual(body, (response.ok ? route.reply : errorBody)?.parse(body));
    return { status: response.status, body: body as Reply<R>['body'] };
  }

  /** The body of a call that must succeed. */
  async call<R extends Route>(route: R, request?: RequestOf<R>): Promise<ReplyOf<R>> {
    const { status, body } = await this.send(route, request);
    if (status >= 400)
      throw new Error(`${route.method} ${route.path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  private fetch(route: Route, { params, query = {}, body }: Request = {}): Promise<Response> {
    const given = Object.entries(query).flatMap(([name, value]) =>
      value === undefined ? [] : [[name, String(value)] as [string, string]],
    );
    return fetch(`${this.origin}${API_PREFIX}${fillPath(route.path, params)}?${new URLSearchParams(given)}`, {
      method: route.method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
      },
      body: JSON.stringify(body),
    });
  }
}
