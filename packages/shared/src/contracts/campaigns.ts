import * as z from 'zod';
import { multiplierToPercent } from '../rules/points';
import { toMillis } from '../rules/time';
import { chosenTime, id, pageOf, pageQuery, timestamp } from './fields';
import { problem } from './problems';
import { overQuota, refusal } from './refusal';
import { route } from './route';

export const campaignEndsTooSoon = refusal(422, 'ends_before_start', {
  en: 'The end must come after the start.',
  fr: 'La fin doit venir après le début.',
  ar: 'يجب أن تأتي النهاية بعد البداية.',
});
export const foreignBranch = refusal(422, 'unknown_branch', {
  en: 'Choose only branches of this business.',
  fr: 'Choisissez uniquement des établissements de ce commerce.',
  ar: 'اختر فروعًا من هذا المتجر فقط.',
});

const terms = z.object({
  multiplier: z
    .number()
    .min(1.1)
    .max(5)
    .refine(
      (multiplier) => Math.abs(multiplier * 100 - multiplierToPercent(multiplier)) < 1e-9,
      problem({
        en: 'Use at most two decimals.',
        fr: 'Utilisez au plus deux décimales.',
        ar: 'استخدم منزلتين عشريتين على الأكثر.',
      }),
    ),
  startsAt: chosenTime,
  endsAt: chosenTime,
  branchIds: z.array(id).max(500).optional(),
});

const newCampaign = terms.refine(
  ({ startsAt, endsAt }) => toMillis(startsAt) < toMillis(endsAt),
  problem(campaignEndsTooSoon.wording, 'endsAt'),
);
export type NewCampaign = z.output<typeof newCampaign>;

const campaign = z.object({
  id,
  businessId: id,
  multiplier: z.number(),
  startsAt: timestamp,
  endsAt: timestamp,
  /** Empty means every branch. */
  branchIds: z.array(id),
});
export type Campaign = z.infer<typeof campaign>;

export const createCampaign = route({
  method: 'POST',
  path: '/businesses/:businessId/campaigns',
  summary: 'Multiply points for a while',
  access: 'owner',
  body: newCampaign,
  reply: campaign,
  status: 201,
  refusals: [foreignBranch, overQuota],
});

export const listCampaigns = route({
  method: 'GET',
  path: '/businesses/:businessId/campaigns',
  summary: 'Campaigns, the last to end first',
  access: 'owner',
  query: pageQuery,
  reply: pageOf(campaign),
});

export const updateCampaign = route({
  method: 'PATCH',
  path: '/businesses/:businessId/campaigns/:campaignId',
  summary: 'Change a campaign; earlier scans keep their boost',
  access: 'owner',
  body: terms.partial(),
  reply: campaign,
  refusals: [campaignEndsTooSoon, foreignBranch],
});

export const deleteCampaign = route({
  method: 'DELETE',
  path: '/businesses/:businessId/campaigns/:campaignId',
  summary: 'Remove a campaign; earlier scans keep their boost',
  access: 'owner',
  status: 204,
});
