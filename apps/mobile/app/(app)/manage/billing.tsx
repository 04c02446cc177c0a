import type { ReactElement } from 'react';
import { Billing } from '@/components/business/Billing';

export default function BillingRoute(): ReactElement {
  return <Billing />;
}
