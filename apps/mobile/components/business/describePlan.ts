import { PLAN_CAPS, type PlanId } from '@loyalty/shared/rules/plans';
import type { Translate } from '@/i18n';

export function describePlan(planId: PlanId, t: Translate): string {
  const { branches, staff } = PLAN_CAPS[planId];
  return branches === null || staff === null
    ? t('business.unlimited')
    : t('business.caps', { branches, staff });
}
