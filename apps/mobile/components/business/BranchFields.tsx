import type { createBusiness, NewBusiness } from '@loyalty/shared/contracts/businesses';
import type { RequestOf } from '@loyalty/shared/contracts/route';
import type { LatLng } from '@loyalty/shared/rules/geo';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Button, Card, Column, Notice, TextField } from '@/components/ui';
import { useT } from '@/i18n';
import { askForPosition } from '@/services/device/location';

interface BranchFieldsProps {
  control: Control<RequestOf<typeof createBusiness>['body'], unknown, NewBusiness>;
  index: number;
  onRemove?: () => void;
}

export function BranchFields({ control, index, onRemove }: BranchFieldsProps): ReactElement {
  const t = useT();
  const { field: lat } = useController({ control, name: `branches.${index}.lat` });
  const { field: lng } = useController({ control, name: `branches.${index}.lng` });
  const [search, setSearch] = useState<'searching' | 'found' | 'denied' | 'unavailable'>();
  const pinned = typeof lat.value === 'number';

  function pin(position: LatLng | null): void {
    lat.onChange(position?.lat ?? null);
    lng.onChange(position?.lng ?? null);
  }

  async function locate(): Promise<void> {
    setSearch('searching');
    const result = await askForPosition({ precise: true });
    if (result.status === 'found') pin(result.position);
    setSearch(result.status);
  }

  return (
    <Card>
      <Column gap="md">
        <TextField
          control={control}
          name={`branches.${index}.name`}
          kind="name"
          label={t('business.branchName')}
        />
        <TextField
          control={control}
          name={`branches.${index}.address`}
          autoComplete="street-address"
          label={t('business.address')}
          hint={pinned ? undefined : t('business.addressHint')}
        />
        {pinned ? (
          <Notice
            tone="success"
            message={t('business.pinned')}
            action={{ label: t('common.undo'), onPress: () => pin(null) }}
          />
        ) : (
          <Button
            variant="soft"
            icon={LocateFixed}
            label={t('business.useMyPosition')}
            loading={search === 'searching'}
            onPress={() => void locate()}
          />
        )}
        {(search === 'denied' || search === 'unavailable') && (
          <Notice tone="warn" message={t(`business.position.${search}`)} />
        )}
        {onRemove && <Button variant="dangerGhost" label={t('business.removeBranch')} onPress={onRemove} />}
      </Column>
    </Card>
  );
}
