import { toPlainCharacters } from './digits';

/** Crockford's base 32, which leaves out the letters that people mistake for digits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const QR_TOKEN_LENGTH = 32;
export const SHORT_CODE_LENGTH = 8;
/** Redemption and claim codes. */
export const COUNTER_CODE_LENGTH = 6;

const SEPARATORS = /[\s\-\u2010-\u2015\u2212\u30FC]/g;
const ONLY_ALPHABET = new RegExp(`^[${CODE_ALPHABET}]+$`);

export function normalizeCode(typed: string): string {
  return toPlainCharacters(typed)
    .replace(SEPARATORS, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** One character per byte. 32 divides 256, so uniform bytes give a uniform code. */
export function codeFromBytes(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join('');
}

export function formatShortCode(shortCode: string): string {
  return `${shortCode.slice(0, 4)}-${shortCode.slice(4)}`;
}

export type CardReference = { qrToken: string } | { shortCode: string };

export type CounterInput =
  { kind: 'card'; card: CardReference } | { kind: 'code'; code: string } | { kind: 'foreign' };

/** Tells apart by length whatever a camera, a wedge scanner or a cashier gives the counter. */
export function readCounterInput(text: string): CounterInput {
  const code = normalizeCode(text);
  if (!ONLY_ALPHABET.test(code)) return { kind: 'foreign' };
  if (code.length === QR_TOKEN_LENGTH) return { kind: 'card', card: { qrToken: code } };
  if (code.length === SHORT_CODE_LENGTH) return { kind: 'card', card: { shortCode: code } };
  if (code.length === COUNTER_CODE_LENGTH) return { kind: 'code', code };
  return { kind: 'foreign' };
}
