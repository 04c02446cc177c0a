import { createHash } from 'node:crypto';

/** Hand-written SQL, prepared once on each connection. */
export interface Statement<Params extends unknown[], Row> {
  name: string;
  text: string;
  /** Carries the types only; never set. */
  signature?: (...params: Params) => Row;
}

export function statementName(text: string): string {
  return createHash('sha1').update(text).digest('base64url');
}

export function statement<Params extends unknown[], Row = never>(text: string): Statement<Params, Row> {
  return { name: statementName(text), text };
}

/** Runs statements. Everywhere, a `bigint` arrives as a number and a `timestamptz` as a Date. */
export interface Sql {
  query<Params extends unknown[], Row>(
    statement: Statement<Params, Row>,
    ...params: NoInfer<Params>
  ): Promise<Row[]>;
}
