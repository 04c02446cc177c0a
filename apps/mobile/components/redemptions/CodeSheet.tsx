import type { Redemption } from '@loyalty/shared/contracts/redemptions';
import { SECOND_MS, toMillis } from '@loyalty/shared/rules/time';
import Check from 'lucide-react-native/icons/check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useEffect, type ReactElement } from 'react';
import { RequestError } from '@/components/feedback/RequestError';
import {
  Button,
  Column,
  EmptyState,
  FadeUp,
  Row,
  Sheet,
  showToast,
  Text,
  useAnnouncement,
} from '@/components/ui';
import { useServerNow } from '@/hooks/api/server-now';
import { useCancelCode, useReceipt } from '@/hooks/redemptions/codes';
import type { Redeeming } from '@/hooks/redemptions/redeeming';
import { useFormat, useT } from '@/i18n';
import { haptics } from '@/services/device/haptics';
import { useOnline } from '@/stores/connection';
import { makeStyles } from '@/theme';
import { CodeTicket } from './CodeTicket';

/** The code to show to staff. It turns into a receipt by itself when they confirm. */
export function CodeSheet({ redeeming }: { redeeming: Redeeming }): ReactElement | null {
  return redeeming.shown && <ShownCode issued={redeeming.shown} redeeming={redeeming} />;
}

function ShownCode({ issued, redeeming }: { issued: Redemption; redeeming: Redeeming }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const online = useOnline();
  const now = useServerNow(SECOND_MS);
  const receipt = useReceipt(issued.id);
  const cancel = useCancelCode();
  const code = receipt ?? issued;
  const ranOut = code.status === 'pending' && now >= toMillis(code.expiresAt);
  const status = ranOut ? 'expired' : code.status;
  const close = (): void => redeeming.show(null);

  function giveUp(): void {
    cancel.mutate(
      { params: { redemptionId: code.id } },
      {
        onSuccess() {
          close();
          showToast(t('rewards.code.canceled'));
        },
      },
    );
  }

  const renew = (
    <Button
      label={t('rewards.code.again')}
      loading={redeeming.busyRewardId !== null}
      onPress={() => redeeming.redeem(code.rewardId)}
    />
  );
  const footers = {
    pending: (
      <Button variant="soft" label={t('rewards.code.cancel')} loading={cancel.isPending} onPress={giveUp} />
    ),
    confirmed: <Button label={t('common.done')} onPress={close} />,
    expired: renew,
    canceled: renew,
  };

  return (
    <Sheet
      visible
      hideTitle
      title={code.title}
      onClose={close}
      footer={
        <>
          {status === 'pending' && <RequestError error={cancel.error} />}
          {footers[status]}
        </>
      }
    >
      <Column gap="xxs" style={styles.heading}>
        <Text variant="caption" tone="muted" align="center">
          {code.businessName}
        </Text>
        <Text level={2} variant="title" align="center">
          {code.title}
        </Text>
      </Column>
      {status === 'pending' && (
        <>
          <CodeTicket code={code.code} expiresAt={code.expiresAt} />
          <Column gap="xxs">
            <Text variant="label" align="center">
              {t('rewards.code.show')}
            </Text>
            <Text variant="caption" tone="muted" align="center">
              {t('rewards.code.held', { count: code.costPoints })}
            </Text>
          </Column>
          {receipt && <Figure label={t('rewards.code.afterwards')} points={receipt.balance.available} />}
        </>
      )}
      {status === 'confirmed' && (
        <>
          <Confirmed code={code} />
          <Figure label={t('rewards.code.spent')} points={code.costPoints} />
          {receipt && <Figure label={t('rewards.code.balance')} points={receipt.balance.points} />}
        </>
      )}
      {(status === 'expired' || status === 'canceled') && (
        <EmptyState
          icon={TimerOff}
          tone="neutral"
          title={t(`rewards.code.${status}`)}
          // Offline, a confirmation would not have reached this phone.
          hint={t(ranOut && !online ? 'rewards.code.nothingSpentUnless' : 'rewards.code.nothingSpent')}
        />
      )}
    </Sheet>
  );
}

function Confirmed({ code: { branchName, settledAt } }: { code: Redemption }): ReactElement {
  const t = useT();
  const format = useFormat();
  const title = t('rewards.code.confirmed');
  useAnnouncement(title);
  useEffect(() => void haptics.success(), []);
  return (
    <FadeUp>
      <Column role="status" aria-live="polite">
        <EmptyState
          icon={Check}
          tone="ready"
          title={title}
          hint={[branchName, settledAt && format.dateTime(settledAt)].filter(Boolean).join(' · ')}
        />
      </Column>
    </FadeUp>
  );
}

function Figure({ label, points }: { label: string; points: number }): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <Row wrap justify="space-between" style={styles.figure}>
      <Text tone="muted">{label}</Text>
      <Text variant="label" tabular>
        {t('common.pts', { count: points })}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  heading: { paddingHorizontal: size.target },
  figure: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.page },
}));
