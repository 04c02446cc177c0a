import { chosenTime, id, type Page } from '@loyalty/shared/contracts/fields';
import { invalidInput } from '@loyalty/shared/contracts/refusal';
import * as z from 'zod';
import { Refused } from './refused';

/** The usual position in a list: a time, and an id to break ties. */
export const timeAndId = z.tuple([chosenTime, id]);

/** The position that a cursor holds, or undefined for the first page. */
export function readCursor<Position>(
  shape: z.ZodType<Position>,
  cursor: string | undefined,
): Position | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refused(invalidInput, undefined, ['cursor']);
  }
}

export function writeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** Makes a page from up to `limit + 1` rows; the extra row only shows that more follow. */
export function toPage<Row, Item>(
  rows: readonly Row[],
  limit: number,
  positionOf: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last === undefined ? null : writeCursor(positionOf(last)),
  };
}

/** Pages a list that a quota keeps short enough to read whole. */
export function slicePage<Item>(all: readonly Item[], query: { limit: number; cursor?: string }): Page<Item> {
  const start = readCursor(z.int().min(0), query.cursor) ?? 0;
  return toPage(
    all.slice(start),
    query.limit,
    () => start + query.limit,
    (item) => item,
  );
}
