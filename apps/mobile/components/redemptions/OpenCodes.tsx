import type { Redemption } from '@loyalty/shared/contracts/redemptions';
import { SECOND_MS, toMillis } from '@loyalty/shared/rules/time';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { Column, GradientCard, Icon, Row, Text } from '@/components/ui';
import { useServerNow } from '@/hooks/api/server-now';
import { useFormat, useT } from '@/i18n';

interface OpenCodesProps {
  codes: readonly Redemption[];
  onShow: (code: Redemption) => void;
}

export function OpenCodes({ codes, onShow }: OpenCodesProps): ReactElement {
  return (
    <>
      {codes.map((code) => (
        <Banner key={code.id} code={code} onPress={() => onShow(code)} />
      ))}
    </>
  );
}

function Banner({ code, onPress }: { code: Redemption; onPress: () => void }): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const millisLeft = toMillis(code.expiresAt) - useServerNow(SECOND_MS);
  if (millisLeft <= 0) return null;
  return (
    <GradientCard compact onPress={onPress}>
      <Row>
        <Icon icon={Ticket} tone="onGradient" size={24} />
        <Column fill gap="xxs">
          <Text variant="label" tone="onGradient">
            {code.title}
          </Text>
          <Text variant="caption" tone="onGradient" tabular>
            {t('rewards.code.open', { time: format.countdown(millisLeft) })}
          </Text>
        </Column>
        <Icon mirrored icon={ChevronRight} tone="onGradient" />
      </Row>
    </GradientCard>
  );
}
