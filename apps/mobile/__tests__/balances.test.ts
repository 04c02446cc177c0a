import type { BalanceCard } from '@loyalty/shared/contracts/balances';
import { renderHook, waitFor } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';
import { describeEntry } from '@/components/history/wording';
import { formatFor } from '@/i18n/format';
import { translatorFor } from '@/i18n/translate';
import { arrangeCards, type Arrangement } from '@/services/balances/arrange';
import { historyRows, type LedgerEntry } from '@/services/balances/history-rows';
import { useScreenGlow } from '@/services/device/screen-glow';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

function card(name: string, day: number, points: number, rest: Partial<BalanceCard>): BalanceCard {
  const updatedAt = new Date(2027, 0, day).toISOString();
  const totals = { points, available: points, earned: points, spent: 0, visits: 1, lastVisitAt: updatedAt };
  const shop = { businessId: name, name, category: 'cafe' as const, closed: false, places: [] };
  return { ...totals, ...shop, updatedAt, rewardsReady: 0, nextReward: null, ...rest };
}

describe('the list of balances', () => {
  const cards = [
    card('Gone', 9, 900, { closed: true }),
    card('Forno da Praça', 1, 90, {
      category: 'bakery',
      nextReward: { title: 'Loaf', costPoints: 100 },
      places: [
        { lat: 5, lng: 0 },
        { lat: 0, lng: -179.99 },
      ],
    }),
    card('Owl', 2, 20, { rewardsReady: 1, places: [{ lat: 0, lng: 179 }] }),
    card('Joe’s', 3, 255, { nextReward: { title: 'Book', costPoints: 900 } }),
  ];
  const names = (choice: Partial<Arrangement>) =>
    arrangeCards(cards, {
      search: '',
      category: null,
      order: 'recent',
      position: { lat: 0, lng: 179.98 },
      ...choice,
    }).map(({ name }) => name);

  test.each([
    ['recent', ['Joe’s', 'Owl', 'Forno da Praça']],
    ['nearest', ['Forno da Praça', 'Owl', 'Joe’s']],
    ['points', ['Joe’s', 'Forno da Praça', 'Owl']],
    ['reward', ['Owl', 'Forno da Praça', 'Joe’s']],
  ] as const)('sorts by %s, with closed shops last', (order, expected) => {
    expect(names({ order })).toEqual([...expected, 'Gone']);
  });

  test('falls back to the most recent with no position', () => {
    expect(names({ order: 'nearest', position: null })).toEqual(names({}));
  });

  test('finds names as people type them, and filters by category', () => {
    expect(names({ search: ' PRACA forno' })).toEqual(['Forno da Praça']);
    expect(names({ search: "joe's" })).toEqual(['Joe’s']);
    expect(names({ category: 'bakery' })).toEqual(['Forno da Praça']);
  });
});

describe('the history', () => {
  const entry = (day: number, hour: number): LedgerEntry => ({
    id: `${day} ${hour}`,
    type: 'earn',
    kind: 'award',
    points: 25,
    balanceAfter: 140,
    occurredAt: new Date(2027, 0, day, hour).toISOString(),
    branchName: 'Riverside',
    label: '€5–10',
    pricing: { basePoints: 10, tier: 'gold', boostPercent: 200 },
  });

  test('shows the arithmetic of an award', () => {
    expect(describeEntry(entry(6, 14), translatorFor('en-GB'), formatFor('en-GB'))).toEqual({
      title: '€5–10 · Riverside',
      detail: '10 × 1.25 Gold × 2 boost · 14:00',
    });
  });

  test('is grouped by the phone’s calendar day', () => {
    const rows = historyRows([entry(6, 23), entry(6, 0), entry(5, 23)]);
    expect(rows.map((row) => [row.opensDay, row.closesDay])).toEqual([
      [true, false],
      [false, true],
      [true, true],
    ]);
  });
});

describe('showing a code', () => {
  const USUAL = 0.3;
  let level = USUAL;

  beforeEach(() => {
    jest.clearAllMocks();
    level = USUAL;
    jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
    jest.mocked(Brightness.getBrightnessAsync).mockImplementation(async () => level);
    jest.mocked(Brightness.setBrightnessAsync).mockImplementation(async (next) => void (level = next));
    jest.mocked(Brightness.restoreSystemBrightnessAsync).mockImplementation(async () => void (level = USUAL));
  });

  test('brightens the screen and restores it, also after a quick close and reopen', async () => {
    const { rerender, unmount } = renderHook(useScreenGlow, { initialProps: true });
    rerender(false);
    rerender(true);
    await waitFor(() => expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2));
    expect(level).toBe(1);
    unmount();
    await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledTimes(2));
    expect(level).toBe(USUAL);
    expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 0);
  });

  test('keeps the screen awake on a phone that refuses the brightness', async () => {
    jest.mocked(Brightness.getBrightnessAsync).mockRejectedValue(new Error('Refused'));
    const { unmount } = renderHook(useScreenGlow, { initialProps: true });
    await waitFor(() => expect(activateKeepAwakeAsync).toHaveBeenCalled());
    unmount();
    await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalled());
    expect(level).toBe(USUAL);
  });
});
