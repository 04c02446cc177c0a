import type { Language } from '@loyalty/shared/wording';
import type { PluralForms } from './catalogue';

/** CLDR's cardinal rules, written out because Hermes has no `Intl.PluralRules`. */
export const PLURAL_RULES: Readonly<Record<Language, (count: number) => keyof PluralForms>> = {
  en: (count) => (count === 1 ? 'one' : 'other'),
  fr: (count) => (count < 2 ? 'one' : 'other'),
  ar: (count) => {
    if (!Number.isInteger(count)) return 'other';
    if (count === 0) return 'zero';
    if (count === 1) return 'one';
    if (count === 2) return 'two';
    if (count % 100 >= 11) return 'many';
    return count % 100 >= 3 ? 'few' : 'other';
  },
};
