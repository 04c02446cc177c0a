import { formatShortCode } from '@loyalty/shared/rules/codes';
import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { CodeText, GradientCard, IconButton, QrCode, Row, Text, TierBadge, Touchable } from '@/components/ui';
import { useT } from '@/i18n';
import { useMe } from '@/stores/session';
import { makeStyles } from '@/theme';
import { FullScreenQr } from './FullScreenQr';
import { TierProgress } from './TierProgress';
import { TiersSheet } from './TiersSheet';

const LARGEST_QR = 260;

export function IdCard(): ReactElement {
  const t = useT();
  const styles = useStyles();
  const user = useMe();
  const { width } = useWindowDimensions();
  const [open, setOpen] = useState<'qr' | 'tiers' | null>(null);
  const close = (): void => setOpen(null);
  return (
    <>
      <GradientCard style={styles.card}>
        <Row gap="sm">
          <Text level={1} variant="subtitle" tone="onGradient" numberOfLines={1} style={styles.name}>
            {user.displayName}
          </Text>
          <Touchable
            accessibilityHint={t('balances.tiers.title')}
            onPress={() => setOpen('tiers')}
            style={styles.tier}
          >
            <TierBadge tier={user.tier} show="multiplier" />
          </Touchable>
          <IconButton
            icon={Printer}
            tone="onGradient"
            label={t('balances.id.print')}
            onPress={() => router.push('/print')}
            style={styles.print}
          />
        </Row>
        <Touchable aria-label={t('balances.id.enlarge')} onPress={() => setOpen('qr')} style={styles.qr}>
          <QrCode
            value={user.qrToken}
            size={Math.min(Math.round(width * 0.6), LARGEST_QR)}
            label={t('balances.id.qr')}
          />
        </Touchable>
        <CodeText variant="label" tone="onGradient">
          {formatShortCode(user.shortCode)}
        </CodeText>
        <TierProgress totalVisits={user.totalVisits} />
      </GradientCard>
      {open === 'qr' && <FullScreenQr user={user} onClose={close} />}
      <TiersSheet visible={open === 'tiers'} held={user.tier} onClose={close} />
    </>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  card: { paddingTop: space.sm, gap: space.sm },
  name: { flexShrink: 1 },
  tier: { minHeight: size.target, justifyContent: 'center' },
  print: { marginStart: 'auto', marginEnd: -space.sm },
  qr: { alignSelf: 'center' },
}));
