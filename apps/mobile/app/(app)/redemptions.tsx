import type { ReactElement } from 'react';
import { PastRedemptions } from '@/components/redemptions/PastRedemptions';

export default function RedemptionsRoute(): ReactElement {
  return <PastRedemptions />;
}
