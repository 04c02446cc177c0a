import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { Icon, type IconSource } from './Icon';
import { GutterContext } from './insets';
import { Text, type TextTone } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconSource;
  iconTone?: TextTone;
  /** Left out, the chip is a plain button. */
  selected?: boolean;
  /** `radio` for one of several; a chip that is switched on and off is a `checkbox`. */
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  iconTone = 'text',
  selected,
  role = 'checkbox',
  disabled,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'onPrimary' : disabled ? 'muted' : 'text';
  return (
    <Touchable
      haptic
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} tone={selected ? tone : iconTone} />}
        <Text variant="caption" weight={selected ? 'bold' : 'medium'} tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  /** Names the group for screen readers. */
  label?: string;
  role?: 'group' | 'radiogroup';
  /** Wraps onto more lines instead of scrolling sideways. */
  wrap?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, role = 'group', wrap, children }: ChipRowProps): ReactElement {
  const { space } = useTheme();
  const styles = useStyles();
  const gutter = useContext(GutterContext);
  const chips = (
    <View role={role} aria-label={label} style={[styles.row, wrap && styles.wrap]}>
      {children}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -gutter }]}
      contentContainerStyle={{ paddingHorizontal: gutter || space.gutter }}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  target: { minHeight: size.target, maxWidth: '100%', justifyContent: 'center', borderRadius: radius.pill },
  chip: {
    minHeight: 36,
    minWidth: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md + 2,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
}));
