import type { ReactElement } from 'react';
import { Campaigns } from '@/components/programme/Campaigns';

export default function CampaignsRoute(): ReactElement {
  return <Campaigns />;
}
