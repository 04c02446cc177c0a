import { TIER_TERMS, type Tier } from '@loyalty/shared/rules/tiers';
import Award from 'lucide-react-native/icons/award';
import Crown from 'lucide-react-native/icons/crown';
import Gem from 'lucide-react-native/icons/gem';
import Medal from 'lucide-react-native/icons/medal';
import type { ReactElement } from 'react';
import { useFormat, useT } from '@/i18n';
import { TIER_TINTS } from '@/theme';
import { Badge } from './Badge';
import type { IconSource } from './Icon';

export const TIER_ICONS: Readonly<Record<Tier, IconSource>> = {
  bronze: Medal,
  silver: Award,
  gold: Crown,
  diamond: Gem,
};

interface TierBadgeProps {
  tier: Tier;
  /** "Gold", "Gold · 1.25×" or "Gold only". */
  show?: 'name' | 'multiplier' | 'only';
}

export function TierBadge({ tier, show = 'name' }: TierBadgeProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const name = t(`common.tiers.${tier}`);
  if (show === 'only') return <Badge icon={TIER_ICONS[tier]} label={t('common.tierOnly', { tier: name })} />;
  const label = show === 'name' ? name : `${name} · ${format.multiplier(TIER_TERMS[tier].percent / 100)}`;
  return <Badge icon={TIER_ICONS[tier]} tint={TIER_TINTS[tier]} label={label} />;
}
