import { lazy, Suspense, type ReactElement } from 'react';
import { Screen, SkeletonList } from '@/components/ui';

// The sheet's gesture and animation libraries stay out of the web's first load.
const Discover = lazy(() => import('@/components/discover/Discover'));

export default function DiscoverRoute(): ReactElement {
  return (
    <Suspense
      fallback={
        <Screen>
          <SkeletonList />
        </Screen>
      }
    >
      <Discover />
    </Suspense>
  );
}
