import type { Bracket } from '@loyalty/shared/contracts/brackets';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactElement } from 'react';
import { QueryState } from '@/components/feedback/QueryState';
import { Badge, Button, Card, EmptyState, ListRow, Screen } from '@/components/ui';
import { useBrackets } from '@/hooks/programme/brackets';
import { useFormat, useT } from '@/i18n';
import { useWorkplace } from '@/stores/mode';
import { BracketSheet } from './BracketSheet';

export function Brackets(): ReactElement {
  const t = useT();
  const format = useFormat();
  const { businessId } = useWorkplace();
  const brackets = useBrackets(businessId);
  const [editing, setEditing] = useState<{ bracket?: Bracket } | null>(null);

  function rangeOf({ minAmountMinor, maxAmountMinor, currency }: Bracket): string {
    const min = format.money(minAmountMinor, currency);
    return maxAmountMinor === null
      ? t('programme.brackets.openRange', { min })
      : t('programme.brackets.range', { min, max: format.money(maxAmountMinor, currency) });
  }

  return (
    <Screen
      back="/programme"
      title={t('programme.brackets.title')}
      footer={<Button icon={Plus} label={t('programme.brackets.add')} onPress={() => setEditing({})} />}
    >
      <QueryState query={brackets}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState icon={Tags} title={t('programme.brackets.none')} hint={t('programme.brackets.why')} />
          ) : (
            <Card list>
              {items.map((bracket, index) => (
                <ListRow
                  key={bracket.id}
                  title={bracket.label}
                  subtitle={rangeOf(bracket)}
                  trailing={<Badge tone="primary" label={t('common.pts', { count: bracket.basePoints })} />}
                  divided={index > 0}
                  onPress={() => setEditing({ bracket })}
                />
              ))}
            </Card>
          )
        }
      </QueryState>
      {editing && (
        <BracketSheet
          bracket={editing.bracket}
          dearest={brackets.data?.at(-1)}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
