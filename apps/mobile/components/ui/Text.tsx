import { createContext, useContext, type ReactElement } from 'react';
import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useTheme, type TextVariant, type Tone, type Weight } from '@/theme';

export type TextTone = Tone | 'text' | 'muted' | 'onPrimary' | 'onGradient' | 'onGradientMuted';
type Alignment = 'start' | 'center' | 'end';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** A theme colour that no tone names. */
  color?: string;
  weight?: Weight;
  align?: Alignment;
  /** Digits of one width, for points and timers. */
  tabular?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

const InsideText = createContext(false);

/** Phones swap left and right in a mirrored layout by themselves; browsers do not. */
function textAlignFor(align: Alignment, isRtl: boolean): TextStyle['textAlign'] {
  if (align === 'center') return align;
  return (align === 'start') === (isRtl && Platform.OS === 'web') ? 'right' : 'left';
}

/** Inside another Text it inherits whatever it does not set. */
export function Text({
  variant,
  tone,
  color,
  weight,
  align,
  tabular,
  level,
  style,
  children,
  ...rest
}: TextProps): ReactElement {
  const theme = useTheme();
  const nested = useContext(InsideText);
  const shownVariant = variant ?? (nested ? undefined : 'body');
  const shownColor = color ?? (tone || !nested ? theme.colors[tone ?? 'text'] : undefined);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        shownVariant && theme.type(shownVariant),
        weight && theme.font(weight),
        shownColor !== undefined && { color: shownColor },
        !nested && { textAlign: textAlignFor(align ?? 'start', theme.isRtl) },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    >
      <InsideText value>{children}</InsideText>
    </NativeText>
  );
}
