import type { ReactElement } from 'react';
import { Counter } from '@/components/counter/Counter';

export default function CounterRoute(): ReactElement {
  return <Counter />;
}
