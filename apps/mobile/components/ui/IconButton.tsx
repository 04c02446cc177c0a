import type { ReactElement } from 'react';
import { makeStyles } from '@/theme';
import { Icon, type IconSource } from './Icon';
import type { TextTone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconSource;
  /** What a screen reader says. */
  label: string;
  /** On a round card, as in headers and over the map. */
  raised?: boolean;
  tone?: TextTone;
  filled?: boolean;
  mirrored?: boolean;
}

export function IconButton({
  icon,
  label,
  raised,
  tone,
  filled,
  mirrored,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...rest} style={[styles.button, raised && styles.raised, style]}>
      <Icon
        icon={icon}
        size={22}
        tone={rest.disabled ? 'muted' : (tone ?? (raised ? 'text' : 'muted'))}
        filled={filled}
        mirrored={mirrored}
      />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, size }) => ({
  button: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.card, boxShadow: shadow.card },
}));
