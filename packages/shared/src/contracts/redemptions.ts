import * as z from 'zod';
import { idReused, ownCard, unknownCustomer } from './awards';
import { balance, customer } from './balances';
import { openCode } from './counter';
import { category, id, pageOf, pageQuery, timestamp, typedCode } from './fields';
import { liveMessage } from './live';
import { refusal } from './refusal';
import { route } from './route';

export const redemptionStatus = z.enum(['pending', 'confirmed', 'expired', 'canceled']);
export type RedemptionStatus = z.infer<typeof redemptionStatus>;

export const redemption = z.object({
  id,
  /** Also the whole content of its QR. */
  code: z.string(),
  status: redemptionStatus,
  businessId: id,
  businessName: z.string(),
  category,
  rewardId: id,
  /** Title and cost are those at issue. */
  title: z.string(),
  costPoints: z.int(),
  createdAt: timestamp,
  expiresAt: timestamp,
  /** When it was confirmed or cancelled. */
  settledAt: timestamp.nullable(),
  /** Where it was confirmed. */
  branchName: z.string().nullable(),
});
export type Redemption = z.infer<typeof redemption>;

/** While the code is open, `balance.available` is what will be left afterwards. */
export const redemptionReceipt = redemption.extend({ balance });
export type RedemptionReceipt = z.infer<typeof redemptionReceipt>;

export const notEnoughPoints = refusal(409, 'not_enough_points', {
  en: 'Not enough points: %{pointsToGo} to go.',
  fr: 'Points insuffisants : il en manque %{pointsToGo}.',
  ar: 'النقاط غير كافية. المتبقي: %{pointsToGo}.',
});
export const tierTooLow = refusal(409, 'tier_too_low', {
  en: 'This reward needs a higher tier.',
  fr: 'Cette récompense demande un niveau supérieur.',
  ar: 'تتطلب هذه المكافأة مستوى أعلى.',
});
/** `time` is the branch's local time; the details also hold `confirmedAt`, as an ISO time. */
export const alreadyConfirmed = refusal(409, 'already_confirmed', {
  en: 'This code was already used at %{branch} on %{time}.',
  fr: 'Ce code a déjà été utilisé à %{branch} le %{time}.',
  ar: 'استُخدم هذا الرمز من قبل في %{branch} بتاريخ %{time}.',
});
export const codeExpired = refusal(409, 'expired', {
  en: 'This code has expired. No points were spent.',
  fr: 'Ce code a expiré. Aucun point n’a été dépensé.',
  ar: 'انتهت صلاحية هذا الرمز. لم تُخصم أي نقاط.',
});
export const codeCanceled = refusal(409, 'canceled', {
  en: 'This code was cancelled. No points were spent.',
  fr: 'Ce code a été annulé. Aucun point n’a été dépensé.',
  ar: 'تم إلغاء هذا الرمز. لم تُخصم أي نقاط.',
});
export const unknownCode = refusal(404, 'unknown_code', {
  en: 'This business has no such code. Check it and try again.',
  fr: 'Ce code est inconnu dans ce commerce. Vérifiez-le et réessayez.',
  ar: 'هذا الرمز غير معروف في هذا المتجر. تحقق منه وأعد المحاولة.',
});
export const cardSpendingOff = refusal(403, 'card_spending_off', {
  en: 'This customer has not allowed spending with their card.',
  fr: 'Ce client n’a pas autorisé les dépenses avec sa carte.',
  ar: 'لم يسمح هذا الزبون بصرف النقاط ببطاقته.',
});

export const createRedemption = route({
  method: 'POST',
  path: '/redemptions',
  summary: 'Get a code for a reward and set its cost aside; returns the open code if there is one',
  access: 'user',
  body: z.object({ rewardId: id }),
  reply: redemptionReceipt,
  status: 201,
  refusals: [notEnoughPoints, tierTooLow],
});

export const confirmRedemption = route({
  method: 'POST',
  path: '/redemptions/:redemptionId/confirm',
  summary: 'Hand over a reward and deduct its points; safe to resend with the same confirmationId',
  access: 'counter',
  body: z.object({ branchId: id, code: typedCode, confirmationId: id.optional() }),
  reply: redemptionReceipt,
  refusals: [alreadyConfirmed, codeExpired, codeCanceled, unknownCode, ownCard],
});

export const cancelRedemption = route({
  method: 'POST',
  path: '/redemptions/:redemptionId/cancel',
  summary: 'Give up an open code, for free',
  access: 'user',
  reply: redemptionReceipt,
  refusals: [alreadyConfirmed],
});

export const getRedemption = route({
  method: 'GET',
  path: '/redemptions/:redemptionId',
  summary: 'One of the customer’s redemptions',
  access: 'user',
  reply: redemptionReceipt,
});

export const listRedemptions = route({
  method: 'GET',
  path: '/me/redemptions',
  summary: 'The customer’s redemptions, newest first: the open ones, the past ones, or all',
  access: 'user',
  query: pageQuery.extend({ state: z.enum(['open', 'past']).optional() }),
  reply: pageOf(redemption),
});

export const redeemWithCard = route({
  method: 'POST',
  path: '/counter/redemptions',
  summary: 'Redeem for a customer whose QR was scanned and who allows it; safe to resend with the same id',
  access: 'counter',
  body: z.object({ id, branchId: id, qrToken: typedCode, rewardId: id }),
  reply: redemptionReceipt,
  status: 201,
  refusals: [cardSpendingOff, notEnoughPoints, tierTooLow, unknownCustomer, ownCard, idReused],
});
export type CardRedemptionRequest = z.output<typeof redeemWithCard.body>;

export const codeAtCounter = openCode.extend({ customer });
export type CodeAtCounter = z.infer<typeof codeAtCounter>;

export const lookUpCode = route({
  method: 'POST',
  path: '/counter/codes/lookup',
  summary: 'Find what to hand over for a redemption or claim code',
  access: 'counter',
  body: z.object({ branchId: id, code: typedCode }),
  reply: codeAtCounter,
  refusals: [alreadyConfirmed, codeExpired, codeCanceled, unknownCode, ownCard],
});

/** To the customer, on issue, confirmation and cancellation. Expiry follows from the clock and is not sent. */
export const redemptionChanged = liveMessage<{ id: string; businessId: string; status: RedemptionStatus }>(
  'redemption.changed',
);
