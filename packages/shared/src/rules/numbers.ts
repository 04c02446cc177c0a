import { toPlainCharacters } from './digits';

export type DecimalMark = '.' | ',';

export interface NumberStyle {
  decimalMark: DecimalMark;
  /** The most decimals allowed; 0 for a whole number. */
  decimals: number;
}

export type NumberProblem = 'empty' | 'unreadable' | 'ambiguous' | 'too_precise' | 'too_large';

export type NumberReading =
  | {
      value: number;
      /** The exact value times 10^decimals: an amount's minor units. */
      scaled: number;
      problem?: undefined;
    }
  | { problem: NumberProblem };

const ARABIC_DECIMAL_MARK = '\u066B';
/** Spaces, Swiss apostrophes and the Arabic thousands separator never mark decimals. */
const ONLY_GROUPING = /[\s'’\u066C]/g;
/** Plain, in threes, or in India's lakhs and crores. */
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}([ .,])\d{3}(\2\d{3})*|[1-9]\d?(,\d{2})+,\d{3})$/;
const ONE_THOUSANDS_MARK = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Where the decimals start, or null when the same text could be a thousand times more or less. */
function findDecimalMark(text: string, { decimalMark, decimals }: NumberStyle): number | null {
  if (text.includes(ARABIC_DECIMAL_MARK)) return text.indexOf(ARABIC_DECIMAL_MARK);
  const last = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const mark = text.charAt(last);
  if (last < 0 || text.indexOf(mark) !== last) return text.length;
  if (!ONE_THOUSANDS_MARK.test(text)) return last;
  if (decimals >= 3) return mark === decimalMark ? last : null;
  return mark === decimalMark ? null : text.length;
}

/** Reads a number as people type it. Keypads often offer the wrong mark, so either is taken where it is clear. */
export function readNumber(typed: string, style: NumberStyle): NumberReading {
  const plain = toPlainCharacters(typed)
    .replace(ONLY_GROUPING, ' ')
    .replace(/\u060C/g, ',')
    .trim();
  if (plain === '') return { problem: 'empty' };

  const negative = /^[-−–]/.test(plain);
  const text = plain.replace(/^[-−–+] */, '');
  const markAt = findDecimalMark(text, style);
  if (markAt === null) return { problem: 'ambiguous' };

  const whole = text.slice(0, markAt);
  const fraction = text.slice(markAt + 1);
  if (!/\d/.test(text) || !WHOLE_PART.test(whole) || !/^\d*$/.test(fraction))
    return { problem: 'unreadable' };
  if (/[1-9]/.test(fraction.slice(style.decimals))) return { problem: 'too_precise' };

  const size = Number(
    whole.replace(/\D/g, '') + fraction.slice(0, style.decimals).padEnd(style.decimals, '0'),
  );
  if (!Number.isSafeInteger(size)) return { problem: 'too_large' };
  const scaled = negative && size > 0 ? -size : size;
  return { value: scaled / 10 ** style.decimals, scaled };
}

/** The text to put in a field, which `readNumber` reads back to the same value. */
export function writeNumber(value: number, { decimalMark, decimals }: NumberStyle): string {
  return (Number.isInteger(value) ? String(value) : value.toFixed(decimals)).replace('.', decimalMark);
}

/** 0 for CLP, 2 for USD, 3 for JOD. */
export function currencyDecimals(currency: string): number {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits ?? 2;
}
