import * as z from 'zod';
import type { Wording } from '../wording';

/** One way in which the API says no. */
export interface Refusal {
  status: 401 | 403 | 404 | 409 | 413 | 422 | 429 | 500 | 502 | 503;
  code: string;
  wording: Wording;
}

export function refusal(status: Refusal['status'], code: string, wording: Wording): Refusal {
  return { status, code, wording };
}

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  /** A message for each invalid field, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** The values named in the message, for clients that word it themselves. */
  details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;

export const notSignedIn = refusal(401, 'not_signed_in', {
  en: 'Sign in to continue.',
  fr: 'Connectez-vous pour continuer.',
  ar: 'سجّل الدخول للمتابعة.',
});
export const notAllowed = refusal(403, 'not_allowed', {
  en: 'Your account is not allowed to do this.',
  fr: 'Votre compte n’est pas autorisé à faire cela.',
  ar: 'حسابك غير مخوَّل للقيام بذلك.',
});
export const planHasLapsed = refusal(403, 'plan_lapsed', {
  en: 'This business’s plan has lapsed. Its owner can renew it in Plan & billing.',
  fr: 'L’abonnement de ce commerce a expiré. Son propriétaire peut le renouveler dans la facturation.',
  ar: 'انتهى اشتراك هذا المتجر. يمكن لمالكه تجديده من صفحة الفوترة.',
});
export const notFound = refusal(404, 'not_found', {
  en: 'This does not exist, or was removed.',
  fr: 'Cet élément n’existe pas ou a été supprimé.',
  ar: 'هذا العنصر غير موجود أو تمت إزالته.',
});
export const tooLarge = refusal(413, 'too_large', {
  en: 'The request is too large.',
  fr: 'La requête est trop volumineuse.',
  ar: 'الطلب كبير جدًا.',
});
export const invalidInput = refusal(422, 'invalid', {
  en: 'Some fields need correcting.',
  fr: 'Certains champs sont à corriger.',
  ar: 'بعض الحقول بحاجة إلى تصحيح.',
});
export const unreadableRequest = refusal(422, 'unreadable', {
  en: 'The request could not be read. Send valid JSON as application/json.',
  fr: 'La requête est illisible. Envoyez du JSON valide en application/json.',
  ar: 'تعذّرت قراءة الطلب. أرسل JSON صالحًا بنوع application/json.',
});
export const tooOften = refusal(429, 'too_often', {
  en: 'Too many attempts. Try again in %{minutes} min.',
  fr: 'Trop de tentatives. Réessayez dans %{minutes} min.',
  ar: 'محاولات كثيرة. أعد المحاولة بعد %{minutes} د.',
});
export const serverFault = refusal(500, 'server_fault', {
  en: 'Something went wrong on our side. Try again.',
  fr: 'Une erreur est survenue de notre côté. Réessayez.',
  ar: 'حدث خطأ من جهتنا. أعد المحاولة.',
});
export const unavailable = refusal(503, 'unavailable', {
  en: 'The service is busy or restarting. Try again in a moment.',
  fr: 'Le service est occupé ou redémarre. Réessayez dans un instant.',
  ar: 'الخدمة مشغولة أو يُعاد تشغيلها. أعد المحاولة بعد قليل.',
});
export const overQuota = refusal(409, 'over_quota', {
  en: 'The limit is %{quota}. Remove one before adding another.',
  fr: 'La limite est de %{quota}. Supprimez-en un avant d’en ajouter.',
  ar: 'الحد الأقصى %{quota}. احذف واحدًا قبل إضافة غيره.',
});
