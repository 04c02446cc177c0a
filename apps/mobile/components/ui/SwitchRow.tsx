import type { ReactElement } from 'react';
import { Platform, Switch, View } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { ListRow, type ListRowProps } from './ListRow';

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'divided' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const trackColor = { false: colors.outline, true: colors.brand };
  // The web's Switch holds a checkbox, which would be a second control inside this one.
  const picture =
    Platform.OS === 'web' ? (
      <View style={[styles.track, { backgroundColor: trackColor[`${value}`] }, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    ) : (
      <Switch value={value} trackColor={trackColor} thumbColor={colors.white} />
    );
  return (
    <ListRow
      {...row}
      haptic
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={[styles.picture, row.disabled && styles.disabled]}>
          {picture}
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  picture: { pointerEvents: 'none' },
  disabled: { opacity: 0.5 },
  track: { width: 50, padding: 3, borderRadius: radius.pill },
  on: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.white },
}));
