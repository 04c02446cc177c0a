import * as z from 'zod';
import { LANGUAGES } from '../wording';
import { email, id, line, tier } from './fields';
import { liveMessage } from './live';
import { refusal } from './refusal';
import { route } from './route';

export const displayName = line(60);
/** Normalised so that the same password typed on another keyboard still matches. */
export const typedPassword = z.string().normalize('NFKC').min(1).max(200);
export const newPassword = typedPassword.min(8);

export const user = z.object({
  id,
  displayName: z.string(),
  qrToken: z.string(),
  shortCode: z.string(),
  tier,
  totalVisits: z.int(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  language: z.enum(LANGUAGES),
  /** Whether staff may redeem for the customer after scanning the printed card. */
  cardSpending: z.boolean(),
});
export type User = z.infer<typeof user>;

export const signedIn = z.object({ accessToken: z.string(), refreshToken: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;

export const emailTaken = refusal(409, 'email_taken', {
  en: 'This email already has an account. Sign in instead.',
  fr: 'Un compte existe déjà avec cet e-mail. Connectez-vous.',
  ar: 'يوجد حساب بهذا البريد. سجّل الدخول.',
});
export const wrongCredentials = refusal(401, 'wrong_credentials', {
  en: 'The email or password is not right.',
  fr: 'L’e-mail ou le mot de passe est incorrect.',
  ar: 'البريد الإلكتروني أو كلمة المرور غير صحيحة.',
});

export const signUp = route({
  method: 'POST',
  path: '/auth/sign-up',
  summary: 'Create an account and its card',
  access: 'public',
  body: z.object({ email, password: newPassword, displayName }),
  reply: signedIn,
  status: 201,
  refusals: [emailTaken],
});

export const passwordCredentials = z.object({ email, password: typedPassword });

export const signIn = route({
  method: 'POST',
  path: '/auth/sign-in',
  summary: 'Sign in',
  access: 'public',
  body: passwordCredentials,
  reply: signedIn,
  refusals: [wrongCredentials],
});

const refreshTokenBody = z.object({ refreshToken: z.string().max(500) });

export const refreshSession = route({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Trade a refresh token for new tokens; safe to repeat',
  access: 'public',
  body: refreshTokenBody,
  reply: signedIn,
});

export const signOut = route({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End the sign-in that holds this refresh token',
  access: 'public',
  body: refreshTokenBody,
  status: 204,
});

export const getMe = route({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in user',
  access: 'user',
  reply: user,
});

export const updateMe = route({
  method: 'PATCH',
  path: '/me',
  summary: 'Change the display name, language or card spending',
  access: 'user',
  body: z.object({ displayName, language: z.enum(LANGUAGES), cardSpending: z.boolean() }).partial(),
  reply: user,
});

export const replaceCard = route({
  method: 'POST',
  path: '/me/card',
  summary: 'Issue a new QR and short code, and end the old ones',
  access: 'user',
  reply: user,
  status: 201,
});

/** To the user: their card or profile changed, perhaps on another device. */
export const profileChanged = liveMessage<Record<string, never>>('profile.changed');
