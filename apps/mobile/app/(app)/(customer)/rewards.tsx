import type { ReactElement } from 'react';
import { RewardsTab } from '@/components/rewards/RewardsTab';

export default function RewardsRoute(): ReactElement {
  return <RewardsTab />;
}
