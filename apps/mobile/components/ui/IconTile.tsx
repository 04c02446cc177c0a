import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme, type Tone } from '@/theme';
import { Icon, type IconSource } from './Icon';

interface IconTileProps {
  icon: IconSource;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 48, round }: IconTileProps): ReactElement {
  const { ink, wash } = useTheme().tint(tone);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * (round ? 0.5 : 0.28),
        backgroundColor: wash,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} size={Math.round(size * 0.46)} color={ink} />
    </View>
  );
}
