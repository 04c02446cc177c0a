import { CATEGORIES, type Category } from '@loyalty/shared/rules/categories';
import { splitBox, type Box } from '@loyalty/shared/rules/geo';

export interface MapFilter {
  /** Empty or missing means all. */
  category?: readonly Category[];
  hasEvent?: boolean;
  q?: string;
}

/** The shelves of the index that a filter reads, numbered as by `map_shelf` in SQL. */
export function shelvesOf({ category = [], hasEvent = false }: MapFilter): number[] {
  return CATEGORIES.flatMap((each, position) =>
    category.length === 0 || category.includes(each) ? [(position + 1) * 2 + Number(hasEvent)] : [],
  );
}

/** A box as the text of a PostgreSQL `box[]`, split at the antimeridian. */
export function sqlBoxes(box: Box): string {
  const parts = splitBox(box).map(({ west, south, east, north }) => `(${west},${south}),(${east},${north})`);
  return `{${parts.join(';')}}`;
}
