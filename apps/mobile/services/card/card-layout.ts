import type { Typeface, Weight } from '@/theme/tokens';

/** A bank card (ISO/IEC 7810 ID-1). Every length in this file is in tenths of a millimetre. */
export const CARD = { width: 856, height: 540, radius: 32 } as const;
export const CARD_QR = { start: 452, top: 88, size: 364 } as const;
export const CARD_TEXT = { start: 36, width: 384, leading: 1.4 } as const;

const UNITS_PER_INCH = 254;
const sizeAt = (perInch: number): { width: number; height: number } => ({
  width: (CARD.width * perInch) / UNITS_PER_INCH,
  height: (CARD.height * perInch) / UNITS_PER_INCH,
});
export const CARD_POINTS = sizeAt(72);
export const CARD_PIXELS = { width: Math.round(sizeAt(600).width), height: Math.round(sizeAt(600).height) };

/** One line, centred in the text column. */
export interface CardLine {
  text: string;
  top: number;
  size: number;
  weight: Weight;
  typeface: Typeface;
  direction: 'ltr' | 'rtl';
}

const NAME = { middle: 256, height: 236, largest: 52, smallest: 16 } as const;
const LATIN = { typeface: 'Inter', direction: 'ltr' } as const;
const ARABIC = { typeface: 'Cairo', direction: 'rtl' } as const;
const LETTER = /\P{M}\p{M}*/gu;
const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\u0590-\u08FF]/u;

/** In ems, and on the wide side, because phones cannot measure text before drawing it. */
function widthOf(text: string): number {
  return (text.match(LETTER) ?? []).reduce((sum, letter) => {
    if (/^[\sijl.,'-]/.test(letter)) return sum + 0.36;
    if (/^[MWmwЖШЩЮжшщю@%]/.test(letter) || letter >= '\u0900') return sum + 1.05;
    return sum + (/^\p{Lu}/u.test(letter) ? 0.78 : 0.64);
  }, 0);
}

/** Breaks at spaces and hyphens, and inside a word only when it is longer than a line. */
function wrap(name: string, ems: number): string[] {
  const pieces = (name.match(/[^\s-]+[\s-]*|[\s-]+/g) ?? []).flatMap((word) =>
    widthOf(word.trim()) > ems ? (word.match(LETTER) ?? []) : [word],
  );
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (line && widthOf((line + piece).trim()) > ems) {
      lines.push(line.trim());
      line = '';
    }
    line += piece;
  }
  return [...lines, line.trim()];
}

function nameLines(name: string, size: number = NAME.largest): CardLine[] {
  const ems = CARD_TEXT.width / size;
  const lines = wrap(name, ems);
  const step = size * CARD_TEXT.leading;
  const breaksWord = size > NAME.largest / 2 && name.split(/[\s-]/).some((word) => widthOf(word) > ems);
  if (size > NAME.smallest && (breaksWord || lines.length * step > NAME.height))
    return nameLines(name, size - 2);
  const top = NAME.middle - (lines.length * step) / 2;
  const script = STARTS_RIGHT_TO_LEFT.test(name) ? ARABIC : LATIN;
  return lines.map((text, index) => ({ text, top: top + index * step, size, weight: 'bold', ...script }));
}

/** The preview and every export draw these same lines. */
export function cardLines(texts: { brand: string; name: string; shortCode: string }): CardLine[] {
  return [
    { text: texts.brand, top: 84, size: 25, weight: 'semibold', ...LATIN },
    ...nameLines(texts.name),
    { text: texts.shortCode, top: 398, size: 46, weight: 'semibold', ...LATIN },
  ];
}
