import type { ReactElement } from 'react';
import { Brackets } from '@/components/programme/Brackets';

export default function BracketsRoute(): ReactElement {
  return <Brackets />;
}
