import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BusinessScreen } from '@/components/business-page/BusinessScreen';

export default function BusinessRoute(): ReactElement {
  const { businessId } = useLocalSearchParams<{ businessId: string }>();
  return <BusinessScreen businessId={businessId} />;
}
