import fc from 'fast-check';
import { expect, test } from 'vitest';
import { currencyDecimals, readNumber, writeNumber, type DecimalMark } from './numbers';

test.each<[string, DecimalMark, number, number | string]>([
  ['12.5', '.', 2, 1250],
  ['12,5', '.', 2, 1250],
  ['1,000', '.', 0, 1000],
  ['1.000', ',', 0, 1000],
  ['1\u202F200,50', ',', 2, 120050],
  ['1.234,56', '.', 2, 123456],
  ['12,34,567', '.', 0, 1234567],
  ['1’000', '.', 0, 1000],
  ['١٬٢٠٠٫٥', '.', 2, 120050],
  ['１２０', '.', 0, 120],
  ['−25', '.', 0, -25],
  ['.5', '.', 2, 50],
  ['19.99', '.', 2, 1999],
  ['1.000', '.', 3, 1000],
  ['1,000', '.', 3, 'ambiguous'],
  ['1.000', '.', 2, 'ambiguous'],
  ['1,000', ',', 0, 'ambiguous'],
  ['12.5', '.', 0, 'too_precise'],
  ['0.125', '.', 2, 'too_precise'],
  ['1,2,3', '.', 0, 'unreadable'],
  ['12 5', '.', 2, 'unreadable'],
  ['1e3', '.', 0, 'unreadable'],
  ['-', '.', 0, 'unreadable'],
  ['9'.repeat(20), '.', 0, 'too_large'],
  ['  ', '.', 0, 'empty'],
])('%s with the mark %s and %i decimals is %s', (typed, decimalMark, decimals, expected) => {
  const reading = readNumber(typed, { decimalMark, decimals });
  expect(reading.problem ? reading.problem : reading.scaled).toBe(expected);
});

test('a written number reads back the same', () => {
  const styles = fc.record({
    decimalMark: fc.constantFrom('.', ','),
    decimals: fc.integer({ min: 0, max: 3 }),
  });
  fc.assert(
    fc.property(fc.integer(), styles, (scaled, style) => {
      const value = scaled / 10 ** style.decimals;
      expect(readNumber(writeNumber(value, style), style)).toEqual({ value, scaled });
    }),
    { seed: 1 },
  );
});

test('currencies differ in their decimals', () => {
  expect(['CLP', 'USD', 'JOD'].map(currencyDecimals)).toEqual([0, 2, 3]);
});
