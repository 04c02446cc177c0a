import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CustomerHistory } from '@/components/history/CustomerHistory';

export default function CustomerRoute(): ReactElement {
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  return <CustomerHistory customerId={customerId} />;
}
