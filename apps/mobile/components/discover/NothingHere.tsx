import type { LatLng } from '@loyalty/shared/rules/geo';
import type { ReactElement } from 'react';
import { Button, Column, Text } from '@/components/ui';
import { ZOOM, type MapCamera } from '@/hooks/discover/camera';
import { useNearestMatch } from '@/hooks/discover/results';
import { useT } from '@/i18n';
import { clearFilters, useDiscoverFilters } from '@/stores/discover';
import { DemoTownButton } from './DemoTownButton';

export function NothingHere({ camera, centre }: { camera: MapCamera; centre: LatLng }): ReactElement {
  const t = useT();
  const filtered = useDiscoverFilters(({ categories, hasEvent }) => hasEvent || categories.length > 0);
  const nearest = useNearestMatch(centre);
  return (
    <Column gap="sm">
      <Text tone="muted">{t(filtered ? 'discover.emptyFiltered' : 'discover.empty')}</Text>
      {filtered && <Button small variant="soft" label={t('discover.clearFilters')} onPress={clearFilters} />}
      {nearest && (
        <Button
          small
          variant="soft"
          label={t('discover.nearest', { name: nearest.name })}
          onPress={() => camera.moveTo(nearest.branch, ZOOM.street)}
        />
      )}
      {!filtered && <DemoTownButton camera={camera} />}
    </Column>
  );
}
