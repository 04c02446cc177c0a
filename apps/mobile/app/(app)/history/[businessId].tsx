import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PointsHistory } from '@/components/history/PointsHistory';

export default function HistoryRoute(): ReactElement {
  const { businessId } = useLocalSearchParams<{ businessId: string }>();
  return <PointsHistory businessId={businessId} />;
}
