import type { ReactElement } from 'react';
import { ManageRewards } from '@/components/reward-editor/ManageRewards';

export default function ManageRewardsRoute(): ReactElement {
  return <ManageRewards />;
}
