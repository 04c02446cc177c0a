import { TZDate } from '@date-fns/tz';
import { currencyDecimals, type DecimalMark } from '@loyalty/shared/rules/numbers';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, toMillis, type Moment } from '@loyalty/shared/rules/time';
import { dateFormat, numberFormat, remembered } from './intl';
import { useLocale } from './language';
import { translatorFor } from './translate';

/** A time zone is an IANA name; without one, times are the device's. */
export interface Format {
  locale: string;
  decimalMark: DecimalMark;
  number: (value: number, options?: Intl.NumberFormatOptions) => string;
  /** +25, −100. */
  signed: (value: number) => string;
  /** 1.25× */
  multiplier: (value: number) => string;
  distance: (metres: number) => string;
  /** Whole amounts drop their zeros: €5, €5.50. */
  money: (minorUnits: number, currency: string) => string;
  time: (at: Moment, timeZone?: string) => string;
  /** 4 Jan 2027 */
  date: (at: Moment, timeZone?: string) => string;
  /** Mon 4 Jan, 17:00, with the year when it is not this one. */
  dateTime: (at: Moment, timeZone?: string) => string;
  /** Today, Yesterday, Monday 4 January. */
  dayHeading: (at: Moment, now?: Moment) => string;
  /** 14:52, or 1:14:52 from an hour up. */
  countdown: (millisLeft: number) => string;
  /** 5 min ago; a date after a week. */
  ago: (at: Moment, now?: Moment) => string;
}

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;
const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;

/** Keeps a sign beside its digits inside Arabic text. */
function leftToRight(text: string, locale: string): string {
  return locale.startsWith('ar') ? `\u2066${text}\u2069` : text;
}

function calendarDay(at: Moment): number {
  const date = new Date(at);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

function yearIfOther(at: Moment, now: Moment, timeZone?: string): Intl.DateTimeFormatOptions {
  const yearOf = (moment: Moment): number =>
    (timeZone ? new TZDate(toMillis(moment), timeZone) : new Date(moment)).getFullYear();
  return yearOf(at) === yearOf(now) ? {} : { year: 'numeric' };
}

export const formatFor = remembered((locale: string): Format => {
  const t = translatorFor(locale);
  const number: Format['number'] = (value, options) => numberFormat(locale, options).format(value);
  const moment = (at: Moment, options: Intl.DateTimeFormatOptions): string =>
    dateFormat(locale, options).format(toMillis(at));
  const date: Format['date'] = (at, timeZone) =>
    moment(at, { day: 'numeric', month: 'short', year: 'numeric', timeZone });
  const roughly = (value: number): string => number(value, { maximumFractionDigits: value < 10 ? 1 : 0 });
  const toTens = (value: number): number => Math.round(value / 10) * 10;

  return {
    locale,
    decimalMark: number(1.5).includes(',') ? ',' : '.',
    number,
    date,
    signed: (value) => leftToRight(`${value < 0 ? '−' : '+'}${number(Math.abs(value))}`, locale),
    multiplier: (value) => leftToRight(`${number(value, { maximumFractionDigits: 2 })}×`, locale),
    time: (at, timeZone) => moment(at, { ...CLOCK, timeZone }),

    distance: (metres) => {
      if (/-(US|GB|LR|MM)$/.test(locale)) {
        const miles = metres / METRES_PER_MILE;
        return miles < 0.1
          ? t('common.units.feet', { value: toTens(metres / METRES_PER_FOOT) })
          : t('common.units.miles', { value: roughly(miles) });
      }
      return toTens(metres) < 1000
        ? t('common.units.metres', { value: toTens(metres) })
        : t('common.units.kilometres', { value: roughly(metres / 1000) });
    },

    money: (minorUnits, currency) => {
      const decimals = currencyDecimals(currency);
      const amount = minorUnits / 10 ** decimals;
      const shown = Number.isInteger(amount) ? 0 : decimals;
      return number(amount, {
        style: 'currency',
        currency,
        minimumFractionDigits: shown,
        maximumFractionDigits: shown,
      });
    },

    dateTime: (at, timeZone) =>
      moment(at, {
        weekday: 'short',
        day: 'numeric',
        month: 'short',
        ...yearIfOther(at, Date.now(), timeZone),
        ...CLOCK,
        timeZone,
      }),

    dayHeading: (at, now = Date.now()) => {
      const daysAgo = calendarDay(now) - calendarDay(at);
      if (daysAgo === 0) return t('common.time.today');
      if (daysAgo === 1) return t('common.time.yesterday');
      const day = moment(at, { weekday: 'long', day: 'numeric', month: 'long', ...yearIfOther(at, now) });
      return day.charAt(0).toUpperCase() + day.slice(1);
    },

    countdown: (millisLeft) => {
      const seconds = Math.max(0, Math.ceil(millisLeft / SECOND_MS));
      const hours = Math.floor(seconds / 3600);
      const rest = [Math.floor(seconds / 60) % 60, seconds % 60].map((part) =>
        number(part, { minimumIntegerDigits: 2 }),
      );
      return (hours > 0 ? [number(hours), ...rest] : rest).join(':');
    },

    ago: (at, now = Date.now()) => {
      const elapsed = toMillis(now) - toMillis(at);
      if (elapsed < MINUTE_MS) return t('common.time.justNow');
      if (elapsed < HOUR_MS) return t('common.time.minutesAgo', { count: Math.floor(elapsed / MINUTE_MS) });
      if (elapsed < DAY_MS) return t('common.time.hoursAgo', { count: Math.floor(elapsed / HOUR_MS) });
      if (elapsed < 7 * DAY_MS) return t('common.time.daysAgo', { count: Math.floor(elapsed / DAY_MS) });
      return date(at);
    },
  };
});

export function useFormat(): Format {
  return formatFor(useLocale());
}
