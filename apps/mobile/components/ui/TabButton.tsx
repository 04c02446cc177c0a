import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useFormat, useT } from '@/i18n';
import { makeStyles, useTheme } from '@/theme';
import { GradientFill } from './GradientCard';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Tab {
  /** The route's name in its layout. */
  name: string;
  label: string;
  icon: IconSource;
  /** On the gradient disc. */
  raised?: boolean;
  /** How many things are new. */
  badge?: number;
}

const LARGEST_BADGE = 99;
const SLOT_HEIGHT = 32;
const DISC = 54;

interface TabButtonProps {
  tab: Tab;
  focused: boolean;
  onPress: () => void;
}

export function TabButton({
  tab: { label, icon, raised, badge = 0 },
  focused,
  onPress,
}: TabButtonProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { colors } = useTheme();
  const styles = useStyles();
  const tone = focused ? 'primary' : 'muted';
  return (
    <Touchable
      haptic
      // VoiceOver has no trait for a tab.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={focused}
      aria-label={badge > 0 ? t('common.tabWithNew', { tab: label, count: badge }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <Text
        variant="micro"
        weight={focused ? 'bold' : 'medium'}
        tone={tone}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
      {raised ? (
        <View style={styles.discShadow}>
          <View style={styles.disc}>
            <GradientFill />
            <Icon icon={icon} size={26} tone="onGradient" />
          </View>
        </View>
      ) : (
        <View style={[styles.slot, focused && styles.focusedSlot]}>
          <Icon icon={icon} size={22} tone={tone} />
          {badge > 0 && (
            <View style={styles.badge}>
              <Text
                variant="micro"
                weight="bold"
                color={colors.onDanger}
                align="center"
                allowFontScaling={false}
              >
                {badge > LARGEST_BADGE ? `${format.number(LARGEST_BADGE)}+` : format.number(badge)}
              </Text>
            </View>
          )}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  // A long label takes room from its neighbours before it is cut.
  tab: {
    // The label comes before the badge in reading order, as it does in the spoken name.
    flexDirection: 'column-reverse',
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 'auto',
    alignItems: 'center',
    gap: 3,
    paddingTop: space.sm,
    borderRadius: radius.md,
  },
  slot: {
    width: 48,
    height: SLOT_HEIGHT,
    borderRadius: radius.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  focusedSlot: { backgroundColor: colors.primaryWash },
  discShadow: { marginTop: SLOT_HEIGHT - DISC, borderRadius: radius.pill, boxShadow: shadow.brand },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: radius.pill,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: -3,
    start: 26,
    minWidth: 18,
    height: 18,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
