import * as z from 'zod';
import { CATEGORIES } from '../rules/categories';
import { normalizeCode } from '../rules/codes';
import { TIERS } from '../rules/tiers';
import { problem } from './problems';

export const MAX_PAGE_SIZE = 100;

/** Lower-cased, because ids are compared as text outside the database too. */
export const id = z.guid().toLowerCase();
export const tier = z.enum(TIERS);
export const category = z.enum(CATEGORIES);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** A time in a reply. */
export const timestamp = z.iso.datetime({ offset: true });

/** A time that someone chose, within the years that make sense. */
export const chosenTime = timestamp.refine(
  (time) => time >= '2000' && time < '2200',
  problem({
    en: 'Choose a year from 2000 to 2199.',
    fr: 'Choisissez une année entre 2000 et 2199.',
    ar: 'اختر سنة بين 2000 و2199.',
  }),
);

// PostgreSQL stores neither NUL nor half a surrogate pair, and no other control character is ever meant.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\u007F\uD800-\uDFFF]/u;

const storableText = z.string().refine(
  (text) => !UNSTORABLE.test(text),
  problem({
    en: 'Remove the hidden or broken character.',
    fr: 'Retirez le caractère invisible ou incorrect.',
    ar: 'احذف الحرف المخفي أو التالف.',
  }),
);

/** Free text that may be empty and may span lines. */
export function paragraph(maxLength: number): z.ZodString {
  return storableText.overwrite((text) => text.normalize().replace(/\r\n?/g, '\n').trim()).max(maxLength);
}

/** A name or title: required, on one line. */
export function line(maxLength: number): z.ZodString {
  return storableText
    .overwrite((text) =>
      text
        .normalize()
        .replace(/[\s\u200B]+/g, ' ')
        .trim(),
    )
    .min(1)
    .max(maxLength);
}

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({ pattern: z.regexes.html5Email }));

/** A code as typed or scanned. One of the wrong shape is simply unknown, so its shape is not checked here. */
export const typedCode = storableText.max(200).overwrite(normalizeCode).min(1);

/** A number in a query string: clients pass a number, and the server reads its text. */
export function queryNumber(schema: z.ZodNumber): z.ZodType<number, number | string> {
  return z.preprocess(
    (value: number | string) => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    schema,
  );
}

export const pageQuery = z.object({
  limit: queryNumber(z.int().min(1).max(MAX_PAGE_SIZE)).default(50),
  cursor: z.string().max(500).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item): z.ZodType<Page<z.output<Item>>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
