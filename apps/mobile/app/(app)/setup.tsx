import type { ReactElement } from 'react';
import { Setup } from '@/components/business/Setup';

export default function SetupRoute(): ReactElement {
  return <Setup />;
}
