import type { CustomerAtCounter } from '@loyalty/shared/contracts/counter';
import type { CardReference } from '@loyalty/shared/rules/codes';
import Gift from 'lucide-react-native/icons/gift';
import { useState, type ReactElement } from 'react';
import { Button, Icon, ListRow, Row, Text } from '@/components/ui';
import { useHandOver } from '@/hooks/redemptions/hand-over';
import { useT } from '@/i18n';
import { makeStyles } from '@/theme';
import { HandOverOutcome, OpenCodeRow } from './CounterParts';

interface CounterOffersProps {
  branchId: string;
  card: CardReference;
  lookup: CustomerAtCounter;
  /** The customer's codes or balance may have changed. */
  onChanged: () => void;
}

/** What a scanned customer can take away: their open codes, and the rewards that they can afford. */
export function CounterOffers(props: CounterOffersProps): ReactElement {
  return <CustomerOffers key={props.lookup.customer.id} {...props} />;
}

function CustomerOffers({ branchId, card, lookup, onChanged }: CounterOffersProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const handOver = useHandOver(branchId, () => {
    setChoosing(false);
    onChanged();
  });
  const handedId = handOver.isSuccess ? handOver.variables.id : null;
  const qrToken = lookup.canSpendWithCard && 'qrToken' in card ? card.qrToken : null;
  const affordable = lookup.affordableRewards;
  const titles = affordable.map(({ title }) => title).join(t('rewards.counter.separator'));

  return (
    <>
      <HandOverOutcome handOver={handOver} />
      {lookup.openCodes
        .filter(({ id }) => id !== handedId)
        .map((open) => (
          <OpenCodeRow key={open.id} open={open} handOver={handOver} />
        ))}
      {affordable.length > 0 && (
        <Row gap="sm" wrap>
          <Icon icon={Gift} tone="ready" size={18} />
          <Text variant="caption" weight="semibold" tone="ready" numberOfLines={3} style={styles.titles}>
            {t('rewards.counter.affordable', { titles })}
          </Text>
          {qrToken !== null && (
            <Button
              small
              variant="soft"
              label={t('rewards.counter.spend')}
              aria-expanded={choosing}
              onPress={() => setChoosing(!choosing)}
            />
          )}
        </Row>
      )}
      {choosing &&
        qrToken !== null &&
        affordable.map(({ id, title, costPoints }) => (
          <ListRow
            key={id}
            divided
            title={title}
            subtitle={t('common.pts', { count: costPoints })}
            trailing={
              <Button
                small
                variant="ready"
                label={t('rewards.redeem')}
                aria-label={t('rewards.redeemNamed', { title })}
                loading={handOver.isPending}
                onPress={() => handOver.mutate({ kind: 'card', id, title, qrToken })}
              />
            }
          />
        ))}
    </>
  );
}

const useStyles = makeStyles(() => ({ titles: { flexGrow: 1, flexShrink: 1, flexBasis: 120 } }));
