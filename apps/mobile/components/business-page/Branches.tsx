import type { BusinessPage } from '@loyalty/shared/contracts/business-page';
import { distanceMeters, type LatLng } from '@loyalty/shared/rules/geo';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { Card, IconButton, ListRow, SectionHeader, showToast } from '@/components/ui';
import { useFormat, useT } from '@/i18n';
import { openDirections } from '@/services/device/directions';

/** `metres` is null when the customer's position is unknown. */
export type NearBranch = BusinessPage['branches'][number] & { metres: number | null };

export function nearestFirst(branches: BusinessPage['branches'], position: LatLng | null): NearBranch[] {
  return branches
    .map((branch) => ({ ...branch, metres: position && distanceMeters(position, branch) }))
    .sort((a, b) => (a.metres ?? 0) - (b.metres ?? 0));
}

export function DirectionsButton({ branch, raised }: { branch: NearBranch; raised?: boolean }): ReactElement {
  const t = useT();
  const open = (): void =>
    void openDirections(branch).catch(() => showToast(t('businessPage.noMaps'), { tone: 'error' }));
  return (
    <IconButton
      raised={raised}
      tone={raised ? 'text' : 'primary'}
      icon={Navigation}
      label={t('businessPage.directions', { name: branch.name })}
      onPress={open}
    />
  );
}

export function Branches({ branches }: { branches: readonly NearBranch[] }): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <>
      <SectionHeader title={t('businessPage.branches')} />
      <Card list>
        {branches.map((branch, index) => (
          <ListRow
            key={branch.id}
            divided={index > 0}
            icon={MapPin}
            title={branch.name}
            subtitle={[branch.metres !== null && format.distance(branch.metres), branch.address]
              .filter(Boolean)
              .join(' · ')}
            trailing={<DirectionsButton branch={branch} />}
          />
        ))}
      </Card>
    </>
  );
}
