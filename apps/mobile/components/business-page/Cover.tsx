import type { BusinessPage } from '@loyalty/shared/contracts/business-page';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BackButton,
  CATEGORY_ICONS,
  Column,
  GradientFill,
  IconButton,
  IconTile,
  Row,
  showToast,
  Text,
} from '@/components/ui';
import { useSetFavourite } from '@/hooks/rewards/browsing';
import { useFormat, useT } from '@/i18n';
import { makeStyles, useTheme } from '@/theme';
import { DirectionsButton, type NearBranch } from './Branches';

const EMBLEM_SIZE = 68;

export function Cover({
  page,
  nearest,
}: {
  page: BusinessPage;
  nearest: NearBranch | undefined;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + useTheme().space.lg;
  const setFavourite = useSetFavourite(page.id, (error) => showToast(error.message, { tone: 'error' }));
  const { rating, branches, favourite } = page;
  const facts = [
    t(`common.categories.${page.category}`),
    typeof nearest?.metres === 'number' && format.distance(nearest.metres),
    rating &&
      `★ ${format.number(rating.average, { maximumFractionDigits: 1 })} (${format.number(rating.count)})`,
    branches.length > 1 && t('businessPage.branchCount', { count: branches.length }),
  ];
  return (
    <View>
      <Row gap="sm" style={[styles.band, { paddingTop }]}>
        <GradientFill />
        <BackButton />
        <Column fill />
        {nearest && <DirectionsButton raised branch={nearest} />}
        <IconButton
          raised
          tone="primary"
          icon={Heart}
          filled={favourite}
          label={t(favourite ? 'businessPage.removeFavourite' : 'businessPage.addFavourite')}
          onPress={() => setFavourite(!favourite)}
        />
      </Row>
      <Column gap="xs" style={styles.identity}>
        <View style={styles.emblem}>
          <IconTile round icon={CATEGORY_ICONS[page.category]} size={EMBLEM_SIZE} />
        </View>
        <Text level={1} variant="title">
          {page.name}
        </Text>
        <Text variant="caption" tone="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {page.description ? <Text tone="muted">{page.description}</Text> : null}
      </Column>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  band: { paddingHorizontal: space.gutter, paddingBottom: EMBLEM_SIZE - space.lg },
  identity: { paddingHorizontal: space.gutter, marginTop: -EMBLEM_SIZE / 2 },
  emblem: {
    alignSelf: 'flex-start',
    padding: 3,
    marginBottom: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
}));
