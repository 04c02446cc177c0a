// Letters that Unicode does not split into a base and an accent, and Arabic letters that writers interchange.
const LETTER_SWAPS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};
const SWAPPED = new RegExp(`[${Object.keys(LETTER_SWAPS).join('')}]`, 'g');
const SILENT = /[\p{M}\p{Cf}'`‘’ʻʼʾʿـ]/gu;

/** Scripts written without spaces give one word for each character. */
const WORD =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]|(?:(?![\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}])[\p{L}\p{N}])+/gu;

/** The words of a place or an address, without case, accents or punctuation. */
export function placeWords(text: string): string[] {
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(SILENT, '')
    .replace(SWAPPED, (letter) => LETTER_SWAPS[letter] ?? letter);
  return folded.match(WORD) ?? [];
}

/** What names are compared by. Spaces are left out, since people disagree about them as much as about hyphens. */
export function placeKey(text: string): string {
  return placeWords(text).join('');
}

/** The parts of an address or a query, as commas and line breaks divide them. */
export function placeParts(text: string): string[][] {
  return text
    .split(/[,;|\n\r،，、]|\s[-–—·/]\s/)
    .map(placeWords)
    .filter((words) => words.length > 0);
}
