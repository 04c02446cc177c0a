import { useState, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { Direction, GradientFill, QrCode, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { CARD, CARD_QR, CARD_TEXT, type CardLine } from '@/services/card/card-layout';
import { makeStyles } from '@/theme';
import { fontFor } from '@/theme/fonts';

/** In ems. Taller than the leading, since a single line is clipped to its box and Arabic dots hang low. */
const LINE_BOX = 2;

interface CardPreviewProps {
  qrToken: string;
  lines: CardLine[];
  /** The card with square corners, as it is exported. */
  ref: Ref<View>;
}

/** A picture of a printed thing, so it follows neither the theme, the text size nor the layout's direction. */
export function CardPreview({ qrToken, lines, ref }: CardPreviewProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const [scale, setScale] = useState(0);
  return (
    <Direction
      direction="ltr"
      style={[styles.frame, { borderRadius: CARD.radius * scale }]}
      onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / CARD.width)}
    >
      <View ref={ref} collapsable={false} style={styles.card}>
        <GradientFill />
        {scale > 0 && (
          <>
            {lines.map(({ text, top, size, weight, typeface, direction }) => (
              <View
                key={top}
                style={[
                  styles.placed,
                  { top: top * scale, start: CARD_TEXT.start * scale, width: CARD_TEXT.width * scale },
                ]}
              >
                <Text
                  tone="onGradient"
                  align="center"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  allowFontScaling={false}
                  style={{
                    ...fontFor(typeface, weight),
                    fontSize: size * scale,
                    lineHeight: size * LINE_BOX * scale,
                    marginTop: (size * (CARD_TEXT.leading - LINE_BOX) * scale) / 2,
                    writingDirection: direction,
                  }}
                >
                  {text}
                </Text>
              </View>
            ))}
            <View style={[styles.placed, { top: CARD_QR.top * scale, start: CARD_QR.start * scale }]}>
              <QrCode value={qrToken} size={CARD_QR.size * scale} label={t('card.qr')} />
            </View>
          </>
        )}
      </View>
    </Direction>
  );
}

const useStyles = makeStyles(({ colors, shadow }) => ({
  frame: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    overflow: 'hidden',
    boxShadow: shadow.floating,
  },
  card: { aspectRatio: CARD.width / CARD.height, backgroundColor: colors.brand },
  placed: { position: 'absolute' },
}));
