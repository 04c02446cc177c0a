import type { CounterSetup } from '@loyalty/shared/contracts/counter';
import type { CardReference } from '@loyalty/shared/rules/codes';
import { NO_BOOST_PERCENT, pointsEarned } from '@loyalty/shared/rules/points';
import Zap from 'lucide-react-native/icons/zap';
import { useRef, useState, type ReactElement } from 'react';
import { Badge, Notice, Row, SectionHeader, Text, Touchable } from '@/components/ui';
import { useFormat, useT } from '@/i18n';
import { queueAward } from '@/services/counter/device-queue';
import { haptics } from '@/services/device/haptics';
import type { KnownCustomer } from '@/stores/recent-customers';
import { makeStyles, useTheme } from '@/theme';

type Bracket = CounterSetup['brackets'][number];

interface BracketButtonsProps {
  branchId: string;
  card: CardReference;
  /** Missing while unverified, when the buttons show base points. */
  customer: KnownCustomer['customer'] | undefined;
  brackets: Bracket[];
  boostPercent: number;
  disabled: boolean;
  onAwarded(): void;
}

export function BracketButtons(props: BracketButtonsProps): ReactElement {
  const { branchId, card, customer, brackets, boostPercent, disabled, onAwarded } = props;
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const { colors } = useTheme();
  const tapped = useRef(false);
  const [unsaved, setUnsaved] = useState(false);
  const ink = disabled ? colors.neutral : colors.onPrimary;

  const priceOf = ({ basePoints }: Bracket): number =>
    customer ? pointsEarned(basePoints, customer.tier, boostPercent) : basePoints;

  function award(bracket: Bracket): void {
    if (tapped.current) return;
    tapped.current = true;
    const note = {
      customerName: customer?.displayName ?? null,
      label: bracket.label,
      points: priceOf(bracket),
    };
    queueAward({ ...card, branchId, bracketId: bracket.id }, note).then(
      () => {
        haptics.success();
        onAwarded();
      },
      () => {
        haptics.error();
        tapped.current = false;
        setUnsaved(true);
      },
    );
  }

  const boost = t('counter.boost', { multiplier: format.multiplier(boostPercent / NO_BOOST_PERCENT) });
  return (
    <>
      <SectionHeader
        title={t('counter.awardPoints')}
        actions={boostPercent > NO_BOOST_PERCENT && <Badge icon={Zap} label={boost} />}
      />
      {unsaved && <Notice tone="error" message={t('counter.notStored')} />}
      {brackets.length === 0 && <Notice message={t('counter.noBrackets')} />}
      <Row wrap align="stretch">
        {brackets.map((bracket) => (
          <Touchable
            key={bracket.id}
            aria-label={t('counter.awardLabel', {
              points: t('common.points', { count: priceOf(bracket) }),
              label: bracket.label,
            })}
            disabled={disabled}
            style={[styles.button, disabled && styles.disabled]}
            onPress={() => award(bracket)}
          >
            <Text variant="title" color={ink} tabular>
              {format.signed(priceOf(bracket))}
            </Text>
            <Text weight="medium" color={ink} align="center">
              {bracket.label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  button: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.primary,
  },
  disabled: { backgroundColor: colors.neutralWash },
}));
