import { meetsTier, TIER_TERMS } from '@loyalty/shared/rules/tiers';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Card, FadeUp, IconButton, ListRow, TIER_ICONS } from '@/components/ui';
import { useFormat, useT } from '@/i18n';
import { useKnownTier } from '@/stores/balances';
import { useMe } from '@/stores/session';

/** A card rather than a dialog, because the customer may still be holding the QR out. */
export function NewTierNotice(): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const { tier } = useMe();
  const known = useKnownTier((state) => state.tier);
  if (known === null || meetsTier(known, tier)) return null;
  return (
    <FadeUp role="alert">
      <Card list>
        <ListRow
          icon={TIER_ICONS[tier]}
          title={t('balances.news.newTier', { tier: t(`common.tiers.${tier}`) })}
          subtitle={t('balances.news.newTierHint', {
            multiplier: format.multiplier(TIER_TERMS[tier].percent / 100),
          })}
          trailing={
            <IconButton icon={X} label={t('common.close')} onPress={() => useKnownTier.setState({ tier })} />
          }
        />
      </Card>
    </FadeUp>
  );
}
