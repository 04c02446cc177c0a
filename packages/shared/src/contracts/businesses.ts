import * as z from 'zod';
import { PLAN_IDS, PLAN_STATUSES } from '../rules/plans';
import { category, id, latitude, line, longitude, paragraph, timestamp } from './fields';
import { problem } from './problems';
import { overQuota, refusal } from './refusal';
import { route } from './route';

const planId = z.enum(PLAN_IDS);

const newBranch = z
  .object({ name: line(80), address: line(200), lat: latitude.nullish(), lng: longitude.nullish() })
  .refine(
    ({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'),
    problem(
      {
        en: 'Give both latitude and longitude, or neither.',
        fr: 'Indiquez la latitude et la longitude, ou aucune des deux.',
        ar: 'أدخل خط العرض وخط الطول معًا، أو اتركهما.',
      },
      'lat',
    ),
  );
export type NewBranch = z.output<typeof newBranch>;

const profile = z.object({ name: line(80), category, description: paragraph(1000) });

const newBusiness = profile.extend({
  description: profile.shape.description.default(''),
  planId,
  branches: z.array(newBranch).min(1).max(500),
});
export type NewBusiness = z.output<typeof newBusiness>;

const businessChanges = profile.partial();
export type BusinessChanges = z.output<typeof businessChanges>;

const businessSettings = z.object({
  id,
  name: z.string(),
  category,
  description: z.string(),
  planId,
  planStatus: z.enum(PLAN_STATUSES),
  /** See `planLapsed`. */
  lapsesAt: timestamp.nullable(),
  /** Oldest first. */
  branches: z.array(
    z.object({
      id,
      name: z.string(),
      address: z.string(),
      lat: latitude,
      lng: longitude,
      timeZone: z.string(),
    }),
  ),
});
export type BusinessSettings = z.infer<typeof businessSettings>;

export const tooManyBranches = refusal(409, 'plan_limit', {
  en: 'This plan’s branch limit is %{cap}. Choose a larger plan or remove a branch.',
  fr: 'Cette formule limite les établissements à %{cap}. Changez de formule ou retirez-en un.',
  ar: 'الحد الأقصى للفروع في هذه الخطة %{cap}. اختر خطة أكبر أو احذف فرعًا.',
});
export const unknownPlace = refusal(422, 'unknown_place', {
  en: 'We could not find this town. Add the town and country to the address, or use your position.',
  fr: 'Ville introuvable. Ajoutez la ville et le pays à l’adresse, ou utilisez votre position.',
  ar: 'لم نعثر على هذه المدينة. أضف المدينة والبلد إلى العنوان، أو استخدم موقعك.',
});

export const createBusiness = route({
  method: 'POST',
  path: '/businesses',
  summary: 'Start a business, with a 30-day trial of its plan',
  access: 'user',
  body: newBusiness,
  reply: businessSettings,
  status: 201,
  refusals: [tooManyBranches, unknownPlace, overQuota],
});

export const updateBusiness = route({
  method: 'PATCH',
  path: '/businesses/:businessId',
  summary: 'Change the name, category or description',
  access: 'owner',
  body: businessChanges,
  reply: businessSettings,
});

export const getBusinessSettings = route({
  method: 'GET',
  path: '/businesses/:businessId/settings',
  summary: 'A business as its owner sees it, with its plan and branches',
  access: 'owner',
  reply: businessSettings,
});
