import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme';
import type { TextTone } from './Text';

export type IconSource = LucideIcon;

interface IconProps {
  icon: IconSource;
  size?: number;
  tone?: TextTone;
  color?: string;
  filled?: boolean;
  /** For arrows and chevrons, which point the other way in Arabic. */
  mirrored?: boolean;
}

/** Decoration: the text or the label beside it carries the meaning. */
export function Icon({
  icon: Glyph,
  size = 20,
  tone = 'text',
  color,
  filled,
  mirrored,
}: IconProps): ReactElement {
  const { colors, isRtl } = useTheme();
  const ink = color ?? colors[tone];
  return (
    <View aria-hidden style={mirrored && isRtl && { transform: [{ scaleX: -1 }] }}>
      <Glyph size={size} color={ink} fill={filled ? ink : 'none'} strokeWidth={1.9} />
    </View>
  );
}
