import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countsAsVisit } from '../src/rules/awards';
import { codeFromBytes, readCounterInput } from '../src/rules/codes';
import { multiplierToPercent, pointsEarned } from '../src/rules/points';
import { TIERS, TIER_TERMS, tierForVisits } from '../src/rules/tiers';

fc.configureGlobal({ seed: 20270106 });

test.each([
  ['bronze', 50, 1.15, 58],
  ['diamond', 15, 1.4, 32],
  ['silver', 5, 2, 11],
  ['gold', 10, 1, 13],
  ['gold', 10, 2, 25],
] as const)('%s, base %i, %d× earns %i', (tier, base, multiplier, points) => {
  expect(pointsEarned(base, tier, multiplierToPercent(multiplier))).toBe(points);
});

test('points are the exact product, rounded half up', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 100_000 }),
      fc.constantFrom(...TIERS),
      fc.integer({ min: 100, max: 500 }),
      (base, tier, boost) => {
        const error =
          BigInt(pointsEarned(base, tier, boost)) * 10_000n -
          BigInt(base) * BigInt(TIER_TERMS[tier].percent) * BigInt(boost);
        return error > -5000n && error <= 5000n;
      },
    ),
  );
});

test('tiers begin at 10, 30 and 75 visits', () => {
  expect([9, 10, 29, 30, 74, 75].map(tierForVisits)).toEqual([
    'bronze',
    'silver',
    'silver',
    'gold',
    'gold',
    'diamond',
  ]);
});

test('the hour that summer time skips does not count toward the gap between visits', () => {
  expect(countsAsVisit(Date.parse('2027-03-14T04:30-04:00'), [Date.parse('2027-03-14T00:30-05:00')])).toBe(
    false,
  );
});

test('a short code is the same in any case, width, digits or grouping', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 8, maxLength: 8 }), (bytes) => {
      const shortCode = codeFromBytes(bytes);
      const shifted = (pattern: RegExp, by: number) =>
        shortCode.replace(pattern, (each) => String.fromCharCode(each.charCodeAt(0) + by));
      const sloppy = shortCode.toLowerCase().replace(/0/g, 'O').replace(/1/g, 'l').replace(/../g, '$& –');
      for (const typed of [sloppy, shifted(/./g, 0xfee0), shifted(/\d/g, 0x630), shifted(/\d/g, 0x6c0)]) {
        expect(readCounterInput(typed)).toEqual({ kind: 'card', card: { shortCode } });
      }
    }),
  );
});

test.each(['https://example.com/menu', 'WIFI:S:Cafe;T:WPA;P:secret;;', ''])('%j is not ours', (text) => {
  expect(readCounterInput(text)).toEqual({ kind: 'foreign' });
});
