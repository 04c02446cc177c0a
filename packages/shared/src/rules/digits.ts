const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const INVISIBLE_MARKS = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Undoes what keyboards and pasting do to codes and numbers: full width, Arabic digits, direction marks. */
export function toPlainCharacters(typed: string): string {
  return (
    typed
      .normalize('NFKC')
      .replace(INVISIBLE_MARKS, '')
      // Both Arabic digit blocks start at a multiple of 16.
      .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
  );
}
