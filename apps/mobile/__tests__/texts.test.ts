import { LANGUAGES } from '@loyalty/shared/wording';
import { formatFor } from '@/i18n/format';
import { ar } from '@/i18n/locales/ar';
import { en } from '@/i18n/locales/en';
import { fr } from '@/i18n/locales/fr';
import { PLURAL_RULES } from '@/i18n/plurals';
import { translatorFor } from '@/i18n/translate';

type Leaf = string | Record<string, string>;

const FORMS = { en: ['one', 'other'], fr: ['one', 'other'], ar: ['one', 'two', 'few', 'many', 'other'] };
/** These may spell their number out: "one point", "نقطتان". */
const COUNTLESS_FORMS = ['zero', 'one', 'two'];

function flatten(texts: object, prefix = ''): [string, Leaf][] {
  return Object.entries(texts).flatMap(([key, value]): [string, Leaf][] =>
    typeof value === 'string' || ('one' in value && 'other' in value)
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
}

function placeholders(text: string, form = 'other') {
  const names = [...text.matchAll(/%\{(\w+)\}/g)].map(([, name]) => name);
  return [...new Set(names)]
    .filter((name) => name !== 'count' || !COUNTLESS_FORMS.includes(form))
    .sort()
    .join();
}

const formsOf = (leaf: Leaf) => (typeof leaf === 'string' ? { other: leaf } : leaf);

describe.each(LANGUAGES)('the %s texts', (language) => {
  const english = new Map(flatten(en));
  const texts = new Map(flatten({ en, fr, ar }[language]));

  test('have exactly the English keys', () => {
    expect([...texts.keys()].sort()).toEqual([...english.keys()].sort());
  });

  test('have the English placeholders, and none is blank', () => {
    const faults = [...texts].flatMap(([key, leaf]) => {
      const model = formsOf(english.get(key) ?? '').other ?? '';
      return Object.entries(formsOf(leaf))
        .filter(([form, text]) => !text.trim() || placeholders(text, form) !== placeholders(model, form))
        .map(([form]) => `${key} (${form})`);
    });
    expect(faults).toEqual([]);
  });

  test('have every plural form', () => {
    const missing = [...texts].flatMap(([key, leaf]) =>
      typeof leaf === 'string'
        ? []
        : FORMS[language].filter((form) => !(form in leaf)).map((form) => `${key} (${form})`),
    );
    expect(missing).toEqual([]);
  });

  test('choose plural forms as CLDR does', () => {
    const counts = [1.5, ...Array.from({ length: 1200 }, (_, count) => count)];
    const cldr = new Intl.PluralRules(language);
    expect(counts.map(PLURAL_RULES[language])).toEqual(counts.map((count) => cldr.select(count)));
  });
});

test('values follow the locale, and text that looks like a placeholder stays text', () => {
  expect(translatorFor('en-US')('common.points', { count: 1200 })).toBe('1,200 points');
  expect(translatorFor('fr-FR')('common.points', { count: 0 })).toBe('0 point');
  expect(translatorFor('ar-MA')('common.points', { count: 3 })).toBe('3 نقاط');
  expect(translatorFor('ar-MA')('common.points', { count: 0 })).toBe('0 نقطة');
  expect(translatorFor('en')('common.tabWithNew', { tab: '$& %{count}', count: 2 })).toBe(
    '$& %{count}, 2 new',
  );
});

describe('formats', () => {
  const irish = formatFor('en-IE');

  test('money knows each currency’s minor unit', () => {
    expect(formatFor('en-US').money(1000, 'USD')).toBe('$10');
    expect(formatFor('en-US').money(1000, 'CLP')).toMatch(/^CLP\s1,000$/);
    expect(formatFor('en-US').money(1250, 'JOD')).toMatch(/^JOD\s1\.250$/);
    expect(formatFor('fr-FR').money(550, 'EUR')).toMatch(/^5,50\s€$/);
  });

  test('distances use the region’s units', () => {
    expect([243, 998, 12_400].map(irish.distance)).toEqual(['240 m', '1 km', '12 km']);
    expect([30, 2414].map(formatFor('en-US').distance)).toEqual(['100 ft', '1.5 mi']);
  });

  test('a countdown reaches zero only when the time is up', () => {
    expect([892_000, 1, -5, 3_600_000].map(irish.countdown)).toEqual(['14:52', '00:01', '00:00', '1:00:00']);
  });

  test('days go by the calendar, and times by the given zone', () => {
    const now = new Date(2027, 0, 6, 0, 10);
    expect(irish.dayHeading(new Date(2027, 0, 5, 23, 55), now)).toBe('Yesterday');
    expect(irish.dayHeading(new Date(2027, 0, 4), now)).toMatch(/^Monday,? 4 January$/);
    expect(irish.ago(new Date(2027, 0, 6, 0, 5), now)).toBe('5 min ago');
    expect(irish.time('2027-07-02T06:00:00Z', 'America/Los_Angeles')).toBe('23:00');
  });
});
