import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, type Tone } from '@/theme';
import { Icon, type IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends TouchableProps {
  title: string;
  subtitle?: ReactNode;
  icon?: IconSource;
  tone?: Tone;
  /** In place of the chevron. It may be a button only when the row itself is not pressed. */
  trailing?: ReactNode;
  /** A line above, for every row of a card but the first. */
  divided?: boolean;
}

/** Children go under the subtitle. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  divided,
  onPress,
  style,
  children,
  ...rest
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const look = [styles.row, divided && styles.divided, style];
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} size={44} />}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="label" tone={tone === 'danger' ? tone : 'text'}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {trailing ?? (onPress && <Icon icon={ChevronRight} tone="muted" mirrored />)}
      </View>
    </>
  );
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={look}>
      {content}
    </Touchable>
  ) : (
    <View testID={rest.testID} style={look}>
      {content}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingVertical: space.md,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
  // A wide badge or button drops below the texts rather than squeezing them.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.gap,
    rowGap: space.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 96, gap: space.xxs },
}));
