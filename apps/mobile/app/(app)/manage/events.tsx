import type { ReactElement } from 'react';
import { ManageEvents } from '@/components/events/ManageEvents';

export default function EventsRoute(): ReactElement {
  return <ManageEvents />;
}
