import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Button, Card, Column, IconButton, Row, Text } from '@/components/ui';
import type { MapCamera, PlaceQuestion } from '@/hooks/discover/camera';
import { useT } from '@/i18n';
import { DemoTownButton } from './DemoTownButton';
import { PlaceSearch } from './PlaceSearch';

/** Gives the reason before the system asks for the position, and takes a city instead. */
export function WhereToLook({
  camera,
  question,
}: {
  camera: MapCamera;
  question: PlaceQuestion;
}): ReactElement {
  const t = useT();
  return (
    <Card>
      <Column gap="sm">
        <Row align="flex-start">
          <Column fill gap="xs">
            <Text variant="heading" level={2}>
              {t('discover.where.title')}
            </Text>
            <Text variant="caption" tone="muted" aria-live="polite">
              {t(`discover.where.${question}`)}
            </Text>
          </Column>
          <IconButton icon={X} label={t('common.close')} onPress={camera.dismissQuestion} />
        </Row>
        <PlaceSearch placeholder={t('discover.where.city')} shopsNear={null} camera={camera} />
        {question !== 'denied' && (
          <Button
            small
            icon={LocateFixed}
            label={t('discover.where.useLocation')}
            loading={camera.locating}
            onPress={camera.locate}
          />
        )}
        <DemoTownButton camera={camera} />
      </Column>
    </Card>
  );
}
