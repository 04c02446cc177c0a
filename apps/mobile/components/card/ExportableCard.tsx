import { formatShortCode } from '@loyalty/shared/rules/codes';
import FileText from 'lucide-react-native/icons/file-text';
import ImageDown from 'lucide-react-native/icons/image-down';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, type ComponentProps, type ReactElement } from 'react';
import { Linking, type View } from 'react-native';
import { Button, Notice, Row, showToast, Text } from '@/components/ui';
import { useCardExport } from '@/hooks/card/card-export';
import { useT } from '@/i18n';
import { cardLines } from '@/services/card/card-layout';
import type { CardAction, CardOutcome } from '@/services/device/card-export.types';
import { useMe } from '@/stores/session';
import { CardPreview } from './CardPreview';

const HALF = { flexGrow: 1, flexBasis: 150 } as const;

export function ExportableCard(): ReactElement {
  const t = useT();
  const { displayName, shortCode, qrToken } = useMe();
  const preview = useRef<View>(null);
  const lines = cardLines({
    brand: t('common.appName'),
    name: displayName,
    shortCode: formatShortCode(shortCode),
  });
  const { mutate, isPending, isError, variables, data } = useCardExport(preview, lines);

  function announce(outcome: CardOutcome): void {
    if (outcome === 'inPhotos' || outcome === 'downloaded') showToast(t(`card.${outcome}`));
  }
  const button = (action: CardAction): ComponentProps<typeof Button> => ({
    label: t(`card.${action}`),
    loading: isPending && variables === action,
    onPress() {
      if (!isPending) mutate(action, { onSuccess: announce });
    },
  });

  return (
    <>
      <CardPreview ref={preview} qrToken={qrToken} lines={lines} />
      <Text variant="caption" tone="muted" align="center">
        {t('card.sizeHint')}
      </Text>
      {isError && <Notice tone="error" message={t('card.failed')} />}
      {data === 'denied' && (
        <Notice
          tone="warn"
          message={t('card.denied')}
          action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      <Button icon={FileText} {...button('pdf')} />
      <Row gap="md" wrap align="stretch">
        <Button variant="soft" icon={ImageDown} style={HALF} {...button('png')} />
        <Button variant="soft" icon={Share2} style={HALF} {...button('share')} />
      </Row>
    </>
  );
}
