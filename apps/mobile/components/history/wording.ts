import { NO_BOOST_PERCENT } from '@loyalty/shared/rules/points';
import { TIER_TERMS } from '@loyalty/shared/rules/tiers';
import type { Format, Translate } from '@/i18n';
import type { LedgerEntry } from '@/services/balances/history-rows';

type Part = string | null | undefined;

/** In Arabic each part is isolated, or a reason typed in English would pull the time into its own direction. */
function joined({ locale }: Format, ...parts: Part[]): string {
  const given = parts.filter(Boolean);
  return (locale.startsWith('ar') ? given.map((part) => `\u200f\u2068${part}\u2069`) : given).join(' · ');
}

/** "10 × 1.25 Gold × 2 boost" */
function arithmetic({ pricing }: LedgerEntry, t: Translate, format: Format): Part {
  if (!pricing) return null;
  const { basePoints, tier, boostPercent } = pricing;
  const factors = [
    format.number(basePoints),
    `${format.number(TIER_TERMS[tier].percent / 100)} ${t(`common.tiers.${tier}`)}`,
  ];
  if (boostPercent !== NO_BOOST_PERCENT)
    factors.push(t('balances.history.boost', { factor: boostPercent / 100 }));
  return factors.join(' × ');
}

function titleAndCause(entry: LedgerEntry, t: Translate, format: Format): [title: string, cause: Part] {
  const { label, branchName: branch } = entry;
  switch (entry.kind) {
    case 'award':
      return [joined(format, label, branch) || t('balances.history.award'), arithmetic(entry, t, format)];
    case 'redemption':
      return [label ?? t('balances.history.reward'), branch && t('balances.history.redeemedAt', { branch })];
    case 'undo':
      return [t('balances.history.undone'), joined(format, label, branch)];
    case 'correction':
      return [t(entry.points > 0 ? 'balances.history.added' : 'balances.history.removed'), label];
    case 'closing':
      return [t('balances.history.closing'), null];
  }
}

export function describeEntry(
  entry: LedgerEntry,
  t: Translate,
  format: Format,
): { title: string; detail: string } {
  const [title, cause] = titleAndCause(entry, t, format);
  const operator = entry.operatorName && t('balances.history.by', { name: entry.operatorName });
  return { title, detail: joined(format, cause, format.time(entry.occurredAt), operator) };
}
