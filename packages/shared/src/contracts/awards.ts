import * as z from 'zod';
import { MAX_REWARD_COST } from '../rules/rewards';
import { balance, customer } from './balances';
import { id, line, pageOf, pageQuery, timestamp, typedCode, chosenTime } from './fields';
import { problem } from './problems';
import { planHasLapsed, refusal } from './refusal';
import { route } from './route';

/** A request that names a customer at a counter, by exactly one of the two things on their card. */
export const cardAtCounter = z
  .object({ branchId: id, qrToken: typedCode.optional(), shortCode: typedCode.optional() })
  .refine(
    ({ qrToken, shortCode }) => (qrToken === undefined) !== (shortCode === undefined),
    problem(
      {
        en: 'Give either qrToken or shortCode.',
        fr: 'Indiquez soit qrToken, soit shortCode.',
        ar: 'أرسل إما qrToken أو shortCode.',
      },
      'qrToken',
    ),
  );

export const unknownCustomer = refusal(422, 'unknown_customer', {
  en: 'No customer has this card. It may have been replaced.',
  fr: 'Aucun client n’a cette carte. Elle a peut-être été remplacée.',
  ar: 'لا يوجد زبون بهذه البطاقة. ربما تم استبدالها.',
});
export const ownCard = refusal(422, 'own_card', {
  en: 'This is your own card. Ask a colleague to serve you.',
  fr: 'C’est votre propre carte. Demandez à un collègue de vous servir.',
  ar: 'هذه بطاقتك. اطلب من زميل أن يخدمك.',
});
export const unknownBracket = refusal(422, 'unknown_bracket', {
  en: 'The business did not have this price bracket at the time of the scan.',
  fr: 'Cette tranche de prix n’existait pas au moment du scan.',
  ar: 'لم تكن شريحة السعر هذه موجودة وقت المسح.',
});
export const idReused = refusal(409, 'id_reused', {
  en: 'This id was already used for something else.',
  fr: 'Cet identifiant a déjà servi à autre chose.',
  ar: 'استُخدم هذا المعرّف لشيء آخر.',
});
export const alreadyUndone = refusal(409, 'already_undone', {
  en: 'This award was already undone.',
  fr: 'Cette attribution a déjà été annulée.',
  ar: 'تم التراجع عن هذه النقاط من قبل.',
});
export const undoTooLate = refusal(409, 'undo_too_late', {
  en: 'An award can be undone for 10 minutes. The owner can still adjust the balance.',
  fr: 'Une attribution s’annule dans les 10 minutes. Le propriétaire peut encore ajuster le solde.',
  ar: 'يمكن التراجع خلال 10 دقائق فقط. ما زال بإمكان المالك تعديل الرصيد.',
});
export const belowZero = refusal(409, 'below_zero', {
  en: 'This would take the balance below zero. It stands at %{points}.',
  fr: 'Le solde passerait sous zéro. Il est de %{points}.',
  ar: 'سيصبح الرصيد أقل من صفر. الرصيد الحالي %{points}.',
});

/** What a ledger entry did. A resend gets the same answer as the first time. */
export const entryReceipt = z.object({ id, points: z.int(), balance: balance.omit({ lastVisitAt: true }) });
export type EntryReceipt = z.infer<typeof entryReceipt>;

// Awards and undos check the caller's place at the counter themselves, since a resend must be recognised
// even after its cashier was removed.

export const awardPoints = route({
  method: 'POST',
  path: '/transactions',
  summary: 'Award points; safe to resend',
  access: 'user',
  body: cardAtCounter.safeExtend({ id, bracketId: id, occurredAt: timestamp }),
  reply: entryReceipt,
  status: 201,
  refusals: [idReused, unknownCustomer, ownCard, unknownBracket, planHasLapsed],
});
export type AwardRequest = z.output<typeof awardPoints.body>;

export const undoAward = route({
  method: 'POST',
  path: '/transactions/:awardId/undo',
  summary: 'Take back an award; safe to resend',
  access: 'user',
  body: z.object({ id, occurredAt: timestamp }),
  reply: entryReceipt,
  status: 201,
  refusals: [idReused, alreadyUndone, undoTooLate, belowZero],
});
export type UndoRequest = z.output<typeof undoAward.body>;

export const adjustBalance = route({
  method: 'POST',
  path: '/businesses/:businessId/customers/:customerId/adjustments',
  summary: 'Add or remove points, with a reason that the customer sees; safe to resend',
  access: 'owner',
  body: z.object({
    id,
    points: z
      .int()
      .min(-MAX_REWARD_COST)
      .max(MAX_REWARD_COST)
      .refine(
        (points) => points !== 0,
        problem({
          en: 'Enter a number other than 0.',
          fr: 'Saisissez un nombre autre que 0.',
          ar: 'أدخل رقمًا غير الصفر.',
        }),
      ),
    reason: line(160),
  }),
  reply: entryReceipt,
  status: 201,
  refusals: [idReused, belowZero, ownCard],
});
export type AdjustmentRequest = z.output<typeof adjustBalance.body>;

export const branchAward = z.object({
  id,
  customer,
  points: z.int(),
  label: z.string(),
  occurredAt: timestamp,
  operatorName: z.string(),
  undone: z.boolean(),
});
export type BranchAward = z.infer<typeof branchAward>;

export const listBranchAwards = route({
  method: 'GET',
  path: '/counter/branches/:branchId/awards',
  summary: 'Awards made at a branch since a time, newest first',
  access: 'counter',
  query: pageQuery.extend({ since: chosenTime }),
  reply: pageOf(branchAward),
});
