import { notFound, type Refusal } from '@loyalty/shared/contracts/refusal';
import type { WordingValues } from '@loyalty/shared/wording';

/** Thrown to answer a request with one of the contracts' refusals. */
export class Refused extends Error {
  constructor(
    readonly refusal: Refusal,
    readonly details?: WordingValues,
    /** Dotted paths of the fields to blame, or a ready message for each. */
    readonly fields?: readonly string[] | Readonly<Record<string, string>>,
  ) {
    super(refusal.code);
  }
}

export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Refused(notFound);
  return value;
}
