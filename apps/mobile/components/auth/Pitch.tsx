import Gift from 'lucide-react-native/icons/gift';
import MapPin from 'lucide-react-native/icons/map-pin';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CATEGORY_ICONS, Card, GradientCard, Icon, ListRow, Row, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { makeStyles, useTheme } from '@/theme';

const SHORT_SCREEN = 760;
const SHOPS = ['cafe', 'bakery', 'beauty', 'books'] as const;
const PROMISES = [
  { key: 'earn', icon: QrCode, tone: 'primary' },
  { key: 'redeem', icon: Gift, tone: 'ready' },
  { key: 'discover', icon: MapPin, tone: 'event' },
] as const;

/** What the product is, on a card like the one that signing up gives. */
export function Pitch(): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { colors } = useTheme();
  const codeSize = useWindowDimensions().height < SHORT_SCREEN ? 48 : 104;
  return (
    <>
      <GradientCard style={styles.hero}>
        <Text variant="caption" weight="semibold" tone="onGradientMuted">
          {t('common.appName')}
        </Text>
        <Text level={1} variant="hero" tone="onGradient" maxFontSizeMultiplier={1.4}>
          {t('auth.welcome.title')}
        </Text>
        <Row justify="space-between" align="flex-end" style={styles.art}>
          <Row gap="xs" wrap fill>
            {SHOPS.map((category) => (
              <View key={category} style={styles.shop}>
                <Icon icon={CATEGORY_ICONS[category]} size={18} tone="onGradient" />
              </View>
            ))}
          </Row>
          <View style={styles.code}>
            <Icon icon={QrCode} size={codeSize} color={colors.ink} />
          </View>
        </Row>
      </GradientCard>
      <Card list>
        {PROMISES.map(({ key, icon, tone }, index) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            divided={index > 0}
            title={t(`auth.welcome.${key}`)}
            subtitle={t(`auth.welcome.${key}Hint`)}
          />
        ))}
      </Card>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  hero: { flexGrow: 1, padding: space.xl, gap: space.sm },
  art: { flexGrow: 1 },
  code: { padding: space.md, borderRadius: radius.lg, backgroundColor: colors.white },
  shop: { padding: space.sm, borderRadius: radius.md, backgroundColor: colors.onGradientTrack },
}));
