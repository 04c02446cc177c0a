import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCodeSvg from 'react-native-qrcode-svg';
import { useTheme } from '@/theme';

/** The smallest QR has the widest modules, so four of its 21 are margin enough for any. */
const MARGIN_SHARE = 4 / (21 + 2 * 4);

interface QrCodeProps {
  value: string;
  /** With the margin. */
  size: number;
  /** What a screen reader says. */
  label: string;
  testID?: string;
}

/** Black on white in the dark too, as scanners expect. */
export function QrCode({ value, size, label, testID }: QrCodeProps): ReactElement {
  const { colors, radius } = useTheme();
  const margin = Math.ceil(size * MARGIN_SHARE);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID={testID}
      style={{
        alignSelf: 'center',
        padding: margin,
        borderRadius: Math.min(radius.lg, margin / 2),
        backgroundColor: colors.white,
      }}
    >
      <QRCodeSvg
        value={value}
        size={size - 2 * margin}
        ecl="M"
        color={colors.black}
        backgroundColor={colors.white}
      />
    </View>
  );
}
