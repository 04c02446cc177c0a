import type { Category } from '@loyalty/shared/rules/categories';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CATEGORY_ICONS, Icon, Text } from '@/components/ui';
import { FACE } from '@/services/device/map/map.types';
import { makeStyles, useTheme } from '@/theme';

/** `tag` is set while an event is live. */
export function PinFace({ category, tag }: { category: Category; tag: string | null }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.face}>
      <View style={styles.target}>
        {tag !== null && <View style={[styles.halo, styles.amber]} />}
        <View style={[styles.tile, tag !== null && styles.amber]}>
          <Icon icon={CATEGORY_ICONS[category]} size={18} color={tag ? colors.onEventFill : colors.primary} />
        </View>
      </View>
      {tag !== null && (
        <View style={styles.tag}>
          <Text variant="micro" weight="bold" color={colors.page} numberOfLines={1} allowFontScaling={false}>
            {tag}
          </Text>
        </View>
      )}
    </View>
  );
}

export function GroupFace({ count, hasEvent }: { count: string; hasEvent: boolean }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.face}>
      <View style={styles.target}>
        <View style={[styles.tile, styles.group]}>
          <Text variant="caption" weight="bold" color={colors.white} allowFontScaling={false}>
            {count}
          </Text>
        </View>
        {hasEvent && (
          <View style={[styles.spark, styles.amber]}>
            <Icon icon={Zap} size={10} color={colors.onEventFill} filled />
          </View>
        )}
      </View>
    </View>
  );
}

export function PositionFace(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.face}>
      <View style={styles.target}>
        <View style={[styles.halo, styles.aura]} />
        <View style={styles.dot} />
      </View>
    </View>
  );
}

const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  face: { width: FACE.width, height: FACE.height, alignItems: 'center' },
  target: { ...CENTRED, minWidth: FACE.target, height: FACE.target },
  halo: {
    position: 'absolute',
    width: FACE.target,
    height: FACE.target,
    borderRadius: radius.lg,
    opacity: 0.3,
  },
  tile: {
    ...CENTRED,
    minWidth: 36,
    height: 36,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  amber: { backgroundColor: colors.eventFill, borderColor: colors.eventFill },
  group: { paddingHorizontal: 6, backgroundColor: colors.brand, borderColor: colors.brand },
  spark: {
    ...CENTRED,
    position: 'absolute',
    top: 0,
    end: -2,
    width: 16,
    height: 16,
    borderRadius: radius.pill,
  },
  tag: {
    paddingHorizontal: 6,
    paddingVertical: space.xxs / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
  aura: { borderRadius: radius.pill, backgroundColor: colors.primary, opacity: 0.2 },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.brand,
  },
}));
