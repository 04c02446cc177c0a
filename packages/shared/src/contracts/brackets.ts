import * as z from 'zod';
import { rangeIsEmpty } from '../rules/brackets';
import { MAX_BASE_POINTS } from '../rules/points';
import { id, line, pageOf, pageQuery } from './fields';
import { problem } from './problems';
import { overQuota, refusal } from './refusal';
import { route } from './route';

export const emptyRange = refusal(422, 'empty_range', {
  en: 'The upper amount must be more than the lower one.',
  fr: 'Le montant maximum doit dépasser le minimum.',
  ar: 'يجب أن يكون المبلغ الأعلى أكبر من الأدنى.',
});
export const bracketsOverlap = refusal(409, 'brackets_overlap', {
  en: 'These amounts overlap the bracket “%{label}”. Change one of the two.',
  fr: 'Ces montants chevauchent la tranche « %{label} ». Modifiez l’une des deux.',
  ar: 'هذه المبالغ تتداخل مع الشريحة «%{label}». عدّل إحداهما.',
});

export const currencyCode = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    (code) => /^[A-Z]{3}$/.test(code),
    problem({
      en: 'Use a three-letter currency code, such as EUR or USD.',
      fr: 'Utilisez un code de devise à trois lettres, comme EUR ou USD.',
      ar: 'استخدم رمز عملة من ثلاثة أحرف، مثل EUR أو USD.',
    }),
  );

const amountMinor = z.int().min(0).max(1_000_000_000_000);

const terms = z.object({
  label: line(60),
  minAmountMinor: amountMinor,
  maxAmountMinor: amountMinor.nullish(),
  currency: currencyCode,
  basePoints: z.int().min(1).max(MAX_BASE_POINTS),
});

const newBracket = terms.refine(
  (range) => !rangeIsEmpty(range),
  problem(emptyRange.wording, 'maxAmountMinor'),
);
export type NewBracket = z.output<typeof newBracket>;

const bracket = z.object({
  id,
  businessId: id,
  label: z.string(),
  minAmountMinor: z.int(),
  /** Excluded from the range. Null has no upper end. */
  maxAmountMinor: z.int().nullable(),
  currency: z.string(),
  basePoints: z.int(),
});
export type Bracket = z.infer<typeof bracket>;

export const createBracket = route({
  method: 'POST',
  path: '/businesses/:businessId/brackets',
  summary: 'Add a price bracket',
  access: 'owner',
  body: newBracket,
  reply: bracket,
  status: 201,
  refusals: [bracketsOverlap, overQuota],
});

export const listBrackets = route({
  method: 'GET',
  path: '/businesses/:businessId/brackets',
  summary: 'Price brackets, cheapest first',
  access: 'owner',
  query: pageQuery,
  reply: pageOf(bracket),
});

export const updateBracket = route({
  method: 'PATCH',
  path: '/businesses/:businessId/brackets/:bracketId',
  summary: 'Change a price bracket; earlier scans keep their price',
  access: 'owner',
  body: terms.partial(),
  reply: bracket,
  refusals: [emptyRange, bracketsOverlap],
});

export const deleteBracket = route({
  method: 'DELETE',
  path: '/businesses/:businessId/brackets/:bracketId',
  summary: 'Remove a price bracket; earlier scans keep their price',
  access: 'owner',
  status: 204,
});
