import type * as z from 'zod';
import type { Refusal } from './refusal';

export const API_PREFIX = '/api/v1';
/** Every reply carries the server's clock in this header, as an ISO time. */
export const SERVER_TIME_HEADER = 'x-server-time';

/**
 * Who may call a route.
 * - `user`: anyone signed in.
 * - `owner`: the owner of the `businessId` in the path or body.
 * - `counter`: whoever works the `branchId` in the path or body, which is its staff and the owner.
 */
export type Access = 'public' | 'user' | 'owner' | 'counter';

/** One route, declared once. The server, its OpenAPI page, the app and the tests are all built from these. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Every `:parameter` is a UUID. */
  path: `/${string}`;
  summary: string;
  access: Access;
  query?: z.ZodObject;
  body?: z.ZodType;
  reply?: z.ZodType;
  /** 200 unless given. A 201 route answers 200 when it finds its work already done. */
  status?: 201 | 202 | 204;
  /** The route's own refusals, beyond those of access and validation. */
  refusals?: readonly Refusal[];
}

export function route<const R extends Route>(declaration: R): R {
  return declaration;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type Params<R extends Route> = [ParamNames<R['path']>] extends [never]
  ? unknown
  : { params: Record<ParamNames<R['path']>, string> };

/** What a client sends. */
export type RequestOf<R extends Route> = Params<R> &
  (R extends { query: z.ZodType } ? { query?: z.input<R['query']> } : unknown) &
  (R extends { body: z.ZodType } ? { body: z.input<R['body']> } : unknown);

/** What the server holds after validation. */
export type InputOf<R extends Route> = Params<R> &
  (R extends { query: z.ZodType } ? { query: z.output<R['query']> } : unknown) &
  (R extends { body: z.ZodType } ? { body: z.output<R['body']> } : unknown);

export type ReplyOf<R extends Route> = R extends { reply: z.ZodType } ? z.output<R['reply']> : void;

const PARAM = /:(\w+)/g;

export function paramNames(path: string): string[] {
  return Array.from(path.matchAll(PARAM), (match) => match[0].slice(1));
}

export function fillPath(path: string, params: Readonly<Record<string, string>> = {}): string {
  return path.replace(PARAM, (_mark, name: string) => encodeURIComponent(params[name] ?? ''));
}
