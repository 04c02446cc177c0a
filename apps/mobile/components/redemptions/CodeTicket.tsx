import { SECOND_MS, toMillis } from '@loyalty/shared/rules/time';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { Badge, CodeText, Column, QrCode } from '@/components/ui';
import { useServerNow } from '@/hooks/api/server-now';
import { useFormat, useT } from '@/i18n';
import { useScreenGlow } from '@/services/device/screen-glow';
import { makeStyles } from '@/theme';

const QR_SIZE = 200;

/** What staff scan or type, and how long it lasts by the server's clock. */
export function CodeTicket({ code, expiresAt }: { code: string; expiresAt: string }): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const millisLeft = Math.max(0, toMillis(expiresAt) - useServerNow(SECOND_MS));
  useScreenGlow(true);
  return (
    <Column gap="sm" align="center" style={styles.ticket}>
      <QrCode value={code} size={QR_SIZE} label={t('rewards.code.qr', { code })} />
      <CodeText variant="display" maxFontSizeMultiplier={1.1} testID="counter-code">
        {code}
      </CodeText>
      <Badge
        role="timer"
        tone="event"
        icon={Timer}
        label={t('rewards.code.left', { time: format.countdown(millisLeft) })}
      />
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  ticket: { padding: space.lg, borderRadius: radius.xl, borderWidth: 1, borderColor: colors.line },
}));
