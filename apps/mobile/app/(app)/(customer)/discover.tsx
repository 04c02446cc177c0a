import { lazy, Suspense, type ReactElement } from 'react';
import { Screen } from '@/components/ui';

// The map and its clustering stay out of the web's first load.
const Discover = lazy(() => import('@/components/discover/Discover'));

export default function DiscoverRoute(): ReactElement {
  // An animated fallback renders on every frame, which on a slow device restarts the screen's first render.
  return (
    <Suspense fallback={<Screen />}>
      <Discover />
    </Suspense>
  );
}
