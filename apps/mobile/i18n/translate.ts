import { LANGUAGES, pickLanguage } from '@loyalty/shared/wording';
import { I18n } from 'i18n-js';
import type { KeysOf } from './catalogue';
import { numberFormat, remembered } from './intl';
import { currentLocale, useLocale } from './language';
import { ar } from './locales/ar';
import { en } from './locales/en';
import { fr } from './locales/fr';
import { PLURAL_RULES } from './plurals';

export type TextKey = KeysOf<typeof en>;

/** Fills `%{name}`. Numbers are written as the locale writes them, and `count` also picks the plural form. */
export type TextValues = Readonly<Record<string, string | number>>;

export type Translate = (key: TextKey, values?: TextValues) => string;

const i18n = new I18n({ en, fr, ar });

for (const language of LANGUAGES) {
  i18n.pluralization.register(language, (_, count) => [
    ...(count === 0 ? ['zero'] : []),
    PLURAL_RULES[language](Math.abs(count)),
    'other',
  ]);
}

// One pass, so that a shop named "%{count}" keeps its name.
i18n.interpolate = (_, message, options) =>
  message.replace(/%\{(\w+)\}/g, (mark, name: string) => {
    const value = (options.values as TextValues)[name] ?? mark;
    return typeof value === 'number' ? numberFormat(options.numberLocale as string).format(value) : value;
  });

export const translatorFor = remembered((locale: string): Translate => {
  const language = pickLanguage([locale]);
  return (key, values = {}) =>
    i18n.t(key, {
      locale: language,
      numberLocale: locale,
      values,
      ...(typeof values.count === 'number' && { count: values.count }),
    });
});

/** A different function for each locale, so that the React Compiler redraws whatever used it. */
export function useT(): Translate {
  return translatorFor(useLocale());
}

/** For code outside components. While rendering use `useT`, or the text stays in the old language. */
export function translate(key: TextKey, values?: TextValues): string {
  return translatorFor(currentLocale())(key, values);
}
