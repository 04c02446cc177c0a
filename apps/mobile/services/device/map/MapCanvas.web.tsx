import { lazy, Suspense, type ReactElement } from 'react';
import type { MapProps } from './map.types';

const BundledMap = lazy(() => import('./web/BundledMap'));
const GoogleMap = lazy(() => import('./web/GoogleMap'));

export function MapCanvas(props: MapProps): ReactElement {
  return (
    <Suspense>
      {props.webKey ? <GoogleMap {...props} webKey={props.webKey} /> : <BundledMap {...props} />}
    </Suspense>
  );
}
