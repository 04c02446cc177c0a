export interface PriceRange {
  minAmountMinor: number;
  /** Excluded from the range. Null has no upper end. */
  maxAmountMinor: number | null;
  currency: string;
}

export function rangeIsEmpty(range: { minAmountMinor: number; maxAmountMinor?: number | null }): boolean {
  return (range.maxAmountMinor ?? Infinity) <= range.minAmountMinor;
}

/** Whether one bill could fall in both. Amounts in different currencies never meet. */
export function rangesOverlap(one: PriceRange, other: PriceRange): boolean {
  return (
    one.currency === other.currency &&
    one.minAmountMinor < (other.maxAmountMinor ?? Infinity) &&
    other.minAmountMinor < (one.maxAmountMinor ?? Infinity)
  );
}
