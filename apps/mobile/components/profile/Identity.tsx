import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { Column, GradientCard, IconButton, Row, Text, TierBadge } from '@/components/ui';
import { useT } from '@/i18n';
import { useMe } from '@/stores/session';
import { NameSheet } from './NameSheet';

export function Identity(): ReactElement {
  const t = useT();
  const me = useMe();
  const [editing, setEditing] = useState(false);
  return (
    <GradientCard>
      <Row align="flex-start">
        <Column fill gap="xxs">
          <Text variant="title" tone="onGradient">
            {me.displayName}
          </Text>
          <Text variant="caption" tone="onGradientMuted">
            {me.email ?? `\u2066${me.phone}\u2069`}
          </Text>
        </Column>
        <IconButton
          icon={Pencil}
          tone="onGradient"
          label={t('account.editName')}
          onPress={() => setEditing(true)}
        />
      </Row>
      <Row gap="sm" wrap>
        <TierBadge tier={me.tier} show="multiplier" />
        <Text variant="caption" tone="onGradient">
          {t('common.visits', { count: me.totalVisits })}
        </Text>
      </Row>
      {editing && <NameSheet name={me.displayName} onClose={() => setEditing(false)} />}
    </GradientCard>
  );
}
